import type { RecordAction, RecordDetails } from '@inyeon/contract';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { records } from './tables';

type Actor = Pick<UserRow, 'id' | 'companyId'>;

export async function recordEach(
  db: Queries,
  actor: Actor,
  action: RecordAction,
  entries: RecordDetails[],
): Promise<void> {
  if (entries.length === 0) return;
  await db
    .insert(records)
    .values(entries.map((details) => ({ companyId: actor.companyId, actorId: actor.id, action, details })));
}

/** Adds to the record that admins read. Pass the change's own transaction, so that the two stand or fall together. */
export function record(
  db: Queries,
  actor: Actor,
  action: RecordAction,
  details: RecordDetails = {},
): Promise<void> {
  return recordEach(db, actor, action, [details]);
}
