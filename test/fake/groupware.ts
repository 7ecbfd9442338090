import type { Post } from '@inyeon/contract';
import { serve } from './procedures';

export const NOTICE: Post = {
  id: '00000000-0000-4000-8000-00000000f001',
  boardId: '00000000-0000-4000-8000-00000000f002',
  boardKind: 'notice',
  authorId: '00000000-0000-4000-8000-00000000f003',
  authorName: '오세린',
  anonymous: false,
  mine: false,
  unread: true,
  title: '방문 일정 안내',
  excerpt: '금요일까지',
  body: '금요일까지 알려 주세요.',
  commentCount: 0,
  attachmentKeys: [],
  attachments: [],
  cardIds: [],
  cards: [],
  recipientIds: [],
  createdAt: '2027-01-07T00:00:00.000Z',
};

export const groupwareRoutes = {
  posts: serve.posts.list.handler(() => ({ items: [NOTICE], nextCursor: null })),
  post: serve.posts.get.handler(() => NOTICE),
  comments: serve.comments.list.handler(() => ({ items: [], nextCursor: null })),
  callers: serve.callers.changes.handler(({ context: { world }, input: { cursor } }) => ({
    items: cursor ? [] : [...world.cards.values()].map((card) => ({ id: card.id, card })),
    nextCursor: 'end',
    restart: !cursor,
  })),
};
