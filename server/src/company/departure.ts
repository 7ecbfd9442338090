import { ADMIN_ROLES, ApiError } from '@inyeon/contract';
import type { Company } from '@inyeon/contract';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { NOW } from '../db/columns';
import type { Queries, Transaction } from '../db/database';
import { isAnyOf } from '../db/queries';
import { companies, teams, users } from './tables';

async function markLeft(tx: Transaction, who: SQL | undefined): Promise<void> {
  // The team stays, so that cards shared with it remain visible until they are handed over.
  const left = await tx
    .update(users)
    .set({ status: 'left', role: 'member', authUid: null, phone: null })
    .where(who)
    .returning({ id: users.id });
  await tx
    .update(teams)
    .set({ leadUserId: null })
    .where(
      isAnyOf(
        teams.leadUserId,
        left.map(({ id }) => id),
      ),
    );
}

/** Ends a membership, with its seats in affiliates. The row stays as the owner of its cards. */
export function leaveCompany(tx: Transaction, userId: string): Promise<void> {
  return markLeft(tx, or(eq(users.id, userId), eq(users.homeUserId, userId)));
}

export function affiliatesOf(db: Queries, companyId: string): Promise<Company[]> {
  return db
    .select()
    .from(companies)
    .where(and(eq(companies.parentId, companyId), isNull(companies.closedAt)));
}

/** Frees the business number and everyone in the company. Its data is erased 30 days later. */
export async function closeCompany(tx: Transaction, companyId: string): Promise<void> {
  const staff = tx.select({ id: users.id }).from(users).where(eq(users.companyId, companyId));
  await markLeft(tx, or(eq(users.companyId, companyId), inArray(users.homeUserId, staff)));
  await tx.update(companies).set({ parentId: null }).where(eq(companies.parentId, companyId));
  await tx
    .update(companies)
    .set({ closedAt: NOW })
    .where(and(eq(companies.id, companyId), isNull(companies.closedAt)));
}

const activeIn = (companyId: string): SQL | undefined =>
  and(eq(users.companyId, companyId), eq(users.status, 'active'));

export async function hasActiveStaff(tx: Transaction, companyId: string): Promise<boolean> {
  return (await tx.$count(users, activeIn(companyId))) > 0;
}

/** Call it after a change of staff, under the company's lock: it undoes a change that leaves no admin. */
export async function requireActiveAdmin(tx: Transaction, companyId: string): Promise<void> {
  const admins = await tx.$count(users, and(activeIn(companyId), inArray(users.role, ADMIN_ROLES)));
  if (admins === 0) throw new ApiError('last_admin');
}
