import type { Contact, Profile } from '@inyeon/contract';
import { and, eq, exists, ne } from 'drizzle-orm';
import { hasTerms } from '../cards/books/filters';
import { users } from '../company/tables';
import type { Queries } from '../db/database';
import { byName, found } from '../db/queries';
import { exchanges, myCards } from './tables';

const MOST_RESULTS = 30;

const ownerIsActive = and(eq(users.id, myCards.userId), eq(users.status, 'active'));

export const toProfile = (userId: string, { name, companyName, title }: Contact): Profile => ({
  userId,
  name,
  companyName,
  title,
});

export async function searchProfiles(
  db: Queries,
  seekerId: string,
  query: string,
): Promise<(Profile & { requested: boolean })[]> {
  const matches = hasTerms(myCards.searchText, query);
  if (!matches) return [];
  const openRequest = db
    .select()
    .from(exchanges)
    .where(
      and(
        eq(exchanges.fromUserId, seekerId),
        eq(exchanges.toUserId, myCards.userId),
        eq(exchanges.state, 'sent'),
      ),
    );
  const rows = await db
    .select({
      userId: myCards.userId,
      contact: myCards.contact,
      requested: exists(openRequest).mapWith(Boolean),
    })
    .from(myCards)
    .innerJoin(users, ownerIsActive)
    .where(and(myCards.publicSearchable, ne(myCards.userId, seekerId), matches))
    .orderBy(byName(myCards.searchText))
    .limit(MOST_RESULTS);
  return rows.map(({ userId, contact, requested }) => ({ ...toProfile(userId, contact), requested }));
}

/** Someone who cannot be found by searching cannot be reached by id either. */
export async function requireSearchable(db: Queries, seekerId: string, userId: string): Promise<void> {
  found(
    await db
      .select({ id: users.id })
      .from(myCards)
      .innerJoin(users, ownerIsActive)
      .where(and(myCards.publicSearchable, eq(myCards.userId, userId), ne(myCards.userId, seekerId))),
  );
}
