import { ApiError } from '@inyeon/contract';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { isAnyOf } from '../db/queries';
import { users } from './tables';
import type { UserRow } from './tables';

/** The chosen people without the chooser, and without those who are no longer active: a choice made offline may be old. */
export async function activeColleagues(db: Queries, chooser: UserRow, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const people = await db
    .select({ id: users.id, status: users.status })
    .from(users)
    .where(and(eq(users.companyId, chooser.companyId), isAnyOf(users.id, ids)));
  if (people.length < new Set(ids).size)
    throw new ApiError('not_found', { message: 'One of these people is not in your company' });
  return people.filter(({ id, status }) => status === 'active' && id !== chooser.id).map(({ id }) => id);
}
