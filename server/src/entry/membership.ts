import { ApiError } from '@inyeon/contract';
import type { JoinRequest, Me } from '@inyeon/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { createCompany } from '../company/createCompany';
import { companies, teams, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { exclusively, found, preparedOnce } from '../db/queries';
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

const placeOfUser = preparedOnce((db) =>
  db
    .select({ company: companies, team: teams })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .leftJoin(teams, eq(teams.id, users.teamId))
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('place_of_user'),
);

export async function describeMe({ db, mailer }: Services, phone: string, user: UserRow | null): Promise<Me> {
  const me = { phone, user, company: null, team: null, canSendEmail: mailer !== null };
  if (!user) return me;
  const { company, team } = found(await placeOfUser(db).execute({ id: user.id }));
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

/** A repeated request gives the first result. */
async function requireMemberOf(db: Queries, user: UserRow, bizNo: string): Promise<UserRow> {
  if ((await findOpenCompany(db, bizNo))?.id !== user.companyId) throw new ApiError('already_joined');
  return user;
}

export async function joinCompany(
  services: Services,
  session: Session,
  request: JoinRequest,
): Promise<UserRow> {
  const { db } = services;
  if (session.homeUser) return requireMemberOf(db, session.homeUser, requireBizNo(request.bizNo));
  const bizNo = await verifyBusiness(services, session, request.bizNo);

  // The company's own lock keeps an applicant out of one that is being closed.
  const known = await findOpenCompany(db, bizNo);
  return exclusively(db, [bizNo, session.accountId, ...(known ? [known.id] : [])], async (tx) => {
    const [joined] = await tx.select().from(users).where(eq(users.authUid, session.accountId));
    if (joined) return requireMemberOf(tx, joined, bizNo);

    const existing = await findOpenCompany(tx, bizNo);
    const company =
      existing ?? (await createCompany(tx, { bizNo, name: request.companyName || request.name }));
    return found(
      await tx
        .insert(users)
        .values({
          authUid: session.accountId,
          companyId: company.id,
          name: request.name,
          phone: session.phone,
          ...(!existing && { role: 'admin', status: 'active' }),
        })
        .returning(),
    );
  });
}
