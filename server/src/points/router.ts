import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { cards } from '../cards/tables';
import { pageByTime } from '../db/paging';
import { asMember } from '../http/procedures';
import { pointLedger } from './tables';

const ledger = asMember.points.ledger.handler(async ({ context: { db, member }, input }) => {
  const paging = pageByTime(pointLedger, input);
  const entries = await db
    .select({
      ...getTableColumns(pointLedger),
      cardName: sql<string>`coalesce(nullif(${cards.name}, ''), ${cards.companyName})`,
    })
    .from(pointLedger)
    .innerJoin(cards, eq(cards.id, pointLedger.cardId))
    .where(and(eq(pointLedger.userId, member.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return { ...paging.page(entries), balance: member.points };
});

export const pointRouter = { points: { ledger } };
