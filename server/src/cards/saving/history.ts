import type { HistoryEntry, Page } from '@inyeon/contract';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { users } from '../../company/tables';
import type { UserRow } from '../../company/tables';
import type { Queries } from '../../db/database';
import { pageByTime } from '../../db/paging';
import { requireOwned } from '../seenCards';
import { cardHistory } from '../tables';

export async function listHistory(
  db: Queries,
  owner: UserRow,
  query: { id: string; cursor?: string; limit: number },
): Promise<Page<HistoryEntry>> {
  await requireOwned(db, owner, [query.id]);
  const paging = pageByTime(cardHistory, query);
  return paging.page(
    await db
      .select({ ...getTableColumns(cardHistory), editorName: users.name })
      .from(cardHistory)
      .innerJoin(users, eq(users.id, cardHistory.editorId))
      .where(and(eq(cardHistory.cardId, query.id), ne(cardHistory.changes, []), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
}
