import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useConnection } from '../../services/api/hooks';
import { JOBS_KEY, fetchJobs, storedJobs } from '../../services/captures/captureCache';
import { isUnread, withUnsent } from '../../services/captures/captures';
import type { Capture } from '../../services/captures/captures';
import { useOnline } from '../../services/connectivity';
import { useOutbox, useUnsent } from '../../services/outbox/OutboxProvider';
import { needsAttention } from '../../services/outbox/tasks';
import { useUserStorage } from '../../services/storage/hooks';

const WHILE_READING_MS = 1_000;
// Often enough to notice another device's photos and the answer to a share request.
const WHILE_IDLE_MS = 15_000;

interface Captures {
  /** In the order of shooting. Undefined until there is something to show. */
  data: Capture[] | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/** The user's unfinished captures from every device, with the saved ones of their batches. */
export function useCaptures(): Captures {
  const { client } = useConnection();
  const { cache } = useUserStorage();
  const outbox = useOutbox();
  const unsent = useUnsent();
  const {
    data: jobs,
    error,
    refetch,
  } = useQuery({
    queryKey: JOBS_KEY,
    queryFn: ({ signal }) => fetchJobs(client, outbox, cache, signal),
    initialData: () => storedJobs(cache),
    initialDataUpdatedAt: 0,
    staleTime: WHILE_IDLE_MS,
  });

  const data = useMemo(() => {
    const setAside = new Set(unsent.filter(needsAttention).map(({ input }) => input.captureId));
    const captures = withUnsent(jobs ?? [], unsent).filter(({ id }) => !setAside.has(id));
    return jobs || unsent.length > 0 ? captures : undefined;
  }, [jobs, unsent]);
  return { data, error, refetch: useCallback(() => refetch({ cancelRefetch: false }), [refetch]) };
}

/** The same, kept up to date for as long as the screen is in front. */
export function useLiveCaptures(): Captures {
  const captures = useCaptures();
  const { data, refetch } = captures;
  const online = useOnline();
  const reading = data?.some((capture) => isUnread(capture) && !capture.onDevice);
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  useFocusEffect(
    useCallback(() => {
      if (!online) return;
      const timer = setInterval(refetch, reading ? WHILE_READING_MS : WHILE_IDLE_MS);
      return () => clearInterval(timer);
    }, [online, reading, refetch]),
  );
  return captures;
}
