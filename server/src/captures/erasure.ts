import { and, eq, isNotNull, isNull, lt } from 'drizzle-orm';
import { users } from '../company/tables';
import { daysAgo } from '../db/queries';
import type { Services } from '../services';
import { forgetOldRecognitions } from './hourlyLimit';
import { DISCARDED } from './lifecycle';
import { captures } from './tables';

export async function eraseFinishedCaptures({ db }: Services): Promise<void> {
  // Nobody can open a capture once its user has left.
  await db
    .update(captures)
    .set(DISCARDED)
    .from(users)
    .where(and(eq(users.id, captures.userId), eq(users.status, 'left'), isNull(captures.finishedAt)));
  await db
    .update(captures)
    .set({ ocrJson: null, matchKeys: null })
    .where(and(isNotNull(captures.ocrJson), lt(captures.finishedAt, daysAgo(1))));
  await forgetOldRecognitions(db);
}
