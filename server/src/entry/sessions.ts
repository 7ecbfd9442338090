import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { accounts, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Queries } from '../db/database';
import { found, preparedOnce } from '../db/queries';
import { hashSecret, newSecret } from './secrets';
import { sessions } from './tables';

export interface Session {
  id: string;
  accountId: string;
  phone: string;
  /** The account's own membership. */
  homeUser: UserRow | null;
  /** Who the session acts as: the home user, or their seat in an affiliate. */
  user: UserRow | null;
}

/** Gives a new token for a proven phone number, making its account on the first visit. */
export async function openSession(db: Queries, phone: string): Promise<{ token: string; accountId: string }> {
  const account = found(
    await db
      .insert(accounts)
      .values({ phone })
      .onConflictDoUpdate({ target: accounts.phone, set: { phone } })
      .returning(),
  );
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: hashSecret(token), accountId: account.id });
  return { token, accountId: account.id };
}

const seats = alias(users, 'seats');
const holdsSeat = and(
  eq(seats.id, sessions.seatId),
  eq(seats.homeUserId, users.id),
  eq(seats.status, 'active'),
  eq(users.role, 'hqAdmin'),
  eq(users.status, 'active'),
);

const sessionQuery = preparedOnce((db) =>
  db
    .select({ id: sessions.id, accountId: accounts.id, phone: accounts.phone, homeUser: users, seat: seats })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(users, eq(users.authUid, accounts.id))
    .leftJoin(seats, holdsSeat)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token'),
);

export async function findSession(db: Database, token: string): Promise<Session | undefined> {
  const [row] = await sessionQuery(db).execute({ tokenHash: hashSecret(token) });
  if (!row) return undefined;
  const { seat, ...session } = row;
  return { ...session, user: seat ?? session.homeUser };
}

export async function endSession(db: Queries, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, session.id));
}
