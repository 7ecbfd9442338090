import { randomUUID } from 'node:crypto';
import { ApiError } from '@inyeon/contract';
import type { Comment, NewComment, Page } from '@inyeon/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Queries } from '../db/database';
import { pageByTime } from '../db/paging';
import { found } from '../db/queries';
import { signedFor } from './authorship';
import { findSummary } from './reading';
import { comments, postReaders, posts } from './tables';

async function selectComments(
  db: Queries,
  reader: UserRow,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<Comment[]> {
  const rows = await db
    .select({ ...getTableColumns(comments), authorName: users.name, anonymous: posts.anonymous })
    .from(comments)
    .innerJoin(postReaders, and(eq(postReaders.postId, comments.postId), eq(postReaders.userId, reader.id)))
    .innerJoin(posts, eq(posts.id, comments.postId))
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => signedFor(reader, row));
}

export async function listComments(
  db: Queries,
  reader: UserRow,
  query: { postId: string; cursor?: string; limit: number },
): Promise<Page<Comment>> {
  await findSummary(db, reader, query.postId);
  const paging = pageByTime(comments, query, 'oldest');
  return paging.page(
    await selectComments(
      db,
      reader,
      and(eq(comments.postId, query.postId), paging.where),
      paging.orderBy,
      paging.limit,
    ),
  );
}

export async function addComment(
  db: Database,
  author: UserRow,
  { id = randomUUID(), postId, body }: NewComment,
): Promise<Comment> {
  await findSummary(db, author, postId);
  return db.transaction(async (tx) => {
    // The author may be deleting the post at this moment.
    found(await tx.select({ id: posts.id }).from(posts).where(eq(posts.id, postId)).for('key share'));
    await tx.insert(comments).values({ id, postId, body, authorId: author.id }).onConflictDoNothing();
    return found(
      await selectComments(tx, author, and(eq(comments.id, id), eq(comments.authorId, author.id))),
    );
  });
}

export async function deleteComment(db: Queries, reader: UserRow, id: string): Promise<void> {
  if (!found(await selectComments(db, reader, eq(comments.id, id))).mine) throw new ApiError('forbidden');
  await db.delete(comments).where(eq(comments.id, id));
}
