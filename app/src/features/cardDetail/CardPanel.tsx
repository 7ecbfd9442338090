import type { Card, CardSource } from '@inyeon/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Camera from 'lucide-react-native/icons/camera';
import ContactIcon from 'lucide-react-native/icons/contact';
import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { employerOf, positionOf, titleOf } from '../../services/cards/cardNames';
import { useCardImage } from '../../services/cards/useCardImage';
import { useMe } from '../../services/session/useMe';
import { Avatar } from '../../ui/Avatar';
import { DawnPanel } from '../../ui/DawnPanel';
import type { Glyph } from '../../ui/Icon';
import { dotted } from '../../ui/PersonRow';
import { Picture } from '../../ui/Picture';
import type { PictureProps } from '../../ui/Picture';
import { Tag } from '../../ui/Tag';
import { Heading, Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';
import { OwnerTag, UnsentTag } from '../books/cardTags';
import { ImageZoom } from '../cardImage/ImageZoom';

const SOURCE_ICONS: Record<CardSource, Glyph> = {
  camera: Camera,
  gallery: ImageIcon,
  contacts: ContactIcon,
  manual: PencilLine,
  exchange: ArrowLeftRight,
};

interface CardPanelProps {
  card: Card;
  /** Where to get the image, in place of the card books' copy. */
  source?: PictureProps['source'];
}

/** The head of a card's detail: its image, name and tags. */
export function CardPanel({ card, source }: CardPanelProps): ReactNode {
  const { t } = useTranslation();
  const isMine = useMe().user.id === card.ownerId;
  const detail = dotted(employerOf(card), positionOf(card));
  return (
    <DawnPanel rings className="items-center p-4">
      <Portrait card={card} source={source} />
      <Heading variant="name" selectable className="mt-3 max-w-full text-center">
        {titleOf(card)}
      </Heading>
      {!!detail && (
        <Text variant="sub" tone="fg-soft" selectable className="max-w-full text-center">
          {detail}
        </Text>
      )}
      <View className="mt-2 max-w-full flex-row flex-wrap justify-center gap-1.5">
        <UnsentTag id={card.id} />
        <Tag
          kind="raised"
          icon={SOURCE_ICONS[card.source]}
          label={t(`card.source.${card.source}`, { day: formatDay(card.createdAt) })}
        />
        {card.tags.map((tag) => (
          <Tag key={tag} kind="raised" label={`#${tag}`} />
        ))}
        {!isMine && <OwnerTag card={card} kind="raised" />}
      </View>
    </DawnPanel>
  );
}

function Portrait({ card, source: given }: CardPanelProps): ReactNode {
  const { t } = useTranslation();
  const { data: uri, isError } = useCardImage(given ? null : card.imageKey);
  const source = given ?? (uri && { uri });
  const [zoom, showZoom] = useSheet();
  if (!card.imageKey || isError) return <Avatar name={titleOf(card)} size={88} />;
  return (
    <>
      <Touch
        aria-label={t('card.zoom')}
        disabled={!source}
        onPress={showZoom}
        className="h-32 w-full wide:h-40"
      >
        {!!source && (
          <Picture
            source={source}
            cachePolicy="none"
            contentFit="contain"
            label={t('card.image', { name: titleOf(card) })}
            className="flex-1"
          />
        )}
      </Touch>
      {!!source && <ImageZoom {...zoom} source={source} />}
    </>
  );
}
