import { z } from 'zod';
import { Id, Instant, LongText, RequiredText } from '../api/values';
import { SeenCard } from '../cards/models';
import { LIMITS } from '../limits';
import { MediaFile, MediaKey } from '../media/models';

export const BOARD_KINDS = ['report', 'minutes', 'coop', 'family', 'notice', 'anonymous'] as const;
export type BoardKind = (typeof BOARD_KINDS)[number];

export const Board = z.object({ id: Id, companyId: Id, kind: z.enum(BOARD_KINDS), unreadCount: z.int() });
export type Board = z.infer<typeof Board>;

/** On the anonymous board the author is null for every reader, and only `mine` tells one's own writing. */
const Authored = z.object({
  id: Id,
  authorId: Id.nullable(),
  authorName: z.string().nullable(),
  mine: z.boolean(),
  createdAt: Instant,
});

export const PostSummary = Authored.extend({
  boardId: Id,
  boardKind: z.enum(BOARD_KINDS),
  anonymous: z.boolean(),
  title: z.string(),
  excerpt: z.string(),
  unread: z.boolean(),
  commentCount: z.int(),
});
export type PostSummary = z.infer<typeof PostSummary>;

export const Post = PostSummary.extend({
  body: z.string(),
  attachmentKeys: z.array(MediaKey),
  attachments: z.array(MediaFile),
  cardIds: z.array(Id),
  cards: z.array(SeenCard),
  recipientIds: z.array(Id).describe('On the anonymous board, empty for all but the author'),
});
export type Post = z.infer<typeof Post>;

const distinctIds = z.array(Id).overwrite((ids) => [...new Set(ids)]);

export const NewPost = z.object({
  id: Id.optional(),
  boardId: Id,
  anonymous: z.boolean().optional().describe('Follows from the board; true is refused on any other'),
  title: RequiredText,
  body: LongText.default(''),
  attachmentKeys: distinctIds.max(LIMITS.attachmentsPerPost).default([]),
  cardIds: distinctIds.max(LIMITS.attachmentsPerPost).default([]),
  recipientIds: distinctIds.min(1),
});
export type NewPost = z.infer<typeof NewPost>;

export const Comment = Authored.extend({ postId: Id, body: z.string() });
export type Comment = z.infer<typeof Comment>;

export const NewComment = z.object({ id: Id.optional(), postId: Id, body: LongText.min(1) });
export type NewComment = z.infer<typeof NewComment>;
