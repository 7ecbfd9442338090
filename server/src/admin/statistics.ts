import { STATISTICS_MONTHS } from '@inyeon/contract';
import type { Statistics, StatisticsQuery } from '@inyeon/contract';
import { DrizzleQueryError, and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import pg from 'pg';
import { cards } from '../cards/tables';
import { existsFor, readingAll } from '../cards/visibility';
import { users } from '../company/tables';
import type { Database } from '../db/database';
import { byName } from '../db/queries';
import { invalidInput } from '../http/failures';

const INVALID_PARAMETER = '22023';

/** The months asked for and the one after, each with the instant at which it starts for the viewer. */
async function monthStarts(
  db: Database,
  { timeZone, until }: StatisticsQuery,
): Promise<{ month: string; start: string }[]> {
  const last = until
    ? sql`${`${until}-01`}::timestamp`
    : sql`date_trunc('month', now() at time zone ${timeZone})`;
  try {
    const { rows } = await db.execute<{ month: string; start: string }>(sql`
      select to_char(first_day, 'YYYY-MM') as month, (first_day at time zone ${timeZone})::text as start
      from generate_series(${1 - STATISTICS_MONTHS}::integer, 1) step,
        lateral (select ${last} + make_interval(months => step) as first_day) days
      order by step`);
    return rows;
  } catch (error) {
    const cause = error instanceof DrizzleQueryError && error.cause;
    if (!(cause instanceof pg.DatabaseError && cause.code === INVALID_PARAMETER)) throw error;
    throw invalidInput([{ path: ['timeZone'], message: 'This time zone is not known' }]);
  }
}

/** Counts the cards that each person owns now, by the month in which they were saved. */
export async function cardStatistics(
  db: Database,
  companyId: string,
  query: StatisticsQuery,
): Promise<Statistics> {
  const bounds = await monthStarts(db, query);
  const months = bounds.slice(0, -1).map(({ month }) => month);
  const savedBetween = (first: number, end: number): SQL =>
    sql`${cards.createdAt} >= ${bounds[first]?.start} and ${cards.createdAt} < ${bounds[end]?.start}`;
  const perMonth = months.map((_, place) => sql`count(*) filter (where ${savedBetween(place, place + 1)})`);
  const saved = db
    .select({
      ownerId: cards.ownerId,
      counts: sql<number[] | null>`json_build_array(${sql.join(perMonth, sql`, `)})`.as('counts'),
      total: sql<number | null>`count(*)::integer`.as('total'),
    })
    .from(cards)
    .where(and(existsFor(readingAll({ companyId })), savedBetween(0, months.length)))
    .groupBy(cards.ownerId)
    .as('saved');

  const rows = await db
    .select({ id: users.id, name: users.name, counts: saved.counts, total: saved.total })
    .from(users)
    .leftJoin(saved, eq(saved.ownerId, users.id))
    .where(and(eq(users.companyId, companyId), or(eq(users.status, 'active'), isNotNull(saved.ownerId))))
    .orderBy(sql`${saved.total} desc nulls last`, byName(users.name), users.id);

  const none = months.map(() => 0);
  const people = rows.map((row) => ({ ...row, counts: row.counts ?? none, total: row.total ?? 0 }));
  const totals = months.map((_, place) => people.reduce((sum, { counts }) => sum + (counts[place] ?? 0), 0));
  return { months, totals, people };
}
