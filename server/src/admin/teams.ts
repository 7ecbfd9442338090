import { ApiError, searchKey } from '@inyeon/contract';
import type { Team, TeamInput } from '@inyeon/contract';
import { eq } from 'drizzle-orm';
import { teams } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Transaction } from '../db/database';
import { found } from '../db/queries';
import { record } from '../records/record';
import { setLead } from './leads';
import { administer, findTeam, findUser, requireActive, requireRankOver } from './scope';

const nameKey = (name: string): string => searchKey(name) || name;

async function requireFreeName(
  tx: Transaction,
  admin: UserRow,
  name: string,
  teamId?: string,
): Promise<void> {
  const existing = await tx.select().from(teams).where(eq(teams.companyId, admin.companyId));
  if (existing.some((team) => team.id !== teamId && nameKey(team.name) === nameKey(name))) {
    throw new ApiError('name_taken');
  }
}

async function nameLead(tx: Transaction, admin: UserRow, team: Team, userId?: string | null): Promise<Team> {
  if (userId === undefined || userId === team.leadUserId) return team;
  const lead = userId ? requireActive(requireRankOver(admin, await findUser(tx, admin, userId))) : null;
  await setLead(tx, team.id, userId);
  await record(tx, admin, 'lead_changed', { subject: team.name, target: lead?.name ?? null });
  return { ...team, leadUserId: userId };
}

export function createTeam(db: Database, admin: UserRow, { name, leadUserId }: TeamInput): Promise<Team> {
  return administer(db, admin, async (tx) => {
    await requireFreeName(tx, admin, name);
    const team = found(await tx.insert(teams).values({ companyId: admin.companyId, name }).returning());
    await record(tx, admin, 'team_created', { subject: name });
    return nameLead(tx, admin, team, leadUserId);
  });
}

export function changeTeam(
  db: Database,
  admin: UserRow,
  id: string,
  change: Partial<TeamInput>,
): Promise<Team> {
  return administer(db, admin, async (tx) => {
    const team = await findTeam(tx, admin, id);
    const name = change.name ?? team.name;
    await requireFreeName(tx, admin, name, id);
    await tx.update(teams).set({ name }).where(eq(teams.id, id));
    return nameLead(tx, admin, { ...team, name }, change.leadUserId);
  });
}

export function deleteTeam(db: Database, admin: UserRow, id: string): Promise<void> {
  return administer(db, admin, async (tx) => {
    const team = await findTeam(tx, admin, id);
    await setLead(tx, id, null);
    await tx.delete(teams).where(eq(teams.id, id));
    await record(tx, admin, 'team_deleted', { subject: team.name });
  });
}
