import { LIMITS } from '@inyeon/contract';
import type { Card, SeenCard } from '@inyeon/contract';
import { useCallback, useState } from 'react';
import { useUnsentCards } from '../../services/cards/CardCacheProvider';
import { useMe } from '../../services/session/useMe';

export interface Selection {
  /** Null while nothing is being selected. */
  ids: ReadonlySet<string> | null;
  /** The selected cards that are in the list now: an action never reaches one that a filter hides. */
  cards: Card[];
  isAll: boolean;
  canSelect(card: SeenCard): boolean;
  start(): void;
  toggle(card: SeenCard): void;
  toggleAll(): void;
  end(): void;
}

/** Several of the listed cards. Only an owner shares, tags or deletes, so only one's own can be selected. */
export function useSelection(listed: SeenCard[]): Selection {
  const { user } = useMe();
  const { saves } = useUnsentCards();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const canSelect = (card: SeenCard): card is Card =>
    !card.locked && card.ownerId === user.id && !saves.some(({ id }) => id === card.id);
  const selectable = listed.filter(canSelect);
  const cards = selectable.filter(({ id }) => ids?.has(id));
  const all = selectable.slice(0, LIMITS.selectedCards);
  const isAll = cards.length > 0 && cards.length >= all.length;

  const toggle = useCallback(({ id }: SeenCard) => {
    setIds((last) => {
      const next = new Set(last);
      if (!next.delete(id) && next.size < LIMITS.selectedCards) next.add(id);
      return next;
    });
  }, []);

  return {
    ids,
    cards,
    isAll,
    canSelect,
    toggle,
    start: () => setIds(new Set()),
    toggleAll: () => setIds(new Set(isAll ? [] : all.map(({ id }) => id))),
    end: useCallback(() => setIds(null), []),
  };
}
