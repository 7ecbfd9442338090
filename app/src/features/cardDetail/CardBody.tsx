import { isApiError } from '@inyeon/contract';
import type { LockedCard } from '@inyeon/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { employerOf, titleOf } from '../../services/cards/cardNames';
import type { CardView } from '../../services/cards/useCard';
import { useMe } from '../../services/session/useMe';
import { Avatar } from '../../ui/Avatar';
import { BlankSlate } from '../../ui/BlankSlate';
import { ErrorSlate } from '../../ui/QueryState';
import { Loading } from '../../ui/Spinner';
import { Heading, Text } from '../../ui/Text';
import { RequestShareButton } from '../shareRequests/RequestShareButton';
import { AudienceSection } from './AudienceSection';
import { CardPanel } from './CardPanel';
import { ContactRows } from './ContactRows';
import { MemoSection } from './MemoSection';

/** What a card's screen and the PC's pane both show: the card, or why there is none. */
export function CardBody({ view: { card, isUnsaved, error, refetch } }: { view: CardView }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMe();

  if (isApiError(error, 'not_found', 'invalid_input'))
    return <BlankSlate icon={SearchX} title={t('card.missing')} text={t('card.missingHint')} />;
  if (!card) return error ? <ErrorSlate error={error} onRetry={refetch} /> : <Loading />;
  if (card.locked) return <LockedPanel card={card} />;

  const isMine = card.ownerId === user.id;
  return (
    <>
      <CardPanel card={card} />
      <ContactRows contact={card} />
      <MemoSection card={card} editable={isMine} />
      <AudienceSection card={card} editable={isMine && !isUnsaved} />
    </>
  );
}

function LockedPanel({ card }: { card: LockedCard }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center rounded-panel bg-block px-4 py-8">
        <Avatar locked name={titleOf(card)} size={88} />
        <Heading variant="name" className="mt-3 max-w-full text-center">
          {titleOf(card)}
        </Heading>
        <Text variant="sub" tone="fg-soft" className="max-w-full text-center">
          {employerOf(card)}
        </Text>
      </View>
      <Text variant="sub" tone="fg-soft" className="text-center">
        {t('card.lockedHint')}
      </Text>
      <RequestShareButton large card={card} />
    </>
  );
}
