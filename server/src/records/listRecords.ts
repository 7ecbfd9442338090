import type { Page, RecordEntry } from '@inyeon/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../company/tables';
import type { Queries } from '../db/database';
import { pageByTime } from '../db/paging';
import { records } from './tables';

export async function listRecords(
  db: Queries,
  companyId: string,
  query: { cursor?: string; limit: number },
): Promise<Page<RecordEntry>> {
  const paging = pageByTime(records, query);
  return paging.page(
    await db
      .select({ ...getTableColumns(records), actorName: users.name })
      .from(records)
      .innerJoin(users, eq(users.id, records.actorId))
      .where(and(eq(records.companyId, companyId), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
}
