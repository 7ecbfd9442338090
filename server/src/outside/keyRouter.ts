import type { ApiKey } from '@inyeon/contract';
import { and, eq } from 'drizzle-orm';
import { administer, ownRow } from '../admin/scope';
import { pageByTime } from '../db/paging';
import { found } from '../db/queries';
import { hashSecret, newSecret } from '../entry/secrets';
import { asMember } from '../http/procedures';
import { record } from '../records/record';
import { apiKeys } from './tables';

// Lets people and secret scanners tell what a leaked key is for.
const KEY_PREFIX = 'inyeon_';

const nameOf = ({ label, ending }: ApiKey): string => `${label} …${ending}`.trim();

const list = asMember.apiKeys.list.handler(async ({ context: { db, member }, input }) => {
  const paging = pageByTime(apiKeys, input);
  return paging.page(
    await db
      .select()
      .from(apiKeys)
      .where(and(eq(apiKeys.companyId, member.companyId), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
});

const create = asMember.apiKeys.create.handler(({ context: { db, member }, input }) =>
  administer(db, member, async (tx) => {
    const key = KEY_PREFIX + newSecret();
    const values = {
      companyId: member.companyId,
      hash: hashSecret(key),
      label: input?.label ?? '',
      ending: key.slice(-4),
    };
    const row = found(await tx.insert(apiKeys).values(values).returning());
    await record(tx, member, 'api_key_created', { subject: nameOf(row) });
    return { ...row, key };
  }),
);

const revoke = asMember.apiKeys.revoke.handler(({ context: { db, member }, input }) =>
  administer(db, member, async (tx) => {
    const chosen = ownRow(apiKeys, member, input.id);
    const row = found(await tx.select().from(apiKeys).where(chosen));
    if (!row.revoked) await record(tx, member, 'api_key_revoked', { subject: nameOf(row) });
    return found(await tx.update(apiKeys).set({ revoked: true }).where(chosen).returning());
  }),
);

export const keyRouter = { apiKeys: { list, create, revoke } };
