import { isAdmin } from '@inyeon/contract';
import type { UserStatus } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../services/api/hooks';
import { useMe } from '../../../services/session/useMe';

const POLL_MS = 30_000;

export function useUserCounts(): UseQueryResult<Record<UserStatus, number>> {
  const enabled = isAdmin(useMe().user);
  return useQuery(useApi().users.counts.queryOptions({ enabled, refetchInterval: POLL_MS }));
}

export const usePendingUserCount = (): number | undefined => useUserCounts().data?.pending;
