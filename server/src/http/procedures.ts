import { accessOf, routes } from '@inyeon/contract';
import { implement } from '@orpc/server';
import type { Request, Response } from 'express';
import type { Services } from '../services';
import { admit, proven } from './admission';

export interface RequestContext extends Services {
  request: Request;
  response: Response;
}

/** Admits whom the contract names. The builders below only add the caller's type to the context. */
export const asAnyone = implement(routes)
  .$context<RequestContext>()
  .use(async ({ context, procedure, next }) =>
    next({ context: { caller: await admit(context.db, context.request, accessOf(procedure)) } }),
  );

export const asVerified = asAnyone.use(({ context: { caller }, next }) =>
  next({ context: { session: proven(caller.session) } }),
);

/** For routes of members and of admins alike. */
export const asMember = asVerified.use(({ context: { caller }, next }) =>
  next({ context: { member: proven(caller.member) } }),
);

export const asApiKey = asAnyone.use(({ context: { caller }, next }) =>
  next({ context: { apiKey: proven(caller.apiKey) } }),
);
