import { ApiError, LIMITS } from '@inyeon/contract';
import type { CaptureSource } from '@inyeon/contract';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { UserRow } from '../company/tables';
import { NOW } from '../db/columns';
import type { Database, Queries, Transaction } from '../db/database';
import { exclusively, found } from '../db/queries';
import type { Upload } from '../http/upload';
import { inspectImage } from '../media/inspectImage';
import { attachUploads } from '../media/attaching';
import { eraseMedia, storeUpload } from '../media/library';
import type { Services } from '../services';
import { spendRecognition } from './hourlyLimit';
import { addJobs, placeInQueue } from './queue';
import { captures } from './tables';
import type { CaptureRow } from './tables';

interface NewCapture {
  id?: string;
  batchId?: string;
  source: CaptureSource;
}

const FINISHED = { finishedAt: NOW, leaseUntil: null };
export const DISCARDED = { state: 'discarded', ...FINISHED } as const;

const mine = (member: UserRow, id: string): SQL | undefined =>
  and(eq(captures.id, id), eq(captures.userId, member.id));

export async function findCapture(db: Queries, member: UserRow, id: string): Promise<CaptureRow> {
  return found(
    await db
      .select()
      .from(captures)
      .where(and(mine(member, id), ne(captures.state, 'discarded'))),
  );
}

async function insertOnce(
  tx: Transaction,
  member: UserRow,
  photoKey: string,
  capture: NewCapture,
): Promise<CaptureRow> {
  const place = await placeInQueue(tx, member.id, capture.batchId ?? null);
  const [created] = await tx
    .insert(captures)
    .values({
      ...capture,
      ...place,
      userId: member.id,
      companyId: member.companyId,
      photoKey,
      imageKey: photoKey,
    })
    .onConflictDoNothing()
    .returning();
  if (!created) {
    const first = found(
      await tx
        .select()
        .from(captures)
        .where(mine(member, capture.id ?? '')),
    );
    if (first.state === 'discarded') throw new ApiError('capture_finished');
    return first;
  }
  if (
    capture.batchId &&
    (await tx.$count(
      captures,
      and(
        eq(captures.batchId, capture.batchId),
        eq(captures.userId, member.id),
        ne(captures.state, 'discarded'),
      ),
    )) > LIMITS.batchPhotos
  ) {
    throw new ApiError('batch_full');
  }
  await spendRecognition(tx, member.id);
  await attachUploads(tx, member, [photoKey]);
  await addJobs(tx, [created.id]);
  return created;
}

/** Stores the photo and queues it. Sending the same id again gives the first capture and costs nothing. */
export async function createCapture(
  services: Services,
  member: UserRow,
  photo: Upload,
  capture: NewCapture,
): Promise<CaptureRow> {
  const image = await inspectImage(photo.path);
  if (!image) throw new ApiError('not_an_image');
  if (image.pixels > LIMITS.photoPixels) throw new ApiError('image_too_large');

  const { key } = await storeUpload(services, member, photo, image);
  try {
    const row = await exclusively(services.db, member.id, (tx) => insertOnce(tx, member, key, capture));
    if (row.photoKey !== key) await eraseMedia(services, [key]);
    return row;
  } catch (error) {
    // After any other error the commit may have gone through, so the file is left to the sweep.
    if (error instanceof ApiError) await eraseMedia(services, [key]);
    throw error;
  }
}

export function retryCapture(db: Database, member: UserRow, id: string): Promise<CaptureRow> {
  return exclusively(db, member.id, async (tx) => {
    const capture = await findCapture(tx, member, id);
    const place = await placeInQueue(tx, member.id, capture.batchId);
    const [queued] = await tx
      .update(captures)
      .set(place)
      .where(and(mine(member, id), eq(captures.state, 'failed')))
      .returning();
    if (!queued) return capture;
    await spendRecognition(tx, member.id);
    await addJobs(tx, [id]);
    return queued;
  });
}

export async function discardCapture(db: Database, member: UserRow, id: string): Promise<void> {
  found(await db.select({ id: captures.id }).from(captures).where(mine(member, id)));
  await db
    .update(captures)
    .set(DISCARDED)
    .where(and(mine(member, id), isNull(captures.finishedAt)));
}

/**
 * Marks a capture as saved to a card, and gives its images. If another device has finished it meanwhile,
 * the card is still worth saving: it gives null, and the card goes without an image.
 */
export async function finishCapture(
  tx: Transaction,
  member: UserRow,
  id: string,
  cardId: string,
): Promise<{ imageKey: string; photoKey: string } | null> {
  const [images] = await tx
    .update(captures)
    .set({ state: 'saved', error: null, cardId, ...FINISHED })
    .where(and(mine(member, id), isNull(captures.finishedAt)))
    .returning({ imageKey: captures.imageKey, photoKey: captures.photoKey });
  if (!images) found(await tx.select({ id: captures.id }).from(captures).where(mine(member, id)));
  return images ?? null;
}

/** Notes that a locked match was asked for. The capture stays in the queue and shows the answer. */
export async function awaitShare(
  tx: Transaction,
  member: UserRow,
  id: string,
  cardId: string,
): Promise<void> {
  await tx
    .update(captures)
    .set({ cardId })
    .where(and(mine(member, id), isNull(captures.finishedAt)));
}
