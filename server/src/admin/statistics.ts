import { STATISTICS_MONTHS } from '@inyeon/contract';
import type { Statistics, StatisticsQuery } from '@inyeon/contract';
import { DrizzleQueryError, and, count, eq, gte, lt, sql } from 'drizzle-orm';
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
  const starts = sql`(${sql.param(bounds.map(({ start }) => start))}::timestamptz[])`;
  const place = sql<number>`width_bucket(${cards.createdAt}, ${starts}) - 1`.as('place');
  const [cells, staff] = await Promise.all([
    db
      .select({ ownerId: cards.ownerId, place, saved: count() })
      .from(cards)
      .where(
        and(
          existsFor(readingAll({ companyId })),
          gte(cards.createdAt, sql`${starts}[1]`),
          lt(cards.createdAt, sql`${starts}[${bounds.length}]`),
        ),
      )
      .groupBy(cards.ownerId, place),
    db
      .select({ id: users.id, name: users.name, status: users.status })
      .from(users)
      .where(eq(users.companyId, companyId))
      .orderBy(byName(users.name), users.id),
  ]);

  const months = bounds.slice(0, -1).map(({ month }) => month);
  const totals = months.map(() => 0);
  const people = new Map(staff.map((user) => [user.id, { ...user, counts: months.map(() => 0), total: 0 }]));
  for (const cell of cells) {
    const owner = people.get(cell.ownerId);
    if (!owner) continue;
    owner.counts[cell.place] = cell.saved;
    owner.total += cell.saved;
    totals[cell.place] = (totals[cell.place] ?? 0) + cell.saved;
  }
  const shown = [...people.values()].filter(({ status, total }) => status === 'active' || total > 0);
  return { months, totals, people: shown.sort((a, b) => b.total - a.total) };
}
