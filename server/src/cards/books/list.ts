import { Id } from '@inyeon/contract';
import type { Page, SeenCard } from '@inyeon/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { users } from '../../company/tables';
import type { Queries } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import type { CardSet } from '../cardSets';
import { findCards } from '../seenCards';
import { cards, placeByName } from '../tables';
import type { Viewer } from '../visibility';
import { selectionFor } from './filters';
import type { BookFilter } from './filters';

const ORDERS = {
  newest: { place: sql`${cards.createdAt}`, direction: sql`desc`, beyond: sql`<` },
  name: { place: placeByName(cards), direction: sql`asc`, beyond: sql`>` },
};

export interface BookQuery extends BookFilter {
  order?: keyof typeof ORDERS;
  cursor?: string;
  limit: number;
}

/**
 * Takes a page from each set, and from each owner within a set, and merges them. Each of those is a short walk
 * along an index, so a page costs the same whether the book holds all of a large company's cards or three.
 */
function idsOfPage(viewer: Viewer, query: BookQuery): SQL {
  const { place, direction, beyond } = ORDERS[query.order ?? 'newest'];
  // The cursor holds only an id, because a locked card's date is not the viewer's to know.
  const last =
    query.cursor && and(eq(cards.id, readCursor(query.cursor, Id)), eq(cards.companyId, viewer.companyId));
  const afterLast = last
    ? sql`(${place}, ${cards.id}) ${beyond} (select ${place}, ${cards.id} from ${cards} where ${last})`
    : undefined;
  const { sets, where } = selectionFor(viewer, query);
  const firstFew = sql`order by place ${direction}, id ${direction} limit ${query.limit + 1}`;
  // Name order jumps about the table, so a search with few matches is quicker by scanning. No index has this expression.
  const sorted = query.q && query.order === 'name' ? sql`${place} || ''` : place;

  const pageFrom = (set: CardSet): SQL => {
    const page = sql`(select ${cards.id}, ${sorted} as place from ${cards}
      where ${and(set.where, set.owners && eq(cards.ownerId, users.id), where, afterLast)} ${firstFew})`;
    return set.owners
      ? sql`(select page.* from ${users}, lateral ${page} page where ${set.owners} ${firstFew})`
      : page;
  };
  return sql`select id from (${sql.join(sets.map(pageFrom), sql` union `)}) pages ${firstFew}`;
}

export async function listCards(db: Queries, viewer: Viewer, query: BookQuery): Promise<Page<SeenCard>> {
  const { rows } = await db.execute<{ id: string }>(idsOfPage(viewer, query));
  const ids = rows.map(({ id }) => id);
  const { items, nextCursor } = toPage(ids, query.limit, (id) => id);
  return { items: await findCards(db, viewer, items), nextCursor };
}
