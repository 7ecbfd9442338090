import { ApiError, isAdmin } from '@inyeon/contract';
import type { Team } from '@inyeon/contract';
import { and, eq } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';
import { teams, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Queries, Transaction } from '../db/database';
import { exclusively, found } from '../db/queries';

/** The row with this id, if it belongs to the admin's company. */
export const ownRow = (
  table: { id: Column; companyId: Column },
  admin: UserRow,
  id: string,
): SQL | undefined => and(eq(table.id, id), eq(table.companyId, admin.companyId));

export async function findUser(db: Queries, admin: UserRow, id: string): Promise<UserRow> {
  return found(
    await db
      .select()
      .from(users)
      .where(ownRow(users, admin, id)),
  );
}

export async function findTeam(db: Queries, admin: UserRow, id: string): Promise<Team> {
  return found(
    await db
      .select()
      .from(teams)
      .where(ownRow(teams, admin, id)),
  );
}

/** A headquarters admin, at home or in an affiliate's seat, can be changed only by one of their own rank. */
export function requireRankOver(admin: UserRow, user: UserRow): UserRow {
  if (user.role === 'hqAdmin' && admin.role !== 'hqAdmin') throw new ApiError('headquarters_only');
  return user;
}

export function requireActive(user: UserRow): UserRow {
  if (user.status !== 'active') throw new ApiError('wrong_status', { message: 'Choose an active user' });
  return user;
}

/** Runs under the company's lock, and only if the admin has not lost their rights while waiting for it. */
export function administer<Result>(
  db: Database,
  admin: UserRow,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return exclusively(db, admin.companyId, async (tx) => {
    const current = await findUser(tx, admin, admin.id);
    if (current.status !== 'active' || !isAdmin(current)) throw new ApiError('forbidden');
    return work(tx);
  });
}
