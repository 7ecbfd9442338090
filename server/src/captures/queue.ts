import { and, eq, gte, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { exclusively, found, isAnyOf, secondsFromNow } from '../db/queries';
import { captures } from './tables';

export const RECOGNISE_TASK = 'recognise';

/** A living worker renews its lease; the queue's own lock would hold a dead worker's job for hours. */
export const LEASE_SECONDS = 10;
export const newLease = secondsFromNow(LEASE_SECONDS);
// A worker can also die between taking a job and starting on its capture.
const waitingLease = secondsFromNow(2 * LEASE_SECONDS);

const MOST_ATTEMPTS = 3;
const FIRST_BATCH_PRIORITY = 1_000;
const LAST_PRIORITY = 32_767;

/**
 * The columns of a capture that joins the queue. Each goes one step behind its user's last, and a new batch
 * starts level with the batch being read, so batches take turns and a single capture passes them all.
 */
export async function placeInQueue(
  tx: Transaction,
  userId: string,
  batchId: string | null,
): Promise<{ state: 'queued'; error: null; priority: number; attempts: number; leaseUntil: SQL }> {
  const [sameKind, first, last] = batchId
    ? [isNotNull, FIRST_BATCH_PRIORITY, LAST_PRIORITY]
    : [isNull, 0, FIRST_BATCH_PRIORITY - 1];
  const { next } = found(
    await tx
      .select({
        next: sql<
          number | null
        >`coalesce(max(${captures.priority}) filter (where ${eq(captures.userId, userId)}) + 1, min(${captures.priority}))`,
      })
      .from(captures)
      .where(and(isNotNull(captures.leaseUntil), sameKind(captures.batchId))),
  );
  return {
    state: 'queued',
    error: null,
    priority: Math.min(next ?? first, last),
    attempts: 0,
    leaseUntil: waitingLease,
  };
}

/** Adding a capture's job again replaces the one that waits, and stands in for one that a dead worker holds. */
export async function addJobs(tx: Transaction, ids: string[]): Promise<void> {
  await tx.execute(sql`
    select graphile_worker.add_job(
      ${RECOGNISE_TASK}, json_build_object('id', ${captures.id}),
      job_key => ${captures.id}::text, priority => ${captures.priority}, run_at => ${captures.createdAt} - interval '1 second')
    from ${captures} where ${isAnyOf(captures.id, ids)}`);
}

export async function requeueStalledCaptures(db: Database): Promise<void> {
  const stalled = lt(captures.leaseUntil, sql`now()`);
  await exclusively(db, RECOGNISE_TASK, async (tx) => {
    await tx
      .update(captures)
      .set({ state: 'failed', error: 'reader_failed', leaseUntil: null })
      .where(and(stalled, gte(captures.attempts, MOST_ATTEMPTS)));
    const requeued = await tx
      .update(captures)
      .set({ state: 'queued', leaseUntil: waitingLease })
      .where(stalled)
      .returning({ id: captures.id });
    if (requeued.length > 0)
      await addJobs(
        tx,
        requeued.map(({ id }) => id),
      );
  });
}
