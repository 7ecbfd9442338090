import { randomInt, randomUUID } from 'node:crypto';
import { ApiError, LIMITS } from '@inyeon/contract';
import { serve } from './procedures';
import { createWorld, found } from './world';

export const entryRoutes = {
  health: serve.service.health.handler(() => ({ service: 'inyeon' as const })),

  sendCode: serve.auth.sendCode.handler(({ context: { world } }) => {
    world.code = String(randomInt(100_000, 1_000_000));
    return {
      phone: world.me.phone,
      expiresAt: new Date(Date.now() + LIMITS.codeSeconds * 1000).toISOString(),
    };
  }),

  verify: serve.auth.verify.handler(({ context: { world }, input }) => {
    if (input.code !== world.code)
      throw new ApiError('wrong_code', { attemptsLeft: LIMITS.codeAttempts - 1 });
    return { token: world.token };
  }),

  signOut: serve.auth.signOut.handler(({ context: { world } }) => {
    world.token = randomUUID();
    return {};
  }),

  lookUp: serve.membership.lookUp.handler(() => ({ isNew: true })),

  join: serve.membership.join.handler(
    ({ context: { world }, input: { bizNo, name, companyName = name } }) => {
      const { user, company } = createWorld().me;
      world.me = {
        ...world.me,
        user: { ...found(user), name, role: 'admin', teamId: null },
        company: { ...found(company), bizNo, name: companyName },
        team: null,
      };
      return world.me;
    },
  ),

  me: serve.me.get.handler(({ context }) => context.world.me),

  staff: serve.company.staff.handler(({ context }) => context.world),
};
