import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { useUserStorage } from '../storage/hooks';

/** A query whose last answer the device keeps under `name`, to show at launch and offline. */
export function useKeptQuery<Data>(
  name: string,
  schema: z.ZodType<Data>,
  queryKey: QueryKey,
  load: (signal: AbortSignal) => Promise<Data>,
  staleTime = 0,
): UseQueryResult<Data> {
  const { cache } = useUserStorage();
  return useQuery({
    queryKey,
    async queryFn({ signal }) {
      const data = await load(signal);
      try {
        cache.write(name, data);
      } catch {
        // A full device goes without the copy.
      }
      return data;
    },
    initialData: () => cache.read(name, schema),
    initialDataUpdatedAt: 0,
    staleTime,
  });
}
