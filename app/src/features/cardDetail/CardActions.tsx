import { mediaPath } from '@inyeon/contract';
import type { Card } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../services/api/hooks';
import { titleOf } from '../../services/cards/cardNames';
import { useMe } from '../../services/session/useMe';
import { useIsWide } from '../../theme/useLayout';
import { IconButton } from '../../ui/IconButton';
import { Menu } from '../../ui/Menu';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/useSheet';
import { useCardChange } from '../books/useCardChange';
import { useDeleteCards } from '../books/useDeleteCards';
import { ImageZoom } from '../cardImage/ImageZoom';
import { CardHistory } from './CardHistory';

interface CardActionsProps {
  card: Card;
  isUnsaved: boolean;
  onDeleted: () => void;
}

/** The buttons above a card: a bookmark on a colleague's, and the rest on one's own. */
export function CardActions({ card, isUnsaved, onDeleted }: CardActionsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const wide = useIsWide();
  const { imageSource } = useConnection();
  const { user } = useMe();
  const remove = useDeleteCards(onDeleted);
  const [menu, showMenu] = useSheet();
  const [history, showHistory] = useSheet();
  const [photo, showPhoto] = useSheet();

  const mark = useCardChange(async (inMyBook: boolean, { client, cache }) => {
    cache.keep([await client.cards.bookmark({ id: card.id, inMyBook })]);
    return { title: t(inMyBook ? 'card.addedToMy' : 'card.removedFromMy') };
  });
  const bookmark = {
    icon: card.inMyBook ? BookmarkCheck : Bookmark,
    label: t(card.inMyBook ? 'card.removeFromMy' : 'card.addToMy'),
    onPress: () => mark.mutate(!card.inMyBook),
  };
  // A card shared with me by name is in My whatever I do.
  if (card.ownerId !== user.id) return !card.sharedWith.includes(user.id) && <IconButton {...bookmark} />;

  const edit = (
    <IconButton
      icon={SquarePen}
      label={t('common.edit')}
      onPress={() => router.push(`/cards/${card.id}/edit`)}
    />
  );
  if (isUnsaved) return edit;

  const deletion = { icon: Trash2, label: t('card.delete'), onPress: () => remove([card]) };
  return (
    <>
      {edit}
      {wide && <IconButton {...deletion} />}
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={showMenu} />
      <Menu
        {...menu}
        title={titleOf(card)}
        items={[
          bookmark,
          !!card.photoKey && { icon: ImageIcon, label: t('card.photo'), onPress: showPhoto },
          { icon: History, label: t('card.history.title'), onPress: showHistory },
          !wide && { ...deletion, danger: true },
        ]}
      />
      <Sheet {...history} title={t('card.history.title')} scroll={false}>
        <CardHistory id={card.id} />
      </Sheet>
      {!!card.photoKey && <ImageZoom {...photo} source={imageSource(mediaPath(card.photoKey))} />}
    </>
  );
}
