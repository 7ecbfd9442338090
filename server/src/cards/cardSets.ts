import { and, eq, or, sql } from 'drizzle-orm';
import type { Column, Placeholder, SQL } from 'drizzle-orm';
import { users } from '../company/tables';
import { cards } from './tables';

/**
 * Cards that one index can find. Visibility and the books are each a union of such sets, which reads both
 * as a condition (`isInAny`) and as the way to fetch a page without a scan (books/list.ts).
 */
export interface CardSet {
  /** A condition on `users`: only these people's cards. */
  owners?: SQL;
  where?: SQL;
}

const NOTHING = sql`false`;

export const membersOf = (teamId: string | Placeholder | null): SQL =>
  teamId ? eq(users.teamId, teamId) : NOTHING;

export const listHolds = (list: Column, entry: string | Placeholder): SQL =>
  sql`${list} @> array[${entry}]::${sql.raw(list.getSQLType())}`;

export function isInAny(sets: CardSet[]): SQL {
  const conditions = sets.map(({ owners, where }) =>
    and(where, owners && sql`${cards.ownerId} in (select ${users.id} from ${users} where ${owners})`),
  );
  return or(...conditions) ?? NOTHING;
}
