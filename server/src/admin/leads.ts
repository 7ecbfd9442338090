import { and, eq } from 'drizzle-orm';
import { teams, users } from '../company/tables';
import type { Transaction } from '../db/database';
import { found } from '../db/queries';

/** Ends a user's lead of their team, if they had it. An admin who led keeps their role. */
export async function stepDown(tx: Transaction, userId: string): Promise<void> {
  await tx.update(teams).set({ leadUserId: null }).where(eq(teams.leadUserId, userId));
  await tx
    .update(users)
    .set({ role: 'member' })
    .where(and(eq(users.id, userId), eq(users.role, 'lead')));
}

/** A team has one lead, who is in it and leads no other. */
export async function setLead(tx: Transaction, teamId: string, userId: string | null): Promise<void> {
  const { leadUserId } = found(await tx.select().from(teams).where(eq(teams.id, teamId)));
  if (leadUserId) await stepDown(tx, leadUserId);
  if (!userId) return;
  await stepDown(tx, userId);
  await tx.update(teams).set({ leadUserId: userId }).where(eq(teams.id, teamId));
  await tx.update(users).set({ teamId }).where(eq(users.id, userId));
  await tx
    .update(users)
    .set({ role: 'lead' })
    .where(and(eq(users.id, userId), eq(users.role, 'member')));
}
