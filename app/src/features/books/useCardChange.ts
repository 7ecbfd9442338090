import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Client } from '../../services/api/connection';
import { useConnection } from '../../services/api/hooks';
import type { CardCache } from '../../services/cards/cardCache';
import { useCardCache } from '../../services/cards/CardCacheProvider';
import { refreshCards } from '../../services/cards/refreshCards';
import type { SnackMessage } from '../../ui/overlays/overlayStore';
import { useSnack } from '../../ui/useSnack';

/** A change to cards that needs the server now. A failure is shown, and either way every list is refreshed. */
export function useCardChange<Input = void>(
  change: (input: Input, tools: { client: Client; cache: CardCache }) => Promise<SnackMessage | void>,
): UseMutationResult<SnackMessage | void, unknown, Input> {
  const { client } = useConnection();
  const cache = useCardCache();
  const queryClient = useQueryClient();
  const snack = useSnack();
  return useMutation({
    mutationFn: (input: Input) => change(input, { client, cache }),
    onSuccess: (message) => message && snack.show(message),
    onError: snack.error,
    onSettled: () => void refreshCards(queryClient),
  });
}
