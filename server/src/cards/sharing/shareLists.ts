import { ApiError } from '@inyeon/contract';
import type { Card, Sharing } from '@inyeon/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { activeColleagues } from '../../company/colleagues';
import type { UserRow } from '../../company/tables';
import type { Transaction } from '../../db/database';
import { found, isAnyOf } from '../../db/queries';
import { findCards } from '../seenCards';
import { CHANGED, bookmarks, cardShares, cards, shareRequests } from '../tables';

/** Adding a person makes a private card custom, and answers their request for it. */
export async function grantShares(
  tx: Transaction,
  addedBy: string,
  cardIds: string[],
  userIds: string[],
): Promise<void> {
  if (cardIds.length === 0 || userIds.length === 0) return;
  await tx
    .insert(cardShares)
    .select(
      sql`select card, person, ${addedBy}::uuid from unnest(${sql.param(cardIds)}::uuid[]) as card, unnest(${sql.param(userIds)}::uuid[]) as person`,
    )
    .onConflictDoNothing();
  await tx
    .update(cards)
    .set({ shareScope: sql`coalesce(nullif(${cards.shareScope}, 'private'), 'custom')`, ...CHANGED })
    .where(isAnyOf(cards.id, cardIds));
  await tx
    .update(shareRequests)
    .set({ state: 'approved' })
    .where(
      and(
        isAnyOf(shareRequests.cardId, cardIds),
        isAnyOf(shareRequests.requesterId, userIds),
        eq(shareRequests.state, 'open'),
      ),
    );
}

/** The caller has checked that the cards are the owner's. */
export async function addToShareLists(
  tx: Transaction,
  owner: UserRow,
  cardIds: string[],
  userIds: string[],
): Promise<void> {
  await grantShares(tx, owner.id, cardIds, await activeColleagues(tx, owner, userIds));
}

/** Sets whichever of the scope and the share list is given. Private means the owner alone, so it empties the list. */
export async function setSharing(
  tx: Transaction,
  owner: UserRow,
  cardIds: string[],
  { shareScope, sharedWith }: Partial<Sharing>,
): Promise<void> {
  await tx
    .update(cards)
    .set({ shareScope, ...CHANGED })
    .where(isAnyOf(cards.id, cardIds));
  const list = shareScope === 'private' ? [] : sharedWith;
  if (!list) return;
  await tx
    .delete(cardShares)
    .where(and(isAnyOf(cardShares.cardId, cardIds), not(isAnyOf(cardShares.userId, list))));
  await addToShareLists(tx, owner, cardIds, list);
}

/** A bookmark grants nothing: if the card is later withdrawn, it shows locked. */
export async function setBookmark(
  tx: Transaction,
  member: UserRow,
  cardId: string,
  inMyBook: boolean,
): Promise<Card> {
  const card = found(await findCards(tx, member, [cardId]));
  if (card.locked) throw new ApiError('forbidden');
  if (card.ownerId === member.id)
    await tx.update(cards).set({ inOwnersBook: inMyBook }).where(eq(cards.id, cardId));
  else if (inMyBook) await tx.insert(bookmarks).values({ cardId, userId: member.id }).onConflictDoNothing();
  else await tx.delete(bookmarks).where(and(eq(bookmarks.cardId, cardId), eq(bookmarks.userId, member.id)));
  return { ...card, inMyBook: inMyBook || card.sharedWith.includes(member.id) };
}
