import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { present, selectViewed } from '../cards/seenCards';
import { cards } from '../cards/tables';
import { openTo } from '../cards/visibility';
import { users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { readCursor, writeCursor } from '../db/paging';
import { digest } from '../cards/saving/duplicates';
import { asMember } from '../http/procedures';

const PAGE_SIZE = 1_000;
const Place = z.tuple([z.string(), z.int()]);

/** Moves between teams open and lock cards without changing them, so a cursor holds only while this stays the same. */
async function reachOf(db: Queries, member: UserRow): Promise<string> {
  const ownerLists = openTo(member).flatMap(({ owners }) =>
    owners ? sql`array(select ${users.id} from ${users} where ${owners} order by 1)` : [],
  );
  const { rows } = await db.execute(sql`select json_build_array(${sql.join(ownerLists, sql`, `)})`);
  return digest(member.id + JSON.stringify(rows));
}

const changes = asMember.callers.changes.handler(async ({ context: { db, member }, input: { cursor } }) => {
  const reach = await reachOf(db, member);
  const [lastReach, lastChange] = cursor ? readCursor(cursor, Place) : ['', 0];
  const restart = reach !== lastReach;
  const after = restart ? 0 : lastChange;

  const changedIds = db
    .select({ id: cards.id })
    .from(cards)
    .where(and(eq(cards.companyId, member.companyId), gt(cards.changeNo, after)))
    .orderBy(cards.changeNo)
    .limit(PAGE_SIZE);
  const rows = await selectViewed(db, member, sql`${cards.id} = any(array${changedIds})`, [
    sql`${cards.changeNo}`,
  ]);
  const items = rows.map((row) => {
    const card = present(member, row);
    return { id: row.id, card: card.locked || row.deletedAt ? null : card };
  });
  return { items, restart, nextCursor: writeCursor([reach, rows.at(-1)?.changeNo ?? after]) };
});

export const callerRouter = { callers: { changes } };
