import { RECENT_MS } from '../../services/api/queryClient';
import { useFilterValues } from '../../services/cards/useFilterValues';

/** The tags in My book, the commonest first. */
export function useUsualTags(): string[] {
  return useFilterValues({ book: 'my', of: 'tag' }, RECENT_MS).data?.map(({ value }) => value) ?? [];
}
