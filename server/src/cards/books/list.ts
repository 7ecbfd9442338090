import { BOOKS, Id } from '@inyeon/contract';
import type { Book, CardFilter, Page, SeenCard } from '@inyeon/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import { findCards } from '../seenCards';
import { cards } from '../tables';
import { seenInFull } from '../visibility';
import type { Viewer } from '../visibility';
import { matchesFilter, partsOfBook } from './filters';

const ORDERS = {
  newest: { place: sql`${cards.createdAt}`, direction: sql`desc`, beyond: sql`<` },
  name: { place: sql`left(${cards.openText}, 100) collate "C"`, direction: sql`asc`, beyond: sql`>` },
};

export interface BookQuery extends CardFilter {
  order?: keyof typeof ORDERS;
  cursor?: string;
  limit: number;
  /** A further condition, for Admin's lists. */
  only?: SQL;
}

/** Runs a query on each part of a book and joins the results. */
async function overBook(
  db: Queries,
  viewer: Viewer,
  book: Book,
  query: (part: SQL | undefined) => SQL,
): Promise<SQL> {
  const parts = await partsOfBook(db, viewer, book);
  return sql`(${sql.join(
    parts.map((part) => sql`(${query(part)})`),
    sql` union all `,
  )}) as book`;
}

export async function listCards(db: Queries, viewer: Viewer, query: BookQuery): Promise<Page<SeenCard>> {
  const { place, direction, beyond } = ORDERS[query.order ?? 'newest'];
  // The cursor holds only an id, because a locked card's date is not the viewer's to know.
  const last =
    query.cursor && and(eq(cards.id, readCursor(query.cursor, Id)), eq(cards.companyId, viewer.companyId));
  const afterLast = last
    ? sql`(${place}, ${cards.id}) ${beyond} (select ${place}, ${cards.id} from ${cards} where ${last})`
    : undefined;
  const wanted = and(afterLast, matchesFilter(viewer, query), query.only);
  const firstFew = sql`order by place ${direction}, id ${direction} limit ${query.limit + 1}`;

  const book = await overBook(
    db,
    viewer,
    query.book,
    (part) => sql`select ${cards.id}, ${place} as place from ${cards} where ${and(part, wanted)} ${firstFew}`,
  );
  const { rows } = await db.execute<{ id: string }>(sql`select id from ${book} ${firstFew}`);
  const { items, nextCursor } = toPage(
    rows.map(({ id }) => id),
    query.limit,
    (id) => id,
  );
  return { items: await findCards(db, viewer, items), nextCursor };
}

export async function countBooks(db: Queries, viewer: Viewer): Promise<Record<Book, number>> {
  const counts = BOOKS.map(async (name) => {
    const book = await overBook(db, viewer, name, (part) => sql`select count(*) from ${cards} where ${part}`);
    const { rows } = await db.execute<{ sum: number }>(sql`select sum(count)::int from ${book}`);
    return [name, rows[0]?.sum];
  });
  return Object.fromEntries(await Promise.all(counts));
}

const MOST_FILTER_VALUES = 100;

export async function listFilterValues(
  db: Queries,
  viewer: Viewer,
  query: { book: Book; q?: string; of: 'companyName' | 'tag' },
): Promise<{ value: string; count: number }[]> {
  const [values, readable] =
    query.of === 'tag' ? [sql`unnest(${cards.tags})`, seenInFull(viewer)] : [cards.companyName, undefined];
  const book = await overBook(
    db,
    viewer,
    query.book,
    (part) => sql`select ${values} as value from ${cards} where ${and(part, readable)}`,
  );
  const { rows } = await db.execute<{ value: string; count: number }>(sql`
    with counted as materialized (select value, count(*)::int from ${book} where value <> '' group by value)
    select * from counted where strpos(lower(value), lower(${query.q ?? ''})) > 0
    order by count desc, value limit ${MOST_FILTER_VALUES}`);
  return rows;
}
