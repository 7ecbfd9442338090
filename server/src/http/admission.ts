import { ADMIN_ROLES, ApiError, ROLES, USER_HEADER } from '@inyeon/contract';
import type { Access, Role } from '@inyeon/contract';
import type { Request } from 'express';
import type { UserRow } from '../company/tables';
import type { Database } from '../db/database';
import { findSession } from '../entry/sessions';
import type { Session } from '../entry/sessions';
import { findApiKey } from '../outside/findApiKey';
import type { ApiKeyHolder } from '../outside/findApiKey';
import { bearerOf, cookieOf } from './credentials';

export interface Caller {
  session?: Session;
  member?: UserRow;
  apiKey?: ApiKeyHolder;
}

const ROLES_WITH_ACCESS: Record<'member' | 'admin' | 'hqAdmin', readonly Role[]> = {
  member: ROLES,
  admin: ADMIN_ROLES,
  hqAdmin: ['hqAdmin'],
};

export function proven<Identity>(identity: Identity | undefined): Identity {
  if (!identity) throw new ApiError('unauthenticated');
  return identity;
}

/** Identifies the caller, and refuses one whom the route's declared access does not cover. */
export async function admit(db: Database, request: Request, access: Access): Promise<Caller> {
  // SameSite stops neither a form that signs a browser in as someone else, nor a page on a sibling subdomain.
  if (request.method === 'POST' && ['cross-site', 'same-site'].includes(request.get('sec-fetch-site') ?? ''))
    throw new ApiError('forbidden', { message: "Another site's page may not call this API" });
  if (access === 'anyone') return {};
  if (access === 'apiKey') {
    const apiKey = await findApiKey(db, bearerOf(request) ?? '');
    if (!apiKey)
      throw new ApiError('unauthenticated', { message: 'Send a valid API key as the bearer token' });
    return { apiKey };
  }

  const session = proven(await findSession(db, proven(bearerOf(request) ?? cookieOf(request))));
  if (access === 'verified') return { session };
  if (session.user?.status === 'suspended') throw new ApiError('suspended');
  if (access === 'unsuspended') return { session };
  return { session, member: requireRole(session, ROLES_WITH_ACCESS[access], request.get(USER_HEADER)) };
}

function requireRole({ user }: Session, roles: readonly Role[], expectedId: string | undefined): UserRow {
  if (user?.status !== 'active') throw new ApiError('not_approved');
  if (expectedId && expectedId !== user.id) throw new ApiError('user_changed');
  if (!roles.includes(user.role)) throw new ApiError('forbidden');
  return user;
}
