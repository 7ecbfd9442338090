import { API_PATH } from '@inyeon/contract';
import type { Card } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../../services/api/hooks';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import type { SheetProps } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { CardPanel } from '../../cardDetail/CardPanel';
import { ContactRows } from '../../cardDetail/ContactRows';

/** A card as Admin reads it. Nothing of it enters the card books' cache, where it may be locked. */
export function AnyCardSheet({
  card,
  ...sheet
}: Pick<SheetProps, 'open' | 'onClose'> & { card: Card }): ReactNode {
  const { t } = useTranslation();
  const { imageSource } = useConnection();
  return (
    <Sheet {...sheet} title={t('admin.cards.ownedBy', { name: card.ownerName })}>
      <CardPanel card={card} source={imageSource(`${API_PATH}/admin/cards/${card.id}/image`)} />
      <ContactRows contact={card} />
      {!!card.memo && (
        <Section title={t('common.fields.memo')}>
          <Text selectable className="rounded bg-block p-3">
            {card.memo}
          </Text>
        </Section>
      )}
    </Sheet>
  );
}
