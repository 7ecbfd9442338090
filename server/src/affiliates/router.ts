import { ApiError } from '@inyeon/contract';
import type { UserStatus } from '@inyeon/contract';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { administer } from '../admin/scope';
import { createCompany } from '../company/createCompany';
import { companies, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import { byName, exclusively, found } from '../db/queries';
import { describeMe, findOpenCompany, verifyBusiness } from '../entry/membership';
import { sessions } from '../entry/tables';
import { proven } from '../http/admission';
import { asMember } from '../http/procedures';
import { record } from '../records/record';
import { takeSeat } from './seats';

/** Whichever company is in use, the group is that of the caller's own membership. */
const asHqAdmin = asMember.use(({ context: { session }, next }) =>
  next({ context: { hqAdmin: proven(session.homeUser ?? undefined) } }),
);

const inGroupOf = ({ companyId }: UserRow): SQL | undefined =>
  and(or(eq(companies.id, companyId), eq(companies.parentId, companyId)), isNull(companies.closedAt));

const list = asHqAdmin.group.list.handler(async ({ context: { db, hqAdmin } }) => {
  const { id, bizNo, name, parentId } = companies;
  const usersWho = (status: UserStatus): SQL<number> =>
    db.$count(users, and(eq(users.companyId, id), eq(users.status, status), isNull(users.homeUserId)));
  const items = await db
    .select({ id, bizNo, name, parentId, activeUsers: usersWho('active'), pendingUsers: usersWho('pending') })
    .from(companies)
    .where(inGroupOf(hqAdmin))
    .orderBy(isNotNull(parentId), byName(name));
  return { items, nextCursor: null };
});

const createAffiliate = asHqAdmin.group.createAffiliate.handler(async ({ context, input }) => {
  const { db, session, hqAdmin } = context;
  const bizNo = await verifyBusiness(context, session, input.bizNo);
  return exclusively(db, bizNo, async (tx) => {
    if (await findOpenCompany(tx, bizNo)) throw new ApiError('biz_no_taken');
    const affiliate = await createCompany(tx, { bizNo, name: input.name, parentId: hqAdmin.companyId });
    await takeSeat(tx, hqAdmin, affiliate.id);
    await record(tx, hqAdmin, 'affiliate_created', { subject: affiliate.name });
    return affiliate;
  });
});

const switchCompany = asHqAdmin.group.switch.handler(async ({ context, input }) => {
  const { db, session, hqAdmin } = context;
  const user = await administer(db, hqAdmin, async (tx) => {
    const { id } = found(
      await tx
        .select()
        .from(companies)
        .where(and(eq(companies.id, input.companyId), inGroupOf(hqAdmin))),
    );
    const seat = id === hqAdmin.companyId ? null : await takeSeat(tx, hqAdmin, id);
    await tx
      .update(sessions)
      .set({ seatId: seat?.id ?? null })
      .where(eq(sessions.id, session.id));
    return seat ?? hqAdmin;
  });
  return describeMe(context, session.phone, user);
});

export const affiliateRouter = { group: { list, createAffiliate, switch: switchCompany } };
