import { CaptureJob, LIMITS } from '@inyeon/contract';
import { generateOperationKey } from '@orpc/tanstack-query';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Client } from '../api/connection';
import type { Outbox } from '../outbox/outbox';
import { captureIdOf } from '../outbox/tasks';
import type { Delivery } from '../outbox/tasks';
import type { DeviceStorage } from '../storage/deviceStorage';
import { savedAs } from './captures';

export const JOBS_KEY: QueryKey = generateOperationKey(['captures', 'all']);
export const jobKey = (id: string): QueryKey => generateOperationKey(['captures', 'one', id]);

const STORAGE_KEY = 'captures';
const MOST_STORED = 3 * LIMITS.batchPhotos;
const Jobs = CaptureJob.array();

/** The server's list as last seen, so that read cards can be reviewed after a restart without a signal. */
export const storedJobs = (storage: DeviceStorage): CaptureJob[] | undefined =>
  storage.read(STORAGE_KEY, Jobs);

function store(storage: DeviceStorage, jobs: CaptureJob[]): CaptureJob[] {
  // Matches are colleagues' cards, whose access can be withdrawn. Saving checks for them again.
  const own = jobs.slice(-MOST_STORED).map((job) => ({ ...job, duplicates: [] }));
  try {
    storage.write(STORAGE_KEY, own);
  } catch {
    storage.remove(STORAGE_KEY);
  }
  return jobs;
}

function afterDelivery(jobs: CaptureJob[], { kind, item, reply }: Delivery): CaptureJob[] {
  const id = captureIdOf(item);
  if (!reply) return jobs.filter((job) => job.id !== id);
  if (kind === 'capture') return jobs.some((job) => job.id === id) ? jobs : [...jobs, reply];
  return jobs.map((job) => (job.id === id ? savedAs(job, reply) : job));
}

export function noteDelivery(queryClient: QueryClient, storage: DeviceStorage, delivery: Delivery): void {
  const id = captureIdOf(delivery.item);
  if (!id) return;
  queryClient.setQueryData<CaptureJob[]>(JOBS_KEY, (jobs = storedJobs(storage) ?? []) =>
    store(storage, afterDelivery(jobs, delivery)),
  );
  queryClient.setQueryData<CaptureJob>(jobKey(id), (job) => afterDelivery(job ? [job] : [], delivery)[0]);
}

/** Every page of the server's list, with what the outbox delivered while they were on their way. */
export async function fetchJobs(
  client: Client,
  outbox: Outbox,
  storage: DeviceStorage,
  signal: AbortSignal,
): Promise<CaptureJob[]> {
  const meanwhile: Delivery[] = [];
  const stopListening = outbox.onSent((delivery) => meanwhile.push(delivery));
  try {
    const jobs: CaptureJob[] = [];
    let cursor: string | undefined;
    do {
      const page = await client.captures.list({ cursor, limit: LIMITS.pageSize }, { signal });
      jobs.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return store(storage, meanwhile.reduce(afterDelivery, jobs));
  } finally {
    stopListening();
  }
}
