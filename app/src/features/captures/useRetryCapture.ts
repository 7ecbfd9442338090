import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useConnection } from '../../services/api/hooks';
import { JOBS_KEY, jobKey } from '../../services/captures/captureCache';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import { useSnack } from '../../ui/useSnack';

/** Has a failed capture read again, or sent again if the server had refused its photo. */
export function useRetryCapture(id: string): { retry(): void; busy: boolean } {
  const { client } = useConnection();
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const snack = useSnack();

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(id: string) {
      const item = outbox.state.getState().items.find(({ input }) => input.id === id);
      if (item?.kind === 'capture') {
        // Alone, in case its batch was full.
        await outbox.submit(
          { kind: 'capture', input: { id, source: item.input.source } },
          { replaces: item.key },
        );
      } else {
        queryClient.setQueryData(jobKey(id), await client.captures.retry({ id }));
        await queryClient.invalidateQueries({ queryKey: JOBS_KEY });
      }
    },
    onError: snack.error,
  });
  return { retry: () => mutate(id), busy: isPending && variables === id };
}
