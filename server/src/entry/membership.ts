import { ApiError } from '@inyeon/contract';
import type { JoinRequest, Me } from '@inyeon/contract';
import { and, eq, isNull, or } from 'drizzle-orm';
import { createCompany } from '../company/createCompany';
import { closeCompany, hasActiveStaff, leaveCompany, requireActiveAdmin } from '../company/departure';
import { accounts, companies, teams, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Queries, Transaction } from '../db/database';
import { exclusively, found } from '../db/queries';
import { HOUR } from '../http/throttle';
import type { Quota } from '../http/throttle';
import type { Services } from '../services';
import type { Session } from './sessions';
import { requireActiveBusiness, requireBizNo } from './taxRegistry';

const BIZ_NO_QUOTA: Quota = { name: 'business-number checks in an hour', allowed: 60, seconds: HOUR };

const HIDDEN_UNTIL_APPROVED = {
  parentId: null,
  logoUrl: null,
  bgUrl: null,
  introText: null,
  pointsPerNewCard: 0,
};

export async function describeMe({ db, mailer }: Services, phone: string, user: UserRow | null): Promise<Me> {
  const me = { phone, user, company: null, team: null, canSendEmail: mailer !== null };
  if (!user) return me;
  const { company, team } = found(
    await db
      .select({ company: companies, team: teams })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .leftJoin(teams, eq(teams.id, users.teamId))
      .where(eq(users.id, user.id)),
  );
  return user.status === 'active'
    ? { ...me, company, team }
    : { ...me, company: { ...company, ...HIDDEN_UNTIL_APPROVED } };
}

export async function findOpenCompany(
  db: Queries,
  bizNo: string,
): Promise<{ id: string; name: string } | undefined> {
  const [company] = await db
    .select()
    .from(companies)
    .where(and(eq(companies.bizNo, bizNo), isNull(companies.closedAt)));
  return company;
}

export async function isNewBusiness(
  { db, throttle }: Services,
  session: Session,
  typed: string,
): Promise<boolean> {
  const bizNo = requireBizNo(typed);
  await throttle.spend(BIZ_NO_QUOTA, session.accountId);
  return !(await findOpenCompany(db, bizNo));
}

/** Gives the ten digits of a number that passes its checksum and that the registry knows as active. */
export async function verifyBusiness(
  { taxRegistry, throttle }: Services,
  session: Session,
  typed: string,
): Promise<string> {
  const bizNo = requireBizNo(typed);
  await throttle.spend(BIZ_NO_QUOTA, session.accountId);
  await requireActiveBusiness(taxRegistry, bizNo);
  return bizNo;
}

export async function joinCompany(
  services: Services,
  session: Session,
  request: JoinRequest,
): Promise<UserRow> {
  if (session.homeUser) {
    const company = await findOpenCompany(services.db, requireBizNo(request.bizNo));
    if (company?.id !== session.homeUser.companyId) throw new ApiError('already_joined');
    return session.homeUser;
  }
  const bizNo = await verifyBusiness(services, session, request.bizNo);

  return exclusively(services.db, bizNo, async (tx) => {
    const existing = await findOpenCompany(tx, bizNo);
    const company =
      existing ?? (await createCompany(tx, { bizNo, name: request.companyName || request.name }));
    const [user] = await tx
      .insert(users)
      .values({
        authUid: session.accountId,
        companyId: company.id,
        name: request.name,
        phone: session.phone,
        ...(!existing && { role: 'admin', status: 'active' }),
      })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError('already_joined');
    return user;
  });
}

export async function leaveUnlessActive(db: Database, { homeUser }: Session): Promise<void> {
  if (!homeUser) return;
  await exclusively(db, homeUser.companyId, async (tx) => {
    const { status } = found(await tx.select().from(users).where(eq(users.id, homeUser.id)));
    if (status === 'active')
      throw new ApiError('forbidden', { message: 'Active staff leave by deleting their account' });
    await leaveCompany(tx, homeUser.id);
  });
}

async function leaveEveryCompany(tx: Transaction, userId: string, mayClose: boolean): Promise<void> {
  const memberships = await tx
    .select()
    .from(users)
    .where(and(or(eq(users.id, userId), eq(users.homeUserId, userId)), eq(users.status, 'active')));
  await leaveCompany(tx, userId);
  for (const { companyId } of memberships) {
    if (await hasActiveStaff(tx, companyId)) await requireActiveAdmin(tx, companyId);
    else if (mayClose) await closeCompany(tx, companyId);
    else throw new ApiError('last_user');
  }
}

export async function deleteAccount(
  db: Database,
  { accountId, homeUser }: Session,
  mayClose: boolean,
): Promise<void> {
  await exclusively(db, homeUser?.companyId ?? accountId, async (tx) => {
    if (homeUser) await leaveEveryCompany(tx, homeUser.id, mayClose);
    await tx.delete(accounts).where(eq(accounts.id, accountId));
  });
}
