import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { daysAgo } from '../db/queries';
import type { MediaHolder } from '../media/holders';
import { captures } from './tables';

export const captureMedia: MediaHolder[] = [captures.photoKey, captures.imageKey].map((key) => ({
  from: captures,
  key,
  keeps: or(isNull(captures.finishedAt), gt(captures.finishedAt, daysAgo(1))),
  shownTo: (member) => and(eq(captures.userId, member.id), isNull(captures.finishedAt)),
}));
