import { CARD_SOURCES, REQUEST_STATES, SHARE_SCOPES } from '@inyeon/contract';
import type { HistoryEntry } from '@inyeon/contract';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies, users } from '../company/tables';
import { CASCADE, idAndCreatedAt, instant } from '../db/columns';

export const shareScope = pgEnum('share_scope', SHARE_SCOPES);
export const cardSource = pgEnum('card_source', CARD_SOURCES);
export const requestState = pgEnum('request_state', REQUEST_STATES);

export const cardChanges = pgSequence('card_changes');

/** Set by every write to a card. It is drawn under the company's lock, so it follows commit order. */
export const CHANGED = { changeNo: sql`nextval('card_changes')` };

export const cards = pgTable(
  'cards',
  {
    ...idAndCreatedAt,
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    ownerId: uuid().notNull(),
    shareScope: shareScope().notNull(),
    source: cardSource().notNull(),
    changeNo: bigint({ mode: 'number' }).notNull().default(CHANGED.changeNo),
    /** When the person saved it, which offline is before `createdAt`. */
    writtenAt: instant().notNull(),
    updatedAt: instant().notNull(),
    inOwnersBook: boolean().notNull(),
    /** An erased card keeps a blank row, so that an outside system still learns of its deletion. */
    erased: boolean().notNull().default(false),
    fullText: text().notNull(),
    openText: text().notNull(),
    deletedAt: instant(),
    name: text().notNull(),
    companyName: text().notNull(),
    dept: text(),
    title: text(),
    mobile: text(),
    email: text(),
    phone: text(),
    fax: text(),
    address: text(),
    web: text(),
    memo: text(),
    tags: text().array().notNull(),
    imageKey: uuid(),
    photoKey: uuid(),
    dupOfId: uuid(),
    mobileKey: uuid(),
    emailKey: uuid(),
    nameAndCompanyKey: uuid(),
    /** The time of the last edit to each field that has had one. */
    fieldTimes: jsonb().$type<Record<string, string>>().notNull().default({}),
  },
  (table) => [
    index().on(table.companyId, table.changeNo),
    index().on(table.companyId, table.createdAt, table.id).where(isNull(table.deletedAt)),
    index('cards_by_owner')
      .on(table.ownerId, table.createdAt, table.id, table.inOwnersBook)
      .where(isNull(table.deletedAt)),
    index('cards_by_name')
      .on(table.companyId, sql`left(${table.openText}, 100) collate "C"`, table.id)
      .where(isNull(table.deletedAt)),
    ...[table.mobileKey, table.emailKey, table.nameAndCompanyKey, table.imageKey, table.photoKey].map((key) =>
      index().on(key).where(isNotNull(key)),
    ),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null and not ${table.erased}`),
  ],
);

export type CardRow = typeof cards.$inferSelect;

const ofCard = {
  cardId: uuid()
    .notNull()
    .references(() => cards.id, CASCADE),
};
const ofUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, CASCADE),
};

export const cardShares = pgTable(
  'card_shares',
  { ...ofCard, ...ofUser, addedBy: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.cardId, table.userId] }), index().on(table.userId)],
);

export const bookmarks = pgTable('bookmarks', { ...ofCard, ...ofUser }, (table) => [
  primaryKey({ columns: [table.cardId, table.userId] }),
  index().on(table.userId),
]);

export const shareRequests = pgTable(
  'share_requests',
  {
    ...idAndCreatedAt,
    ...ofCard,
    companyId: uuid().notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    state: requestState().notNull(),
  },
  (table) => [
    index().on(table.cardId, table.requesterId),
    index().on(table.requesterId, table.createdAt),
    index().on(table.companyId, table.state),
  ],
);

export const cardHistory = pgTable(
  'card_history',
  {
    ...idAndCreatedAt,
    ...ofCard,
    editorId: uuid().notNull(),
    /** A digest of the request, by which a replay is known. */
    editKey: uuid().notNull(),
    editedAt: instant().notNull(),
    lost: boolean().notNull(),
    changes: jsonb().$type<HistoryEntry['changes']>().notNull(),
  },
  (table) => [uniqueIndex().on(table.cardId, table.editKey, table.lost)],
);
