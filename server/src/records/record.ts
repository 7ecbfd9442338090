import type { RecordAction, RecordDetails } from '@inyeon/contract';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { records } from './tables';

/** Adds to the record that admins read. Pass the change's own transaction, so that the two stand or fall together. */
export async function record(
  db: Queries,
  actor: Pick<UserRow, 'id' | 'companyId'>,
  action: RecordAction,
  details: RecordDetails = {},
): Promise<void> {
  await db.insert(records).values({ companyId: actor.companyId, actorId: actor.id, action, details });
}
