import { searchTerms, tagKey } from '@inyeon/contract';
import type { Book, CardFilter } from '@inyeon/contract';
import { and, eq, gte, lt, not, or, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { asTime } from '../../db/queries';
import { listHolds, membersOf } from '../cardSets';
import type { CardSet } from '../cardSets';
import { companyKeyOf } from '../saving/content';
import { cards, isLive } from '../tables';
import { openTo, seenInFull } from '../visibility';
import type { Viewer } from '../visibility';

export interface BookFilter extends CardFilter {
  /** A further condition, for Admin's lists. */
  only?: SQL;
}

/** What each book lists, locked cards included. */
function contentsOf(viewer: Viewer, book: Book): CardSet[] {
  if (book === 'company' || 'readsAll' in viewer) return [{ where: eq(cards.companyId, viewer.companyId) }];
  if (book === 'team') return [{ owners: membersOf(viewer.teamId) }];
  return [
    { where: and(eq(cards.ownerId, viewer.id), or(cards.inOwnersBook, eq(cards.shareScope, 'private'))) },
    { where: listHolds(cards.sharedWith, viewer.id) },
    { where: listHolds(cards.bookmarkedBy, viewer.id) },
  ];
}

// The planner can tell a rare LIKE pattern from a common one, which it cannot with strpos.
export const hasTerms = (text: SQLWrapper, query: string): SQL | undefined =>
  and(...searchTerms(query).map((term) => sql`${text} like ${`%${term.replace(/[\\%_]/g, '\\$&')}%`}`));

const given = <Value>(
  value: Value | undefined,
  condition: (value: Value) => SQL | undefined,
): SQL | undefined => (value ? condition(value) : undefined);

/** A book under a filter: the cards in any of `sets` that meet `where`. A locked card can match by its name and company alone. */
export function selectionFor(
  viewer: Viewer,
  filter: BookFilter,
): { sets: CardSet[]; where: SQL | undefined } {
  const { book, q = '', companyName, tag, ownerId, from, to, canOpen, only } = filter;
  const visible = seenInFull(viewer);
  const inside = and(
    given(tag, (value) => listHolds(cards.tagKeys, tagKey(value))),
    given(ownerId, (value) => eq(cards.ownerId, value)),
    given(from, (value) => gte(cards.createdAt, asTime(value))),
    given(to, (value) => lt(cards.createdAt, asTime(value))),
  );
  const where = and(
    isLive,
    // The full text includes the open text, so most rows are settled before visibility is worked out.
    given(hasTerms(cards.fullText, q), (matches) => and(matches, or(hasTerms(cards.openText, q), visible))),
    given(companyName, (value) => eq(cards.companyKey, companyKeyOf(viewer.companyId, value))),
    canOpen === false ? not(visible) : undefined,
    inside,
    only,
  );
  if (!inside && !canOpen) return { sets: contentsOf(viewer, book), where };
  if (book === 'company') return { sets: openTo(viewer), where };
  return { sets: contentsOf(viewer, book), where: and(where, visible) };
}
