import { ApiError, LIMITS } from '@inyeon/contract';
import { and, desc, eq, gt, not } from 'drizzle-orm';
import type { Queries, Transaction } from '../db/database';
import { secondsFromNow } from '../db/queries';
import { HOUR } from '../http/throttle';
import { recognitions } from './tables';

const inLastHour = gt(recognitions.createdAt, secondsFromNow(-HOUR));

/** Counts one recognition against the rolling hour. The transaction must hold the user's lock. */
export async function spendRecognition(tx: Transaction, userId: string): Promise<void> {
  const [nextToLapse] = await tx
    .select({ createdAt: recognitions.createdAt })
    .from(recognitions)
    .where(and(eq(recognitions.userId, userId), inLastHour))
    .orderBy(desc(recognitions.createdAt))
    .offset(LIMITS.recognitionsPerHour - 1)
    .limit(1);
  if (nextToLapse) {
    const resumesAt = new Date(Date.parse(nextToLapse.createdAt) + HOUR * 1000).toISOString();
    throw new ApiError('recognition_limit', { resumesAt });
  }
  await tx.insert(recognitions).values({ userId });
}

export async function forgetOldRecognitions(db: Queries): Promise<void> {
  await db.delete(recognitions).where(not(inLastHour));
}
