import { isApiError } from '@inyeon/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Client } from '../../services/api/connection';
import { useConnection } from '../../services/api/hooks';
import { useSession } from '../../services/session/useSession';
import { useSnack } from '../../ui/useSnack';

/** Sends a change and tells its outcome. Staff, teams and the company show everywhere, so all of it is fetched anew. */
export function useAdminChange<Input = void, Output = unknown>(
  send: (client: Client, input: Input) => Promise<Output>,
  doneText?: (output: Output) => string | null,
): UseMutationResult<Output, unknown, Input> {
  const { t } = useTranslation();
  const { client } = useConnection();
  const queryClient = useQueryClient();
  const session = useSession();
  const snack = useSnack();
  return useMutation({
    mutationFn: (input: Input) => send(client, input),
    onSuccess(output) {
      const title = doneText ? doneText(output) : t('common.saved');
      if (title) snack.show({ title });
    },
    onError: snack.error,
    async onSettled(_output, error) {
      // A refusal often means that another admin got there first.
      if (!isApiError(error, 'unavailable'))
        await Promise.all([queryClient.invalidateQueries(), session.refresh()]);
    },
  });
}
