import type { Page, Post, PostSummary } from '@inyeon/contract';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { findCards } from '../cards/seenCards';
import { users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { pageByTime } from '../db/paging';
import { asTime, found, preparedOnce } from '../db/queries';
import { toMediaFile } from '../media/library';
import { media } from '../media/tables';
import { signedFor } from './authorship';
import { boards, comments, postAttachments, postReaders, posts } from './tables';

const EXCERPT_LENGTH = 120;

interface PostQuery {
  boardId?: string;
  unread?: boolean;
  since?: string;
  cursor?: string;
  limit: number;
}

/** Posts are only ever found through their readers, so nobody else meets one, admins included. */
async function selectSummaries(
  db: Queries,
  reader: UserRow,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<PostSummary[]> {
  const { id, boardId, anonymous, title, authorId, createdAt } = posts;
  const rows = await db
    .select({
      ...{ id, boardId, anonymous, title, authorId, createdAt },
      authorName: users.name,
      boardKind: boards.kind,
      unread: postReaders.unread,
      excerpt: sql<string>`left(${posts.body}, ${EXCERPT_LENGTH})`,
      commentCount: db.$count(comments, eq(comments.postId, id)),
    })
    .from(postReaders)
    .innerJoin(posts, eq(id, postReaders.postId))
    .innerJoin(boards, eq(boards.id, boardId))
    .innerJoin(users, eq(users.id, authorId))
    .where(and(eq(postReaders.userId, reader.id), where))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => signedFor(reader, row));
}

/** Every open app polls, and nearly every poll finds nothing; this says so without the full query. */
const anyPostSince = preparedOnce((db) =>
  db
    .select({ id: postReaders.postId })
    .from(postReaders)
    .where(
      and(
        eq(postReaders.userId, sql.placeholder('id')),
        gt(postReaders.createdAt, sql`to_timestamp(${sql.placeholder('seconds')})`),
      ),
    )
    .orderBy(postReaders.createdAt)
    .limit(1)
    .prepare(''),
);

export async function listPosts(
  db: Queries,
  reader: UserRow,
  { boardId, unread, since, ...page }: PostQuery,
): Promise<Page<PostSummary>> {
  if (
    since &&
    (await anyPostSince(db).execute({ id: reader.id, seconds: Date.parse(since) / 1000 })).length === 0
  )
    return { items: [], nextCursor: null };
  const paging = pageByTime(
    { createdAt: postReaders.createdAt, id: postReaders.postId },
    page,
    since ? 'oldest' : 'newest',
  );
  const wanted = and(
    paging.where,
    boardId ? eq(postReaders.boardId, boardId) : undefined,
    since ? gt(postReaders.createdAt, asTime(since)) : undefined,
    unread === undefined ? undefined : eq(postReaders.unread, unread),
  );
  return paging.page(await selectSummaries(db, reader, wanted, paging.orderBy, paging.limit));
}

export async function findSummary(db: Queries, reader: UserRow, id: string): Promise<PostSummary> {
  return found(await selectSummaries(db, reader, eq(postReaders.postId, id)));
}

export async function findPost(db: Queries, reader: UserRow, id: string): Promise<Post> {
  const summary = await findSummary(db, reader, id);
  const { body, cardIds, authorId } = found(await db.select().from(posts).where(eq(posts.id, id)));
  const hidesRecipients = summary.anonymous && !summary.mine;
  const [files, cards, recipients] = await Promise.all([
    db
      .select({ file: media })
      .from(postAttachments)
      .innerJoin(media, eq(media.key, postAttachments.key))
      .where(eq(postAttachments.postId, id))
      .orderBy(postAttachments.position),
    findCards(db, reader, cardIds),
    hidesRecipients
      ? []
      : db
          .select({ id: postReaders.userId })
          .from(postReaders)
          .where(and(eq(postReaders.postId, id), ne(postReaders.userId, authorId))),
  ]);
  return {
    ...summary,
    body,
    attachmentKeys: files.map(({ file }) => file.key),
    attachments: files.map(({ file }) => toMediaFile(file)),
    cardIds: cards.map((card) => card.id),
    cards,
    recipientIds: recipients.map((recipient) => recipient.id),
  };
}
