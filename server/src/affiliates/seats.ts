import { eq } from 'drizzle-orm';
import { leaveCompany } from '../company/departure';
import { users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Transaction } from '../db/database';
import { found } from '../db/queries';

/** The user that a headquarters admin is in an affiliate. It shows their name, and nothing else from home. */
export async function takeSeat(tx: Transaction, hqAdmin: UserRow, affiliateId: string): Promise<UserRow> {
  const held = { name: hqAdmin.name, role: 'hqAdmin', status: 'active' } as const;
  return found(
    await tx
      .insert(users)
      .values({ ...held, homeUserId: hqAdmin.id, companyId: affiliateId })
      .onConflictDoUpdate({ target: [users.homeUserId, users.companyId], set: held })
      .returning(),
  );
}

/** A vacated seat keeps its cards, for the affiliate to hand over. */
export async function vacateSeats(tx: Transaction, homeUserId: string): Promise<void> {
  const seats = await tx.select({ id: users.id }).from(users).where(eq(users.homeUserId, homeUserId));
  for (const { id } of seats) await leaveCompany(tx, id);
}
