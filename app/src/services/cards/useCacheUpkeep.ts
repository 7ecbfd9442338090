import { LIMITS } from '@inyeon/contract';
import type { Book } from '@inyeon/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Client } from '../api/connection';
import { useConnection } from '../api/hooks';
import { useOnline } from '../connectivity';
import type { CardCache } from './cardCache';
import { refreshCards } from './refreshCards';

/** Asks the server about every card that is kept in full, whether or not its page is ever shown again. */
async function dropWithdrawn(client: Client, cache: CardCache): Promise<number> {
  const ids = cache.openIds();
  let dropped = 0;
  while (ids.length > 0) {
    const lost = await client.cards.checkAccess({ ids: ids.splice(0, LIMITS.selectedCards) });
    cache.withdraw(lost);
    dropped += lost.locked.length + lost.gone.length;
  }
  return dropped;
}

const PAGES_KEPT_READY: [Book, number][] = [
  ['company', 1],
  ['team', 1],
  ['my', 5],
];

/** Fetches the newest cards of each book, so that they open offline without having been scrolled to. */
async function stockUp(client: Client, cache: CardCache): Promise<void> {
  for (const [book, pages] of PAGES_KEPT_READY) {
    const query = { book, order: 'newest', limit: LIMITS.pageSize } as const;
    let cursor: string | null | undefined;
    for (let fetched = 0; fetched < pages && cursor !== null; fetched++) {
      const page = await client.cards.list({ ...query, cursor });
      cache.keep(page.items, query);
      cursor = page.nextCursor;
    }
  }
}

const ACCESS_CHECK_EVERY_MS = 5 * 60_000;
/** Long enough for the first screen to have the network to itself. */
const STOCK_UP_AFTER_MS = 4_000;

/** Keeps the device's copy true and useful: at launch, on return to the app or the network, and now and then. */
export function useCacheUpkeep(cache: CardCache): void {
  const { client } = useConnection();
  const queryClient = useQueryClient();
  const online = useOnline();
  const stocked = useRef(false);

  useQuery({
    queryKey: ['cardAccess'],
    refetchInterval: ACCESS_CHECK_EVERY_MS,
    async queryFn() {
      const dropped = await dropWithdrawn(client, cache);
      if (dropped > 0) void refreshCards(queryClient);
      return dropped;
    },
  });

  useEffect(() => {
    if (!online || stocked.current) return;
    const timer = setTimeout(() => {
      stocked.current = true;
      stockUp(client, cache).catch(() => (stocked.current = false));
    }, STOCK_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [online, client, cache]);
}
