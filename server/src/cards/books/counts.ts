import { BOOKS, searchTerms, searchTextOf } from '@inyeon/contract';
import type { Book } from '@inyeon/contract';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { isInAny } from '../cardSets';
import { cards } from '../tables';
import type { Viewer } from '../visibility';
import { hasTerms, selectionFor } from './filters';
import type { BookFilter } from './filters';

type Tally = { value: string; count: number };

const MOST_VALUES = 100;
const MOST_VALUES_SEARCHED = 2_000;

function isSelected(viewer: Viewer, filter: BookFilter): SQL | undefined {
  const { sets, where } = selectionFor(viewer, filter);
  return and(isInAny(sets), where);
}

export async function countCards(db: Queries, viewer: Viewer, filter: BookFilter): Promise<number> {
  return db.$count(cards, isSelected(viewer, filter));
}

export async function countBooks(db: Queries, viewer: Viewer): Promise<Record<Book, number>> {
  const counts = BOOKS.map(async (book) => [book, await countCards(db, viewer, { book })]);
  return Object.fromEntries(await Promise.all(counts));
}

/** A book's commonest companies or tags, narrowed to the values that match `q`. Locked cards add no tags. */
export async function listFilterValues(
  db: Queries,
  viewer: Viewer,
  { book, of, q = '' }: { book: Book; of: 'companyName' | 'tag'; q?: string },
): Promise<Tally[]> {
  const tallies =
    of === 'tag'
      ? sql`select min(tag collate "C") as value, count(distinct id)::int from (
          select ${cards.id}, unnest(${cards.tags}) as tag, unnest(${cards.tagKeys}) collate "C" as key from ${cards}
          where ${isSelected(viewer, { book, canOpen: true, only: hasTerms(cards.fullText, q) })}) tagged group by key`
      : sql`select min(${cards.companyName} collate "C") as value, count(*)::int from ${cards}
          where ${isSelected(viewer, { book, only: and(isNotNull(cards.companyKey), hasTerms(cards.openText, q)) })}
          group by ${cards.companyKey}`;
  const terms = searchTerms(q);
  const { rows } = await db.execute<Tally>(
    sql`${tallies} order by count desc, value limit ${terms.length > 0 ? MOST_VALUES_SEARCHED : MOST_VALUES}`,
  );
  // The database found the cards that hold the terms anywhere; the value itself has to hold them.
  return rows
    .filter(({ value }) => terms.every((term) => searchTextOf({ name: value }).open.includes(term)))
    .slice(0, MOST_VALUES);
}
