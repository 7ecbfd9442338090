import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCardCache } from './CardCacheProvider';

/** The local address of a card's image, which stays on the device for as long as the card does. */
export function useCardImage(key: string | null): UseQueryResult<string> {
  const cache = useCardCache();
  return useQuery({
    queryKey: ['cardImage', key],
    queryFn: key ? () => cache.loadImage(key) : skipToken,
    gcTime: 0,
  });
}
