import type { CaptureJob } from '@inyeon/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useConnection } from '../../services/api/hooks';
import { JOBS_KEY, jobKey, storedJobs } from '../../services/captures/captureCache';
import { isUnread, withUnsent } from '../../services/captures/captures';
import type { Capture } from '../../services/captures/captures';
import { useOutboxState } from '../../services/outbox/OutboxProvider';
import { captureIdOf } from '../../services/outbox/tasks';
import { useUserStorage } from '../../services/storage/hooks';

const WAIT_SECONDS = 10;
const ASK_AGAIN_MS = 250;
const AFTER_FAILURE_MS = 3_000;

/** One capture, on the device or on the server. The server holds the request open until it has read the card. */
export function useCapture(id: string): {
  capture: Capture | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
} {
  const { client } = useConnection();
  const { cache } = useUserStorage();
  const queryClient = useQueryClient();
  const unsent = useOutboxState(useShallow(({ items }) => items.filter((item) => captureIdOf(item) === id)));

  const {
    data: job,
    error,
    refetch,
  } = useQuery({
    queryKey: jobKey(id),
    queryFn({ queryKey, signal }) {
      // With nothing to show yet, a prompt answer matters more than a final one.
      const wait = queryClient.getQueryData(queryKey) ? WAIT_SECONDS : 0;
      return client.captures.get({ id, wait }, { signal });
    },
    enabled: !unsent.some(({ kind }) => kind === 'capture'),
    initialData: () =>
      (queryClient.getQueryData<CaptureJob[]>(JOBS_KEY) ?? storedJobs(cache))?.find(
        (listed) => listed.id === id,
      ),
    refetchInterval: ({ state }) =>
      !!state.data && isUnread(state.data) && (state.error ? AFTER_FAILURE_MS : ASK_AGAIN_MS),
  });

  const capture = useMemo(() => withUnsent(job ? [job] : [], unsent)[0], [job, unsent]);
  return { capture, error, refetch };
}
