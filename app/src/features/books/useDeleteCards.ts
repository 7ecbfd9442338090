import { LIMITS } from '@inyeon/contract';
import type { Card } from '@inyeon/contract';
import { useTranslation } from 'react-i18next';
import { titleOf } from '../../services/cards/cardNames';
import { useSession } from '../../services/session/useSession';
import { useConfirm } from '../../ui/useConfirm';
import { useCardChange } from './useCardChange';

/** Asks, deletes, and offers Undo. `onDeleted` runs just before the cards leave the screen. */
export function useDeleteCards(onDeleted: () => void): (cards: Card[]) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useSession();

  const restore = useCardChange(async (cards: Card[], { client, cache }) => {
    const { ids } = await client.cards.restoreMany({ ids: cards.map(({ id }) => id) });
    cache.keep(cards.filter(({ id }) => ids.includes(id)));
    void session.refresh();
    return { title: t('books.deletion.restored') };
  });

  const what = (cards: Card[]): string =>
    cards.length === 1 && cards[0]
      ? t('books.deletion.named', { name: titleOf(cards[0]) })
      : t('books.deletion.several', { count: cards.length });

  const remove = useCardChange(async (cards: Card[], { client, cache }) => {
    const { ids } = await client.cards.deleteMany({ ids: cards.map(({ id }) => id) });
    onDeleted();
    cache.withdraw({ gone: ids });
    // Points are reversed with the card.
    void session.refresh();
    return {
      title: t('books.deletion.done', { what: what(cards) }),
      action: { label: t('common.undo'), onPress: () => restore.mutate(cards) },
    };
  });

  return async (cards) => {
    const question = {
      title: t('books.deletion.question', { what: what(cards) }),
      text: t('books.deletion.consequence', { days: LIMITS.daysUntilErased }),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate(cards);
  };
}
