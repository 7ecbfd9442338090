import { ApiError, Id, Instant } from '@inyeon/contract';
import type { Page } from '@inyeon/contract';
import { asc, desc, sql } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';
import { z } from 'zod';
import { asTime } from './queries';

export const writeCursor = (place: unknown): string =>
  Buffer.from(JSON.stringify(place)).toString('base64url');

export function readCursor<Place>(cursor: string, schema: z.ZodType<Place>): Place {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', { message: 'cursor: pass a nextCursor that this list gave' });
  }
}

/** Makes a page of rows that were fetched with one more than `limit`, the extra row telling that more follow. */
export function toPage<Row>(rows: Row[], limit: number, placeOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? writeCursor(placeOf(last)) : null };
}

interface TimePaging {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  page: <Row extends { createdAt: string; id: string }>(rows: Row[]) => Page<Row>;
}

const TimePlace = z.tuple([Instant, Id]);

/** The parts of a query that pages by creation time. An ascending index ending in (createdAt, id) serves both orders. */
export function pageByTime(
  table: { createdAt: Column; id: Column },
  { cursor, limit }: { cursor?: string; limit: number },
  first: 'newest' | 'oldest' = 'newest',
): TimePaging {
  const place = cursor ? readCursor(cursor, TimePlace) : undefined;
  const [direction, beyond] = first === 'newest' ? [desc, sql`<`] : [asc, sql`>`];
  return {
    where: place && sql`(${table.createdAt}, ${table.id}) ${beyond} (${asTime(place[0])}, ${place[1]})`,
    orderBy: [direction(table.createdAt), direction(table.id)],
    limit: limit + 1,
    page: (rows) => toPage(rows, limit, (row) => [row.createdAt, row.id]),
  };
}
