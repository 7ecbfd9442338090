import { ApiError } from '@inyeon/contract';
import AsyncLock from 'async-lock';
import { sql } from 'drizzle-orm';
import type { Placeholder, SQL, SQLWrapper } from 'drizzle-orm';
import type { Database, Queries, Transaction } from './database';

/** The row that a query by id gave. Another company's row is as missing as one that never was. */
export function found<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError('not_found');
  return row;
}

/** Like `inArray`, but with one parameter however many values there are. */
export const isAnyOf = (column: SQLWrapper, values: readonly string[] | Placeholder): SQL =>
  sql`${column} = any(${sql.param(values)})`;

// ISO 8601 allows years and offsets that PostgreSQL refuses to parse.
export const asTime = (instant: string): SQL => sql`to_timestamp(${Date.parse(instant) / 1000})`;

export const secondsFromNow = (seconds: number): SQL => sql`now() + make_interval(secs => ${seconds})`;
export const daysAgo = (days: number): SQL => sql`now() - make_interval(days => ${days})`;

// Waiting here holds no connection, so one company's queue of writes cannot take the whole pool.
const turnsInProcess = new AsyncLock({ maxPending: Infinity });

/** A transaction that runs alone among those that share a key, such as a company's id, across all processes. */
export function exclusively<Result>(
  db: Database,
  keys: string | string[],
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  // One order for everyone, so that two holders of several keys cannot wait for each other.
  const ordered = [keys].flat().sort();
  return turnsInProcess.acquire(ordered, () =>
    db.transaction(async (tx) => {
      for (const key of ordered)
        await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
      return work(tx);
    }),
  );
}

/** Code points put Hangul in dictionary order, which some database locales do not. */
export const byName = (column: SQLWrapper): SQL => sql`lower(${column}) collate "C"`;

export interface Prepared<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

/** A query that can be awaited, or prepared. */
export type Selecting<Row> = Promise<Row[]> & { prepare(name: string): Prepared<Row> };

/**
 * Builds a hot query once for each database or transaction, since building it costs more than running it.
 * Prepared under the name `''`, it is still planned for each call, and so follows its tables as they grow.
 */
export function preparedOnce<Query>(build: (db: Queries) => Query): (db: Queries) => Query {
  const built = new WeakMap<Queries, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
