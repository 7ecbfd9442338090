import { ApiError } from '@inyeon/contract';
import type { RecordAction, Role, UserChange, UserStatus } from '@inyeon/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { vacateSeats } from '../affiliates/seats';
import { requireActiveAdmin } from '../company/departure';
import { companies, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Transaction } from '../db/database';
import { isAnyOf } from '../db/queries';
import { record, recordEach } from '../records/record';
import { setLead, stepDown } from './leads';
import { administer, findTeam, findUser, requireActive, requireRankOver } from './scope';

/** The changes of status that an admin can make, each with its name in the record. */
const STATUS_CHANGES: Record<UserStatus, Partial<Record<UserStatus, RecordAction>>> = {
  pending: { active: 'user_approved', refused: 'user_refused' },
  refused: { active: 'user_approved' },
  active: { suspended: 'user_suspended' },
  suspended: { active: 'user_reinstated' },
  left: {},
};

async function setStatus(tx: Transaction, admin: UserRow, user: UserRow, status: UserStatus): Promise<void> {
  const action = STATUS_CHANGES[user.status][status];
  if (!action)
    throw new ApiError('wrong_status', { message: `A user who is ${user.status} cannot become ${status}` });
  if (status !== 'active') await stepDown(tx, user.id);
  await tx.update(users).set({ status }).where(eq(users.id, user.id));
  await record(tx, admin, action, { subject: user.name });
}

async function setTeam(tx: Transaction, admin: UserRow, user: UserRow, teamId: string | null): Promise<void> {
  const team = teamId ? await findTeam(tx, admin, teamId) : null;
  await stepDown(tx, user.id);
  await tx.update(users).set({ teamId }).where(eq(users.id, user.id));
  await record(tx, admin, 'team_changed', { subject: user.name, target: team?.name ?? null });
}

/** Any admin of a top-level company may name its first headquarters admin; after that, only they name more. */
async function requireMayNameHqAdmin(tx: Transaction, admin: UserRow): Promise<void> {
  const isTopLevel = await tx.$count(
    companies,
    and(eq(companies.id, admin.companyId), isNull(companies.parentId)),
  );
  const hqAdmins = await tx.$count(
    users,
    and(eq(users.companyId, admin.companyId), eq(users.role, 'hqAdmin'), eq(users.status, 'active')),
  );
  if (!isTopLevel || (hqAdmins > 0 && admin.role !== 'hqAdmin')) throw new ApiError('headquarters_only');
}

async function setRole(tx: Transaction, admin: UserRow, user: UserRow, role: Role): Promise<void> {
  if (role === user.role) return;
  if (role !== 'member') requireActive(user);
  if (role === 'hqAdmin') await requireMayNameHqAdmin(tx, admin);
  await tx.update(users).set({ role }).where(eq(users.id, user.id));
  if (role === 'member') await stepDown(tx, user.id);
  if (role === 'lead') {
    if (!user.teamId) throw new ApiError('lead_needs_team');
    await setLead(tx, user.teamId, user.id);
  }
  await record(tx, admin, 'role_changed', { subject: user.name, role });
}

function requireChangeable(user: UserRow, { status, role }: UserChange): UserRow {
  if (user.status === 'left')
    throw new ApiError('wrong_status', { message: 'This user has left the company' });
  // A seat's rights follow those of its holder in the headquarters.
  if (user.homeUserId && (status ?? role)) throw new ApiError('headquarters_only');
  return user;
}

export function changeUser(db: Database, admin: UserRow, id: string, change: UserChange): Promise<UserRow> {
  const { status, teamId, role } = change;
  return administer(db, admin, async (tx) => {
    const before = requireChangeable(requireRankOver(admin, await findUser(tx, admin, id)), change);
    if (status && status !== before.status) await setStatus(tx, admin, before, status);
    if (teamId !== undefined && teamId !== before.teamId) await setTeam(tx, admin, before, teamId);
    if (role) await setRole(tx, admin, await findUser(tx, admin, id), role);
    await requireActiveAdmin(tx, admin.companyId);

    const after = await findUser(tx, admin, id);
    if (after.role !== 'hqAdmin' || after.status !== 'active') await vacateSeats(tx, id);
    return after;
  });
}

/** Gives the ids of those approved, leaving out any whom another admin has answered meanwhile. */
export function approveUsers(
  db: Database,
  admin: UserRow,
  ids: string[],
  teamId?: string | null,
): Promise<string[]> {
  return administer(db, admin, async (tx) => {
    const team = teamId ? await findTeam(tx, admin, teamId) : null;
    const chosen = and(isAnyOf(users.id, ids), eq(users.companyId, admin.companyId));
    if ((await tx.$count(users, chosen)) < new Set(ids).size) throw new ApiError('not_found');
    const approved = await tx
      .update(users)
      .set({ status: 'active', teamId })
      .where(and(chosen, eq(users.status, 'pending')))
      .returning();
    const entries = approved.map(({ name }) => ({ subject: name, target: team?.name }));
    await recordEach(tx, admin, 'user_approved', entries);
    return approved.map(({ id }) => id);
  });
}
