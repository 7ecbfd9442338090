import { ApiError } from '@inyeon/contract';
import { and, eq } from 'drizzle-orm';
import { found } from '../db/queries';
import { asMember } from '../http/procedures';
import { listBoards } from './boards';
import { addComment, deleteComment, listComments } from './comments';
import { publishPost } from './publishing';
import { findPost, findSummary, listPosts } from './reading';
import { postReaders, posts } from './tables';

export const boardRouter = {
  boards: {
    list: asMember.boards.list.handler(async ({ context: { db, member } }) => ({
      items: await listBoards(db, member),
      nextCursor: null,
    })),
  },

  posts: {
    list: asMember.posts.list.handler(({ context: { db, member }, input }) => listPosts(db, member, input)),
    get: asMember.posts.get.handler(({ context: { db, member }, input }) => findPost(db, member, input.id)),
    create: asMember.posts.create.handler(async ({ context, input }) =>
      findPost(context.db, context.member, await publishPost(context, context.member, input)),
    ),
    markRead: asMember.posts.markRead.handler(async ({ context: { db, member }, input }) => {
      const mine = and(eq(postReaders.postId, input.id), eq(postReaders.userId, member.id));
      found(await db.update(postReaders).set({ unread: false }).where(mine).returning());
      return {};
    }),
    delete: asMember.posts.delete.handler(async ({ context: { db, member }, input }) => {
      if (!(await findSummary(db, member, input.id)).mine) throw new ApiError('forbidden');
      await db.delete(posts).where(eq(posts.id, input.id));
      return {};
    }),
  },

  comments: {
    list: asMember.comments.list.handler(({ context: { db, member }, input }) =>
      listComments(db, member, input),
    ),
    create: asMember.comments.create.handler(({ context: { db, member }, input }) =>
      addComment(db, member, input),
    ),
    delete: asMember.comments.delete.handler(async ({ context: { db, member }, input }) => {
      await deleteComment(db, member, input.id);
      return {};
    }),
  },
};
