import { isApiError } from '@inyeon/contract';
import type { SeenCard } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '../api/hooks';
import { useCardCache, useUnsentCards } from './CardCacheProvider';

export interface CardView {
  card: SeenCard | undefined;
  /** Its save still waits in the outbox, so the server does not know it. */
  isUnsaved: boolean;
  /** Only while there is no card to show. */
  error: unknown;
  isPending: boolean;
  refetch(): Promise<unknown>;
}

/** One card: at once from the device, then from the server, with unsent edits laid over it. */
export function useCard(id: string): CardView {
  const { api, client } = useConnection();
  const cache = useCardCache();
  const unsent = useUnsentCards();
  const kept = useStore(cache.store, ({ entries }) => entries.find((entry) => entry.card.id === id)?.card);
  const isGone = useStore(cache.store, ({ goneIds }) => goneIds.has(id));
  const unsaved = unsent.saves.find((save) => save.id === id);

  const { data, error, refetch } = useQuery({
    queryKey: api.cards.get.queryKey({ input: { id } }),
    enabled: !unsaved,
    async queryFn({ signal }) {
      try {
        const fetched = await client.cards.get({ id }, { signal });
        cache.keep([fetched]);
        return fetched;
      } catch (refusal) {
        if (isApiError(refusal, 'not_found')) cache.withdraw({ gone: [id] });
        throw refusal;
      }
    },
  });

  const known = isGone ? undefined : (kept ?? data);
  const card = useMemo(() => unsaved ?? (known && unsent.withEdits(known)), [unsaved, known, unsent]);
  return { card, isUnsaved: !!unsaved, error: card ? null : error, isPending: !card && !error, refetch };
}
