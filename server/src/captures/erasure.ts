import { and, isNotNull, lt } from 'drizzle-orm';
import { daysAgo } from '../db/queries';
import type { Services } from '../services';
import { forgetOldRecognitions } from './hourlyLimit';
import { captures } from './tables';

export async function eraseFinishedCaptures({ db }: Services): Promise<void> {
  await db
    .update(captures)
    .set({ ocrJson: null, matchKeys: null })
    .where(and(isNotNull(captures.ocrJson), lt(captures.finishedAt, daysAgo(1))));
  await forgetOldRecognitions(db);
}
