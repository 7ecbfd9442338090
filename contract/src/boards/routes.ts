import { z } from 'zod';
import { route } from '../api/route';
import { ById, Done, Id, InstantInQuery, PageQuery, pageOf } from '../api/values';
import { Board, Comment, NewComment, NewPost, Post, PostSummary } from './models';

const PostQuery = PageQuery.extend({
  boardId: Id.optional(),
  unread: z.boolean().optional(),
  since: InstantInQuery.optional().describe(
    'Only later posts, oldest first. Times follow commit order, so the last createdAt seen misses and repeats nothing',
  ),
});

export const boardRoutes = {
  boards: {
    list: route('member', 'GET', '/boards', 'The six boards, with my unread counts').output(pageOf(Board)),
  },
  posts: {
    list: route('member', 'GET', '/posts', 'Posts by me or to me, newest first')
      .input(PostQuery)
      .output(pageOf(PostSummary)),
    create: route('member', 'POST', '/posts', 'Publish a post to its recipients').input(NewPost).output(Post),
    get: route('member', 'GET', '/posts/{id}', 'A post with its files and cards').input(ById).output(Post),
    markRead: route('member', 'POST', '/posts/{id}/read', 'Mark a post as read').input(ById).output(Done),
    delete: route('member', 'DELETE', '/posts/{id}', 'Delete my post').input(ById).output(Done),
  },
  comments: {
    list: route('member', 'GET', '/posts/{postId}/comments', "A post's comments, oldest first")
      .input(PageQuery.extend({ postId: Id }))
      .output(pageOf(Comment)),
    create: route('member', 'POST', '/posts/{postId}/comments', 'Comment on a post')
      .input(NewComment)
      .output(Comment),
    delete: route('member', 'DELETE', '/comments/{id}', 'Delete my comment').input(ById).output(Done),
  },
};
