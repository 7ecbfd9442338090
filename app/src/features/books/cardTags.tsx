import type { Card } from '@inyeon/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCards } from '../../services/cards/CardCacheProvider';
import { useMe } from '../../services/session/useMe';
import { Tag } from '../../ui/Tag';
import type { TagKind } from '../../ui/Tag';

export function OwnerTag({ card, kind = 'outline' }: { card: Card; kind?: TagKind }): ReactNode {
  const { t } = useTranslation();
  const isMine = useMe().user.id === card.ownerId;
  return (
    <Tag kind={kind} label={isMine ? t('books.ownedByMe') : t('books.ownedBy', { name: card.ownerName })} />
  );
}

/** Marks a card whose save or edit has not reached the server. */
export function UnsentTag({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return useUnsentCards().has(id) && <Tag kind="caution" icon={CloudOff} label={t('books.unsent')} />;
}
