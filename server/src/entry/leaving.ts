import { ApiError } from '@inyeon/contract';
import { and, eq, or } from 'drizzle-orm';
import {
  affiliatesOf,
  closeCompany,
  hasActiveStaff,
  leaveCompany,
  requireActiveAdmin,
} from '../company/departure';
import { accounts, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Transaction } from '../db/database';
import { exclusively, found } from '../db/queries';
import type { Session } from './sessions';

export async function leaveUnlessActive(db: Database, { homeUser }: Session): Promise<void> {
  if (!homeUser) return;
  await exclusively(db, homeUser.companyId, async (tx) => {
    const { status } = found(await tx.select().from(users).where(eq(users.id, homeUser.id)));
    if (status === 'active')
      throw new ApiError('forbidden', { message: 'Active staff leave by deleting their account' });
    await leaveCompany(tx, homeUser.id);
  });
}

/** `group` is the user's company with its affiliates, which close only if it does. */
async function leaveGroup(tx: Transaction, user: UserRow, group: string[], mayClose: boolean): Promise<void> {
  const memberships = await tx
    .select()
    .from(users)
    .where(and(or(eq(users.id, user.id), eq(users.homeUserId, user.id)), eq(users.status, 'active')));
  await leaveCompany(tx, user.id);
  const closing = memberships.length > 0 && !(await hasActiveStaff(tx, user.companyId));
  for (const companyId of closing ? group : memberships.map((membership) => membership.companyId)) {
    if (await hasActiveStaff(tx, companyId)) await requireActiveAdmin(tx, companyId);
    else if (closing) await closeCompany(tx, companyId);
  }
  if (closing && !mayClose) throw new ApiError('last_user');
}

export async function deleteAccount(
  db: Database,
  { accountId, homeUser }: Session,
  mayClose: boolean,
): Promise<void> {
  const group = homeUser
    ? [homeUser.companyId, ...(await affiliatesOf(db, homeUser.companyId)).map(({ id }) => id)]
    : [];
  await exclusively(db, [accountId, ...group], async (tx) => {
    if (homeUser) await leaveGroup(tx, homeUser, group, mayClose);
    await tx.delete(accounts).where(eq(accounts.id, accountId));
  });
}
