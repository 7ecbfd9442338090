import { searchTerms } from '@inyeon/contract';
import type { Book, CardFilter } from '@inyeon/contract';
import { and, arrayContains, eq, gte, inArray, isNull, lt, not, or, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { users } from '../../company/tables';
import type { Queries } from '../../db/database';
import { isAnyOf } from '../../db/queries';
import { bookmarks, cards } from '../tables';
import { existsFor, isSharedWith, seenInFull } from '../visibility';
import type { Viewer } from '../visibility';

/** A book as parts that do not overlap, each of which an index serves on its own. */
export async function partsOfBook(db: Queries, viewer: Viewer, book: Book): Promise<(SQL | undefined)[]> {
  if (book === 'company' || 'readsAll' in viewer) return [existsFor(viewer)];
  const live = isNull(cards.deletedAt);
  if (book === 'team') {
    // Listing the owners lets the planner see how many cards they have.
    const team = viewer.teamId
      ? await db.select({ id: users.id }).from(users).where(eq(users.teamId, viewer.teamId))
      : [];
    return [
      and(
        live,
        isAnyOf(
          cards.ownerId,
          team.map(({ id }) => id),
        ),
      ),
    ];
  }
  const bookmarked = inArray(
    cards.id,
    db.select({ id: bookmarks.cardId }).from(bookmarks).where(eq(bookmarks.userId, viewer.id)),
  );
  return [
    and(live, eq(cards.ownerId, viewer.id), cards.inOwnersBook),
    and(live, isSharedWith(viewer.id)),
    and(live, bookmarked, not(isSharedWith(viewer.id))),
  ];
}

export const hasTerms = (text: SQLWrapper, query: string): SQL | undefined =>
  and(...searchTerms(query).map((term) => sql`strpos(${text}, ${term}) > 0`));

const given = <Value>(
  value: Value | undefined,
  condition: (value: Value) => SQL | undefined,
): SQL | undefined => (value ? condition(value) : undefined);

/** A locked card can match by its name and company alone. */
export function matchesFilter(
  viewer: Viewer,
  { q = '', companyName, tag, ownerId, from, to, canOpen }: Partial<CardFilter>,
): SQL | undefined {
  const visible = seenInFull(viewer);
  const inside = and(
    given(tag, (value) => arrayContains(cards.tags, [value])),
    given(ownerId, (value) => eq(cards.ownerId, value)),
    given(from, (value) => gte(cards.createdAt, value)),
    given(to, (value) => lt(cards.createdAt, value)),
  );
  return and(
    given(hasTerms(cards.fullText, q), (matches) => and(matches, or(hasTerms(cards.openText, q), visible))),
    given(companyName, (value) => eq(cards.companyName, value)),
    inside,
    (inside ?? canOpen) ? visible : undefined,
    canOpen === false ? not(visible) : undefined,
  );
}
