import { EMPTY_READING } from '@inyeon/contract';
import type { CaptureJob, CaptureState } from '@inyeon/contract';
import { and, arrayOverlaps, desc, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { findCandidates } from '../cards/saving/duplicates';
import { shareRequests } from '../cards/tables';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { found, isAnyOf } from '../db/queries';
import { captures } from './tables';
import type { CaptureRow } from './tables';

type Standing = Pick<CaptureJob, 'repeatOfId' | 'shareRequest'>;

const earlier = alias(captures, 'earlier');

async function findStandings(db: Queries, member: UserRow, ids: string[]): Promise<Map<string, Standing>> {
  if (ids.length === 0) return new Map();
  const firstOfPerson = db
    .select({ id: earlier.id })
    .from(earlier)
    .where(
      and(
        eq(earlier.userId, member.id),
        isNull(earlier.finishedAt),
        arrayOverlaps(earlier.matchKeys, captures.matchKeys),
        sql`(${earlier.createdAt}, ${earlier.id}) < (${captures.createdAt}, ${captures.id})`,
      ),
    )
    .orderBy(earlier.createdAt)
    .limit(1);
  const lastRequest = db
    .select({ state: shareRequests.state })
    .from(shareRequests)
    .where(and(eq(shareRequests.cardId, captures.cardId), eq(shareRequests.requesterId, member.id)))
    .orderBy(desc(shareRequests.createdAt))
    .limit(1);
  const rows = await db
    .select({
      id: captures.id,
      repeatOfId: sql<Standing['repeatOfId']>`${firstOfPerson}`,
      shareRequest: sql<Standing['shareRequest']>`${lastRequest}`,
    })
    .from(captures)
    .where(isAnyOf(captures.id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Duplicates are looked up on each read, since a colleague may save the person while a capture waits. */
export async function toJobs(db: Queries, member: UserRow, rows: CaptureRow[]): Promise<CaptureJob[]> {
  const inReview = (row: CaptureRow): boolean => row.state === 'review';
  const [duplicates, standings] = await Promise.all([
    findCandidates(
      db,
      member,
      rows.map((row) => (inReview(row) && row.ocrJson?.fields) || {}),
    ),
    findStandings(
      db,
      member,
      rows.filter(inReview).map(({ id }) => id),
    ),
  ]);
  return rows.map((row, index) => ({
    ...row,
    ...(row.ocrJson ?? EMPTY_READING),
    ...(standings.get(row.id) ?? { repeatOfId: null, shareRequest: null }),
    state: row.state as CaptureState,
    duplicates: duplicates[index] ?? [],
  }));
}

export const toJob = async (db: Queries, member: UserRow, row: CaptureRow): Promise<CaptureJob> =>
  found(await toJobs(db, member, [row]));
