import { Staff } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useConnection } from '../../services/api/hooks';
import { useUserStorage } from '../../services/storage/hooks';

const KEY = 'staff';

/** Active staff and teams. The device keeps a copy, so that sharing can be chosen offline. */
export function useStaff(): UseQueryResult<Staff> {
  const { api, client } = useConnection();
  const { cache } = useUserStorage();
  return useQuery({
    queryKey: api.company.staff.queryKey(),
    async queryFn({ signal }) {
      const staff = await client.company.staff(undefined, { signal });
      try {
        cache.write(KEY, staff);
      } catch {
        // A full device goes without the copy.
      }
      return staff;
    },
    initialData: () => cache.read(KEY, Staff),
    initialDataUpdatedAt: 0,
  });
}
