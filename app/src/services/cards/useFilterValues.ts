import { companyNameKey, searchKey, tagKey } from '@inyeon/contract';
import type { CardFilter, SeenCard } from '@inyeon/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useConnection } from '../api/hooks';
import { useOnline } from '../connectivity';
import { useMe } from '../session/useMe';
import { selectCards } from './bookQuery';
import { useCardCache } from './CardCacheProvider';

type ValuesQuery = Pick<CardFilter, 'book' | 'q'> & { of: 'companyName' | 'tag' };

interface FilterValue {
  value: string;
  count: number;
}

function countValues(cards: SeenCard[], { of, q = '' }: ValuesQuery): FilterValue[] {
  const tallies = new Map<string, FilterValue>();
  const keyOf = of === 'tag' ? tagKey : companyNameKey;
  const tagsOf = (card: SeenCard): string[] => (card.locked ? [] : card.tags);
  for (const value of cards.flatMap((card) => (of === 'tag' ? tagsOf(card) : card.companyName))) {
    const tally = tallies.get(keyOf(value)) ?? { value, count: 0 };
    tallies.set(keyOf(value), { ...tally, count: tally.count + 1 });
  }
  return [...tallies.values()]
    .filter(({ value }) => value && searchKey(value).includes(searchKey(q)))
    .sort((a, b) => b.count - a.count);
}

/** The commonest companies or tags of a book; offline, of the cards on the device. */
export function useFilterValues(input: ValuesQuery, staleTime = 0): UseQueryResult<FilterValue[]> {
  const { api, client } = useConnection();
  const { user } = useMe();
  const cache = useCardCache();
  const online = useOnline();
  const cached = (): SeenCard[] =>
    selectCards(cache.store.getState().entries, { book: input.book, order: 'newest' }, user);
  return useQuery({
    queryKey: [...api.cards.filterValues.key({ input }), online],
    queryFn: async ({ signal }) =>
      online ? (await client.cards.filterValues(input, { signal })).items : countValues(cached(), input),
    placeholderData: keepPreviousData,
    staleTime,
    gcTime: 0,
  });
}
