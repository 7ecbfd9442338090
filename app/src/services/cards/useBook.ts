import type { SeenCard } from '@inyeon/contract';
import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '../api/hooks';
import { useOnline } from '../connectivity';
import { useMe } from '../session/useMe';
import { selectCards } from './bookQuery';
import type { BookQuery, Viewer } from './bookQuery';
import type { CacheState } from './cardCache';
import { useCardCache, useUnsentCards } from './CardCacheProvider';
import type { UnsentCards } from './unsentCards';

export interface BookView {
  cards: SeenCard[];
  /** Changes when `cards` starts to answer another query. */
  answers: string;
  /** The server has yet to answer this query. */
  isPending: boolean;
  error: unknown;

  loadMore(): void;
  refetch(): Promise<unknown>;
}

/** A fetched list, brought up to date with whatever the device has heard of its cards since. */
function latestOf(
  fetched: SeenCard[],
  { entries, goneIds }: Pick<CacheState, 'entries' | 'goneIds'>,
): SeenCard[] {
  const cards = new Map(fetched.map((card) => [card.id, card]));
  for (const { card } of entries) if (cards.has(card.id)) cards.set(card.id, card);
  return [...cards.values()].filter(({ id }) => !goneIds.has(id));
}

function withUnsent(cards: SeenCard[], unsent: UnsentCards, query: BookQuery, viewer: Viewer): SeenCard[] {
  const saves = unsent.saves
    .filter((save) => !cards.some(({ id }) => id === save.id))
    .map((card) => ({ card, inTeamBook: false, listedAt: card.createdAt }));
  return [...selectCards(saves, query, viewer), ...cards.map(unsent.withEdits)];
}

/** A card book, page by page from the server, or from the device until it answers. */
export function useBook(asked: BookQuery): BookView {
  const [query, setQuery] = useState(asked);
  if (hashKey([asked]) !== hashKey([query])) setQuery(asked);

  const { api, client } = useConnection();
  const { user } = useMe();
  const cache = useCardCache();
  const unsent = useUnsentCards();
  const entries = useStore(cache.store, (state) => state.entries);
  const goneIds = useStore(cache.store, (state) => state.goneIds);

  const { data, isPending, isPlaceholderData, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: api.cards.list.key({ type: 'infinite', input: query }),
      meta: { book: query.book },
      initialPageParam: undefined as string | undefined,
      async queryFn({ pageParam: cursor, signal }) {
        const page = await client.cards.list({ ...query, cursor }, { signal });
        cache.keep(page.items, query);
        return { ...page, query };
      },
      getNextPageParam: (page) => page.nextCursor,
      // While a search is being typed, the last results stay rather than flicker.
      placeholderData: (last, lastQuery) => (lastQuery?.meta?.book === query.book ? last : undefined),
    });
  const pages = useOnline() ? data?.pages : undefined;

  const cards = useMemo(() => {
    const known = pages
      ? latestOf(
          pages.flatMap((page) => page.items),
          { entries, goneIds },
        )
      : selectCards(
          entries.map((entry) => ({ ...entry, card: unsent.withEdits(entry.card) })),
          query,
          user,
        );
    return withUnsent(known, unsent, query, user);
  }, [pages, entries, goneIds, unsent, query, user]);

  async function loadMore(): Promise<void> {
    // A list asks only once, so a refresh that is under way is waited for, not taken for the answer.
    const loaded = isFetching ? (await refetch({ cancelRefetch: false })).data : data;
    if (loaded?.pages.length === data?.pages.length) await fetchNextPage({ cancelRefetch: false });
  }

  return {
    cards,
    answers: hashKey([pages?.[0]?.query ?? query]),
    isPending: isPending || isPlaceholderData,
    error,
    loadMore: () => void (pages && hasNextPage && !isPlaceholderData && loadMore()),
    refetch,
  };
}
