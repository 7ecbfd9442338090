import { Staff } from '@inyeon/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useConnection } from '../../services/api/hooks';
import { useKeptQuery } from '../../services/api/useKeptQuery';

/** Active staff and teams. The device keeps a copy, so that sharing can be chosen offline. */
export function useStaff(staleTime?: number): UseQueryResult<Staff> {
  const { api, client } = useConnection();
  return useKeptQuery(
    'staff',
    Staff,
    api.company.staff.queryKey(),
    (signal) => client.company.staff(undefined, { signal }),
    staleTime,
  );
}
