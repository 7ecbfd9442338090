import { LIMITS } from '@inyeon/contract';
import { and, eq, isNotNull, lt, not } from 'drizzle-orm';
import type { UserRow } from '../../company/tables';
import { NOW } from '../../db/columns';
import type { Transaction } from '../../db/database';
import { daysAgo, isAnyOf } from '../../db/queries';
import { restoreCredits, reverseCredits } from '../../points/ledger';
import type { Services } from '../../services';
import { CHANGED, cardHistory, cards, isLive, shareRequests } from '../tables';
import { BLANK_CONTENT } from './content';
import { matchKeys, sortOutMatches } from './duplicates';

export async function deleteCards(tx: Transaction, owner: UserRow, ids: string[]): Promise<string[]> {
  const deleted = await tx
    .update(cards)
    .set({ deletedAt: NOW, ...CHANGED })
    .where(and(isAnyOf(cards.id, ids), eq(cards.ownerId, owner.id), isLive))
    .returning({ id: cards.id });
  const deletedIds = deleted.map(({ id }) => id);
  await reverseCredits(tx, deletedIds);
  return deletedIds;
}

/** Each card earns its points back only if the company has not gained that person meanwhile. */
export async function restoreCards(tx: Transaction, owner: UserRow, ids: string[]): Promise<string[]> {
  const deleted = await tx
    .select()
    .from(cards)
    .where(
      and(isAnyOf(cards.id, ids), eq(cards.ownerId, owner.id), isNotNull(cards.deletedAt), not(cards.erased)),
    )
    .orderBy(cards.createdAt)
    // Erasure does not take the company's lock.
    .for('update');
  const { unmatched } = await sortOutMatches(tx, owner, deleted, (card) => card);

  const restoredIds = deleted.map(({ id }) => id);
  await tx
    .update(cards)
    .set({ deletedAt: null, ...CHANGED })
    .where(isAnyOf(cards.id, restoredIds));
  await restoreCredits(
    tx,
    unmatched.map(({ id }) => id),
  );
  return restoredIds;
}

const ERASED = {
  ...BLANK_CONTENT,
  ...matchKeys('', {}),
  openText: '',
  fullText: '',
  imageKey: null,
  photoKey: null,
  sortKey: '',
  companyKey: null,
  tagKeys: [],
  sharedWith: [],
  addedBy: [],
  bookmarkedBy: [],
  fieldTimes: {},
  erased: true,
};

export async function eraseDeletedCards({ db }: Services): Promise<void> {
  await db.transaction(async (tx) => {
    const erased = await tx
      .update(cards)
      .set(ERASED)
      .where(and(lt(cards.deletedAt, daysAgo(LIMITS.daysUntilErased)), not(cards.erased)))
      .returning({ id: cards.id });
    const ids = erased.map(({ id }) => id);
    for (const table of [cardHistory, shareRequests])
      await tx.delete(table).where(isAnyOf(table.cardId, ids));
  });
}
