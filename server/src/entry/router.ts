import { clearSessionCookie, renewSessionCookie, setSessionCookie } from '../http/credentials';
import { asAnyone, asVerified } from '../http/procedures';
import { deleteAccount, leaveUnlessActive } from './leaving';
import { describeMe, isNewBusiness, joinCompany } from './membership';
import { redeemCode, sendCode } from './phoneCodes';
import { endSession, openSession } from './sessions';

const auth = {
  sendCode: asAnyone.auth.sendCode.handler(({ context, input }) =>
    sendCode(context, input.phone, context.request.ip ?? ''),
  ),
  verify: asAnyone.auth.verify.handler(async ({ context, input }) => {
    const { token } = await openSession(context.db, await redeemCode(context, input.phone, input.code));
    setSessionCookie(context.response, token);
    return { token };
  }),
  signOut: asVerified.auth.signOut.handler(async ({ context: { db, session, response } }) => {
    await endSession(db, session);
    clearSessionCookie(response);
    return {};
  }),
};

const membership = {
  lookUp: asVerified.membership.lookUp.handler(async ({ context, input }) => ({
    isNew: await isNewBusiness(context, context.session, input.bizNo),
  })),
  join: asVerified.membership.join.handler(async ({ context, input }) =>
    describeMe(context, context.session.phone, await joinCompany(context, context.session, input)),
  ),
  leave: asVerified.membership.leave.handler(async ({ context }) => {
    await leaveUnlessActive(context.db, context.session);
    return describeMe(context, context.session.phone, null);
  }),
};

const me = {
  get: asVerified.me.get.handler(({ context }) => {
    renewSessionCookie(context.response);
    return describeMe(context, context.session.phone, context.session.user);
  }),
  delete: asVerified.me.delete.handler(async ({ context: { db, session, response }, input }) => {
    await deleteAccount(db, session, input?.closeCompany ?? false);
    clearSessionCookie(response);
    return {};
  }),
};

export const entryRouter = { auth, membership, me };
