import type { Book } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useApi, useConnection } from '../api/hooks';
import { useCardCache } from './CardCacheProvider';

/** How many cards each book holds, as last heard; null until then. */
export function useBookCounts(): Record<Book, number> | null {
  const { api, client } = useConnection();
  const cache = useCardCache();
  useQuery({
    queryKey: api.cards.counts.queryKey(),
    async queryFn({ signal }) {
      const counts = await client.cards.counts(undefined, { signal });
      cache.keepCounts(counts);
      return counts;
    },
  });
  return useStore(cache.store, (state) => state.counts);
}

const REQUEST_CHECK_EVERY_MS = 60_000;

/** The share requests that wait for my answer. */
export function useOpenRequestCount(): number {
  const options = useApi().shareRequests.countOpen.queryOptions({ refetchInterval: REQUEST_CHECK_EVERY_MS });
  return useQuery(options).data?.count ?? 0;
}
