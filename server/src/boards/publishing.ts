import { ApiError } from '@inyeon/contract';
import type { NewPost } from '@inyeon/contract';
import { and, eq, sql } from 'drizzle-orm';
import { requireOwned } from '../cards/seenCards';
import { grantShares } from '../cards/sharing/shareLists';
import { activeColleagues } from '../company/colleagues';
import type { UserRow } from '../company/tables';
import { NOW } from '../db/columns';
import type { Transaction } from '../db/database';
import { exclusively, found } from '../db/queries';
import { attachUploads, findOwnUploads } from '../media/attaching';
import type { Services } from '../services';
import { anonymousCopies } from './anonymousImages';
import { boards, postAttachments, postReaders, posts } from './tables';

async function addReaders(tx: Transaction, postId: string, userIds: string[]): Promise<void> {
  await tx.insert(postReaders).select(sql`
    select ${posts.id}, reader, ${posts.boardId}, ${posts.createdAt}, reader <> ${posts.authorId}
    from ${posts}, unnest(${sql.param(userIds)}::uuid[]) as reader
    where ${eq(posts.id, postId)}`);
}

/** Gives the post's id. Sending the same id again changes nothing. */
export async function publishPost(services: Services, author: UserRow, post: NewPost): Promise<string> {
  const { db } = services;
  const { companyId } = author;
  if (post.id && (await db.$count(posts, eq(posts.id, post.id))) > 0) return post.id;

  const board = found(
    await db
      .select()
      .from(boards)
      .where(and(eq(boards.id, post.boardId), eq(boards.companyId, companyId))),
  );
  const anonymous = board.kind === 'anonymous';
  if (post.anonymous && !anonymous)
    throw new ApiError('invalid_input', {
      message: 'anonymous: only posts on the anonymous board hide their author',
    });
  if (anonymous && post.cardIds.length > 0) throw new ApiError('images_only');

  const copies =
    anonymous &&
    (await anonymousCopies(services, author, await findOwnUploads(db, author, post.attachmentKeys)));

  return exclusively(db, companyId, async (tx) => {
    // Under the lock each post is later than all before it, so polling by time follows commit order.
    const createdAt = sql`(select greatest(${NOW}, max(${posts.createdAt}) + interval '1 ms') from ${posts} where ${eq(posts.companyId, companyId)})`;
    const [created] = await tx
      .insert(posts)
      .values({ ...post, anonymous, companyId, authorId: author.id, createdAt })
      .onConflictDoNothing()
      .returning({ id: posts.id });
    if (!created) return post.id as string;

    const recipientIds = await activeColleagues(tx, author, post.recipientIds);
    await addReaders(tx, created.id, [author.id, ...recipientIds]);
    const files = copies || (await attachUploads(tx, author, post.attachmentKeys));
    if (files.length > 0)
      await tx
        .insert(postAttachments)
        .values(files.map(({ key }, position) => ({ postId: created.id, key, position })));
    await requireOwned(tx, author, post.cardIds);
    await grantShares(tx, author.id, post.cardIds, recipientIds);
    return created.id;
  });
}
