import { ApiError } from '@inyeon/contract';
import { handOverCards } from '../cards/sharing/handover';
import type { UserRow } from '../company/tables';
import type { Database } from '../db/database';
import { record } from '../records/record';
import { administer, findUser, requireActive, requireRankOver } from './scope';

export function handOver(
  db: Database,
  admin: UserRow,
  fromId: string,
  toId: string,
): Promise<{ count: number }> {
  return administer(db, admin, async (tx) => {
    const from = requireRankOver(admin, await findUser(tx, admin, fromId));
    const to = requireActive(await findUser(tx, admin, toId));
    if (from.id === to.id) throw new ApiError('invalid_input', { message: 'toUserId: choose someone else' });
    const count = await handOverCards(tx, from, to);
    if (count > 0)
      await record(tx, admin, 'cards_handed_over', { subject: from.name, target: to.name, count });
    return { count };
  });
}
