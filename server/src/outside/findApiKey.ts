import { and, eq, isNull } from 'drizzle-orm';
import { companies } from '../company/tables';
import type { Queries } from '../db/database';
import { hashSecret } from '../entry/secrets';
import { apiKeys } from './tables';

export interface ApiKeyHolder {
  id: string;
  companyId: string;
}

export async function findApiKey(db: Queries, key: string): Promise<ApiKeyHolder | undefined> {
  const [holder] = await db
    .select({ id: apiKeys.id, companyId: apiKeys.companyId })
    .from(apiKeys)
    .innerJoin(companies, eq(companies.id, apiKeys.companyId))
    .where(and(eq(apiKeys.hash, hashSecret(key)), eq(apiKeys.revoked, false), isNull(companies.closedAt)));
  return holder;
}
