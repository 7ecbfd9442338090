import { Id, USER_STATUSES, ShortText } from '@inyeon/contract';
import type { ManagedUser, Page, UserQuery, UserStatus } from '@inyeon/contract';
import { and, count, eq, getTableColumns, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { z } from 'zod';
import { cards, isLive } from '../cards/tables';
import { users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { readCursor, toPage } from '../db/paging';
import { byName, found } from '../db/queries';
import { ownRow } from './scope';

const Place = z.tuple([z.int32(), ShortText, Id]);

const ownedCards = sql`${cards} where ${cards.ownerId} = ${users.id} and ${isLive}`;

const MANAGED = {
  ...getTableColumns(users),
  cardCount: sql`(select count(*) from ${ownedCards})`.mapWith(Number),
  isSeat: isNotNull(users.homeUserId).mapWith(Boolean),
};

/** Someone who has left is of interest only while they have cards to hand over. */
const listedIn = (companyId: string): SQL | undefined =>
  and(
    eq(users.companyId, companyId),
    or(ne(users.status, 'left'), sql`(select true from ${ownedCards} limit 1)`),
  );

function matching(query: string): SQL | undefined {
  const text = query.normalize('NFKC').replace(/\s/g, '');
  // Numbers are stored as E.164, which has no leading zero.
  const digits = /^[\d+().\p{Pd}]+$/u.test(text) && text.replace(/\D/g, '');
  return or(
    sql`strpos(lower(replace(${users.name}, ' ', '')), lower(${text})) > 0`,
    digits
      ? sql`strpos(${users.phone} || ' ' || replace(${users.phone}, '+82', '0'), ${digits}) > 0`
      : undefined,
  );
}

export async function listUsers(
  db: Queries,
  companyId: string,
  query: UserQuery,
): Promise<Page<ManagedUser>> {
  const byPoints = query.order === 'points';
  const rank = byPoints ? sql<number>`-${users.points}` : sql<number>`0::integer`;
  const place = query.cursor ? readCursor(query.cursor, Place) : undefined;
  const rows = await db
    .select({ ...MANAGED, rank })
    .from(users)
    .where(
      and(
        listedIn(companyId),
        query.status && eq(users.status, query.status),
        byPoints ? inArray(users.status, ['active', 'suspended']) : undefined,
        query.q ? matching(query.q) : undefined,
        place &&
          sql`(${rank}, ${byName(users.name)}, ${users.id}) > (${place[0]}, ${byName(sql`${place[1]}`)}, ${place[2]})`,
      ),
    )
    .orderBy(rank, byName(users.name), users.id)
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (row) => [row.rank, row.name, row.id]);
}

export async function describeUser(db: Queries, admin: UserRow, id: string): Promise<ManagedUser> {
  return found(
    await db
      .select(MANAGED)
      .from(users)
      .where(ownRow(users, admin, id)),
  );
}

export async function countUsers(db: Queries, companyId: string): Promise<Record<UserStatus, number>> {
  const rows = await db
    .select({ status: users.status, total: count() })
    .from(users)
    .where(listedIn(companyId))
    .groupBy(users.status);
  const totals = USER_STATUSES.map((status) => [
    status,
    rows.find((row) => row.status === status)?.total ?? 0,
  ]);
  return Object.fromEntries(totals);
}
