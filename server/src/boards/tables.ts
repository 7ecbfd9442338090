import { BOARD_KINDS } from '@inyeon/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies, users } from '../company/tables';
import { CASCADE, idAndCreatedAt, instant } from '../db/columns';

export const boardKind = pgEnum('board_kind', BOARD_KINDS);

export const boards = pgTable(
  'boards',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    kind: boardKind().notNull(),
  },
  (table) => [uniqueIndex().on(table.companyId, table.kind)],
);

export const posts = pgTable(
  'posts',
  {
    ...idAndCreatedAt,
    companyId: uuid().notNull(),
    boardId: uuid()
      .notNull()
      .references(() => boards.id, CASCADE),
    authorId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    anonymous: boolean().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    cardIds: uuid().array().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.companyId, table.createdAt),
    index().on(table.boardId),
    index().on(table.authorId),
  ],
);

/** Everyone who may read a post, its author included. It repeats the board and time so that one index serves a page. */
export const postReaders = pgTable(
  'post_readers',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    userId: uuid().notNull(),
    boardId: uuid().notNull(),
    createdAt: instant().notNull(),
    unread: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index().on(table.userId, table.createdAt, table.postId),
    index().on(table.userId, table.boardId, table.createdAt, table.postId),
    index('post_readers_unread')
      .on(table.userId, table.createdAt, table.postId, table.boardId)
      .where(sql`${table.unread}`),
  ],
);

export const postAttachments = pgTable(
  'post_attachments',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    position: integer().notNull(),
    key: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.position] }), index().on(table.key)],
);

export const comments = pgTable(
  'comments',
  {
    ...idAndCreatedAt,
    postId: uuid()
      .notNull()
      .references(() => posts.id, CASCADE),
    authorId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    body: text().notNull(),
  },
  (table) => [index().on(table.postId, table.createdAt, table.id), index().on(table.authorId)],
);
