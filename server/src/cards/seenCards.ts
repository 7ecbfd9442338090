import { ApiError } from '@inyeon/contract';
import type { Card, SeenCard } from '@inyeon/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Placeholder, SQL } from 'drizzle-orm';
import { users } from '../company/tables';
import type { Queries } from '../db/database';
import { found, isAnyOf, preparedOnce } from '../db/queries';
import type { Prepared, Selecting } from '../db/queries';
import { listHolds } from './cardSets';
import { cards, shareRequests } from './tables';
import type { CardRow } from './tables';
import { ANY_MEMBER, existsFor, seenInFull } from './visibility';
import type { MemberViewer, Viewer, ViewerInQuery } from './visibility';

const {
  fullText,
  openText,
  sortKey,
  companyKey,
  tagKeys,
  fieldTimes,
  writtenAt,
  addedBy,
  bookmarkedBy,
  ...STORED
} = getTableColumns(cards);

type Stored = Pick<CardRow, keyof typeof STORED>;

export interface ViewedRow extends Stored {
  ownerName: string;
  visible: boolean;
  bookmarked: boolean;
  requested: boolean;
}

export const idOf = (viewer: ViewerInQuery): string | Placeholder | null =>
  'id' in viewer ? viewer.id : null;

/** Rows of the viewer's company with what decides their form. They leave the server only through `present`. */
export function selectViewed(
  db: Queries,
  viewer: ViewerInQuery,
  where: SQL | undefined,
  orderBy: SQL[] = [],
): Selecting<ViewedRow> {
  const me = idOf(viewer);
  return db
    .select({
      ...STORED,
      ownerName: users.name,
      visible: sql<boolean>`${seenInFull(viewer)}`,
      bookmarked: sql<boolean>`${me ? listHolds(bookmarkedBy, me) : sql`false`}`,
      requested: sql<boolean>`exists (select from ${shareRequests}
        where ${eq(shareRequests.cardId, cards.id)} and ${shareRequests.requesterId} = ${me} and ${shareRequests.state} = 'open')`,
    })
    .from(cards)
    .innerJoin(users, eq(users.id, cards.ownerId))
    .where(and(eq(users.companyId, viewer.companyId), where))
    .orderBy(...orderBy);
}

/** `selectViewed` for a hot path: `where` reads its values from placeholders, and a member's query is built once. */
export function preparedView<Values extends object>(
  where: (viewer: ViewerInQuery) => SQL,
): (db: Queries, viewer: Viewer, values: Values) => Promise<ViewedRow[]> {
  const build = (db: Queries, viewer: ViewerInQuery): Prepared<ViewedRow> =>
    selectViewed(db, viewer, where(viewer)).prepare('');
  const forMembers = preparedOnce((db) => build(db, ANY_MEMBER));
  return (db, viewer, values) =>
    ('readsAll' in viewer ? build(db, viewer) : forMembers(db)).execute({ ...viewer, ...values });
}

const selectByIds = preparedView<{ ids: string[] }>(() => isAnyOf(cards.id, sql.placeholder('ids')));

/** The one way from a row to its full or locked form. */
export function present(viewer: Viewer, row: ViewedRow): SeenCard {
  if (!row.visible)
    return {
      id: row.id,
      locked: true,
      name: row.name,
      companyName: row.companyName,
      requested: row.requested,
    };
  const me = idOf(viewer);
  const mine = row.ownerId === me;
  return {
    ...row,
    locked: false,
    photoKey: mine ? row.photoKey : null,
    inMyBook: mine
      ? row.inOwnersBook || row.shareScope === 'private'
      : row.bookmarked || row.sharedWith.some((id) => id === me),
  };
}

/** In the order of `ids`, without those that are deleted or missing. */
export async function findCards(db: Queries, viewer: Viewer, ids: string[]): Promise<SeenCard[]> {
  if (ids.length === 0) return [];
  const rows = new Map((await selectByIds(db, viewer, { ids })).map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = rows.get(id);
    return row && !row.deletedAt ? present(viewer, row) : [];
  });
}

export async function requireOpen(db: Queries, viewer: Viewer, id: string): Promise<Card> {
  const card = found(await findCards(db, viewer, [id]));
  if (card.locked) throw new ApiError('forbidden', { message: 'This card is not shared with you' });
  return card;
}

/** The reply to a write by the card's owner, even if that write deleted it. */
export async function findOwnCard(db: Queries, owner: MemberViewer, id: string): Promise<Card> {
  const rows = await selectByIds(db, owner, { ids: [id] });
  return present(owner, found(rows.filter(({ ownerId }) => ownerId === owner.id))) as Card;
}

/** Only the owner edits, shares or deletes. */
export async function requireOwned(db: Queries, member: MemberViewer, ids: string[]): Promise<CardRow[]> {
  const rows = await db
    .select()
    .from(cards)
    .where(and(isAnyOf(cards.id, ids), existsFor(member)));
  if (rows.length < new Set(ids).size) throw new ApiError('not_found');
  if (rows.some(({ ownerId }) => ownerId !== member.id)) throw new ApiError('not_owner');
  return rows;
}

/** The part of a selection that the member owns; an action on several cards passes over the rest. */
export function findOwned(db: Queries, member: MemberViewer, ids: string[]): Promise<CardRow[]> {
  return db
    .select()
    .from(cards)
    .where(and(isAnyOf(cards.id, ids), eq(cards.ownerId, member.id), existsFor(member)));
}
