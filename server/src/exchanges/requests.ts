import type { Exchange, Page } from '@inyeon/contract';
import { and, eq, getTableColumns, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { pageByTime } from '../db/paging';
import { found } from '../db/queries';
import { requireSearchable, toProfile } from './profiles';
import { exchangeReceipts, exchanges, myCards } from './tables';

async function selectExchanges(
  db: Queries,
  userId: string,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<Exchange[]> {
  const otherId = sql`case when ${eq(exchanges.fromUserId, userId)} then ${exchanges.toUserId} else ${exchanges.fromUserId} end`;
  const rows = await db
    .select({
      ...getTableColumns(exchanges),
      other: myCards,
      cardId: exchangeReceipts.cardId,
      unsettled: exchangeReceipts.unsettled,
    })
    .from(exchanges)
    .innerJoin(myCards, eq(myCards.userId, otherId))
    .leftJoin(
      exchangeReceipts,
      and(eq(exchangeReceipts.exchangeId, exchanges.id), eq(exchangeReceipts.userId, userId)),
    )
    .where(and(or(eq(exchanges.fromUserId, userId), eq(exchanges.toUserId, userId)), where))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ other, ...row }) => ({ ...row, other: toProfile(other.userId, other.contact) }));
}

export async function findExchange(db: Queries, userId: string, id: string): Promise<Exchange> {
  return found(await selectExchanges(db, userId, eq(exchanges.id, id)));
}

export async function listExchanges(
  db: Queries,
  userId: string,
  query: { box: 'received' | 'sent'; cursor?: string; limit: number },
): Promise<Page<Exchange>> {
  const paging = pageByTime(exchanges, query);
  const inBox = eq(query.box === 'sent' ? exchanges.fromUserId : exchanges.toUserId, userId);
  return paging.page(
    await selectExchanges(db, userId, and(inBox, paging.where), paging.orderBy, paging.limit),
  );
}

export async function countOpenExchanges(db: Queries, userId: string): Promise<number> {
  const [unanswered, unsettled] = await Promise.all([
    db.$count(exchanges, and(eq(exchanges.toUserId, userId), eq(exchanges.state, 'sent'))),
    db.$count(
      exchangeReceipts,
      and(eq(exchangeReceipts.userId, userId), isNotNull(exchangeReceipts.unsettled)),
    ),
  ]);
  return unanswered + unsettled;
}

export async function requestExchange(db: Queries, fromUserId: string, toUserId: string): Promise<Exchange> {
  await requireSearchable(db, fromUserId, toUserId);
  await db.insert(exchanges).values({ fromUserId, toUserId }).onConflictDoNothing();
  const pair = [fromUserId, toUserId];
  return found(
    await selectExchanges(
      db,
      fromUserId,
      and(
        eq(exchanges.state, 'sent'),
        inArray(exchanges.fromUserId, pair),
        inArray(exchanges.toUserId, pair),
      ),
    ),
  );
}

export async function settleExchange(db: Queries, userId: string, id: string): Promise<Exchange> {
  await db
    .update(exchangeReceipts)
    .set({ unsettled: null })
    .where(and(eq(exchangeReceipts.exchangeId, id), eq(exchangeReceipts.userId, userId)));
  return findExchange(db, userId, id);
}
