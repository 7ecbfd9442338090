import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { teams, users } from '../../company/tables';
import type { UserRow } from '../../company/tables';
import type { Transaction } from '../../db/database';
import { listHolds } from '../cardSets';
import { CHANGED, cards, isLive } from '../tables';
import { idList, settleRequests, withPeopleAdded, withPeopleKept } from './shareLists';

type Party = Pick<UserRow, 'id'>;
type Audiences = Record<'lead' | 'team', string[]>;

const owners = alias(users, 'owners');

/** The active users behind the two scopes that follow an owner's team. */
async function audiencesOf(tx: Transaction, owner: Party): Promise<Audiences> {
  const people = await tx
    .select({ id: users.id, leadId: teams.leadUserId })
    .from(owners)
    .innerJoin(teams, eq(teams.id, owners.teamId))
    .innerJoin(users, or(eq(users.teamId, teams.id), eq(users.id, teams.leadUserId)))
    .where(and(eq(owners.id, owner.id), eq(users.status, 'active')));
  return {
    lead: people.filter(({ id, leadId }) => id === leadId).map(({ id }) => id),
    team: people.map(({ id }) => id),
  };
}

/** Gives how many cards changed hands. Nobody active loses a card by it. The transaction must hold the company's lock. */
export async function handOverCards(tx: Transaction, from: Party, to: Party): Promise<number> {
  const before = await audiencesOf(tx, from);
  const after = await audiencesOf(tx, to);
  const losing = (scope: keyof Audiences): SQL => {
    const keeping = new Set([to.id, ...after[scope]]);
    return idList(before[scope].filter((id) => !keeping.has(id)));
  };
  const losers = sql`case ${cards.shareScope} when 'team' then ${losing('team')} when 'lead' then ${losing('lead')} else '{}' end`;

  const handed = and(eq(cards.ownerId, from.id), isLive);
  // The new owner no longer needs a share or a bookmark.
  await tx
    .update(cards)
    .set({
      ...withPeopleKept((person) => ne(person, to.id)),
      bookmarkedBy: sql`array_remove(${cards.bookmarkedBy}, ${to.id})`,
    })
    .where(and(handed, or(listHolds(cards.sharedWith, to.id), listHolds(cards.bookmarkedBy, to.id))));
  const { rowCount } = await tx
    .update(cards)
    .set({ ownerId: to.id, inOwnersBook: true, ...withPeopleAdded(losers, to.id), ...CHANGED })
    .where(handed);
  await settleRequests(tx, eq(cards.ownerId, to.id));
  return rowCount ?? 0;
}
