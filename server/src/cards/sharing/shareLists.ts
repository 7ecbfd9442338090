import type { Sharing } from '@inyeon/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { activeColleagues } from '../../company/colleagues';
import { users } from '../../company/tables';
import type { UserRow } from '../../company/tables';
import type { Transaction } from '../../db/database';
import { isAnyOf } from '../../db/queries';
import { CHANGED, cards, shareRequests } from '../tables';
import { seenInFull } from '../visibility';

type ListColumns = Record<'sharedWith' | 'addedBy', SQL>;

export const idList = (ids: string[]): SQL => sql`${sql.param([...new Set(ids)])}::uuid[]`;

/** For an update that adds to each card's list those of `people` who are not yet on it. */
export function withPeopleAdded(people: SQL, addedBy: string): ListColumns {
  // Most lists are empty, and skipping the subquery for those is what keeps a large handover quick.
  const newcomers = sql`case when ${cards.sharedWith} = '{}' then ${people}
    else array(select unnest(${people}) except select unnest(${cards.sharedWith})) end`;
  return {
    sharedWith: sql`${cards.sharedWith} || ${newcomers}`,
    addedBy: sql`${cards.addedBy} || array_fill(${addedBy}::uuid, array[cardinality(${newcomers})])`,
  };
}

/** For an update that keeps on each card's list only those who pass a test. */
export function withPeopleKept(stays: (person: SQL) => SQL): ListColumns {
  const entries = sql`unnest(${cards.sharedWith}, ${cards.addedBy}) as entry (person, adder) where ${stays(sql`person`)}`;
  return {
    sharedWith: sql`array(select person from ${entries})`,
    addedBy: sql`array(select adder from ${entries})`,
  };
}

/** Approves the open requests for these cards from people who can now open them, whatever let them in. */
export async function settleRequests(tx: Transaction, whichCards: SQL): Promise<void> {
  const forCard = eq(cards.id, shareRequests.cardId);
  const waiting = and(eq(shareRequests.state, 'open'), whichCards);
  const requesters = await tx
    .selectDistinct({ id: users.id, companyId: users.companyId, teamId: users.teamId })
    .from(shareRequests)
    .innerJoin(cards, forCard)
    .innerJoin(users, eq(users.id, shareRequests.requesterId))
    .where(waiting);
  for (const requester of requesters) {
    await tx
      .update(shareRequests)
      .set({ state: 'approved' })
      .from(cards)
      .where(and(forCard, waiting, eq(shareRequests.requesterId, requester.id), seenInFull(requester)));
  }
}

/** Adding a person makes a private card custom, and answers their request for it. */
export async function grantShares(
  tx: Transaction,
  addedBy: string,
  cardIds: string[],
  userIds: string[],
): Promise<void> {
  if (cardIds.length === 0 || userIds.length === 0) return;
  await tx
    .update(cards)
    .set({
      ...withPeopleAdded(idList(userIds), addedBy),
      shareScope: sql`coalesce(nullif(${cards.shareScope}, 'private'), 'custom')`,
      ...CHANGED,
    })
    .where(isAnyOf(cards.id, cardIds));
  await settleRequests(tx, isAnyOf(shareRequests.cardId, cardIds));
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
  chosenAt = new Date().toISOString(),
): Promise<void> {
  const fieldTimes = sql`${cards.fieldTimes} || ${JSON.stringify({ shareScope: chosenAt })}::jsonb`;
  const list = shareScope === 'private' ? [] : sharedWith;
  await tx
    .update(cards)
    .set({
      shareScope,
      fieldTimes,
      ...(list && withPeopleKept((person) => isAnyOf(person, list))),
      ...CHANGED,
    })
    .where(isAnyOf(cards.id, cardIds));
  await settleRequests(tx, isAnyOf(shareRequests.cardId, cardIds));
  if (list) await addToShareLists(tx, owner, cardIds, list);
}
