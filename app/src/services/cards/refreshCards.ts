import { generateOperationKey } from '@orpc/tanstack-query';
import type { QueryClient } from '@tanstack/react-query';

const AREAS_SHOWING_CARDS = ['shareRequests', 'points', 'captures', 'posts', 'callers', 'admin'];

/** The one call after any change to a card. It resolves once the card books on screen show the change. */
export function refreshCards(queryClient: QueryClient): Promise<void> {
  const refresh = (area: string): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: generateOperationKey([area]) });
  AREAS_SHOWING_CARDS.forEach((area) => void refresh(area));
  return refresh('cards');
}
