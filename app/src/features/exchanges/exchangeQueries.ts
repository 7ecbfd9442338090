import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../services/api/hooks';
import { refreshCards } from '../../services/cards/refreshCards';
import { useSnack } from '../../ui/useSnack';

export const useOpenExchangeCount = (): number | undefined =>
  useQuery(useApi().exchanges.countOpen.queryOptions()).data?.count;

/** What every change to an exchange does when it ends. */
export function useExchangeOutcome(): { onError(error: unknown): void; onSettled(): Promise<void> } {
  const api = useApi();
  const queryClient = useQueryClient();
  return {
    onError: useSnack().error,
    onSettled() {
      void refreshCards(queryClient);
      return queryClient.invalidateQueries({ queryKey: api.exchanges.key() });
    },
  };
}
