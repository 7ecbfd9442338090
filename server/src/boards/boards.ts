import { BOARD_KINDS } from '@inyeon/contract';
import type { Board } from '@inyeon/contract';
import { and, count, eq, getTableColumns, sql } from 'drizzle-orm';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { preparedOnce } from '../db/queries';
import { boards, postReaders } from './tables';

const boardsOfMember = preparedOnce((db) =>
  db
    .select({ ...getTableColumns(boards), unreadCount: count(postReaders.postId) })
    .from(boards)
    .leftJoin(
      postReaders,
      and(
        eq(postReaders.boardId, boards.id),
        eq(postReaders.userId, sql.placeholder('id')),
        postReaders.unread,
      ),
    )
    .where(eq(boards.companyId, sql.placeholder('companyId')))
    .groupBy(boards.id)
    .orderBy(boards.kind)
    .prepare(''),
);

/** A company's boards are made when someone first looks at them. */
export async function listBoards(db: Queries, member: UserRow): Promise<Board[]> {
  const { companyId } = member;
  const rows = await boardsOfMember(db).execute({ id: member.id, companyId });
  if (rows.length === BOARD_KINDS.length) return rows;

  await db
    .insert(boards)
    .values(BOARD_KINDS.map((kind) => ({ companyId, kind })))
    .onConflictDoNothing();
  return listBoards(db, member);
}
