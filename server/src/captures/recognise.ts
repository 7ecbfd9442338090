import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { listKeys, matchKeys } from '../cards/saving/duplicates';
import { secondsFromNow } from '../db/queries';
import { storeJpeg } from '../media/library';
import type { Services } from '../services';
import { announcement } from './events';
import { LEASE_SECONDS, newLease, requeueStalledCaptures } from './queue';
import type { ReaderAnswer, Readers } from './readers';
import { captures } from './tables';
import type { CaptureRow } from './tables';

const RENEWALS_PER_LEASE = 4;

/** False once the capture has been discarded, saved by hand, or given to another worker. */
const isStillOurs = ({ id, attempts }: CaptureRow): SQL | undefined =>
  and(eq(captures.id, id), eq(captures.state, 'recognising'), eq(captures.attempts, attempts));

async function outcomeOf(
  services: Services,
  capture: CaptureRow,
  answer: ReaderAnswer,
): Promise<Partial<CaptureRow>> {
  if ('failure' in answer) return { state: 'failed', error: answer.failure };
  const { image, thumbnail, ...reading } = answer.card;
  const { key } = await storeJpeg(
    services,
    { id: capture.userId, companyId: capture.companyId },
    'card.jpg',
    { image, thumbnail },
  );
  return {
    state: 'review',
    imageKey: key,
    ocrJson: reading,
    matchKeys: listKeys(matchKeys(capture.companyId, reading.fields)),
  };
}

export async function recogniseCapture(services: Services, readers: Readers, id: string): Promise<void> {
  const { db, files, log } = services;
  const [capture] = await db
    .update(captures)
    .set({ state: 'recognising', attempts: sql`${captures.attempts} + 1`, leaseUntil: newLease })
    .where(and(eq(captures.id, id), eq(captures.state, 'queued')))
    .returning();
  if (!capture) return;

  const warn = (error: unknown): void => log.warn({ error, captureId: id }, 'recognition was interrupted');
  const setLease = (leaseUntil: SQL): Promise<unknown> =>
    db.update(captures).set({ leaseUntil }).where(isStillOurs(capture));
  const heartbeat = setInterval(
    () => setLease(newLease).catch(warn),
    (LEASE_SECONDS * 1000) / RENEWALS_PER_LEASE,
  );
  try {
    const outcome = await outcomeOf(services, capture, await readers.read(files.pathOf(capture.photoKey)));
    await db
      .update(captures)
      .set({ ...outcome, leaseUntil: null })
      .where(isStillOurs(capture))
      .returning({ announcement });
  } catch (error) {
    warn(error);
    await setLease(secondsFromNow(-1));
    await requeueStalledCaptures(db);
  } finally {
    clearInterval(heartbeat);
  }
}
