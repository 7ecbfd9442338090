import { CARD_SOURCES, REQUEST_STATES, SHARE_SCOPES } from '@inyeon/contract';
import type { HistoryEntry } from '@inyeon/contract';
import { isNotNull, not, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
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

/** Code points put Hangul in dictionary order, which some database locales do not. */
export const placeByName = (table: { sortKey: SQLWrapper }): SQL => sql`${table.sortKey} collate "C"`;

/** The columns that a scan tests come first, since PostgreSQL unpacks a row from the left. */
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
    /** Queries test this. Until a table is analysed, the planner takes `deleted_at is null` for rare and misuses indexes. */
    deleted: boolean()
      .notNull()
      .generatedAlwaysAs(sql`deleted_at is not null`),
    fullText: text().notNull(),
    openText: text().notNull(),
    /** The share list lives in the row, so that visibility needs no join and a handover is one update. */
    sharedWith: uuid().array().notNull().default([]),
    /** Who added each person in `sharedWith`, in the same order. */
    addedBy: uuid().array().notNull().default([]),
    bookmarkedBy: uuid().array().notNull().default([]),
    sortKey: text().notNull(),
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
    deletedAt: instant(),
    mobileKey: uuid(),
    emailKey: uuid(),
    nameAndCompanyKey: uuid(),
    companyKey: uuid(),
    /** The `tagKey` of each tag, in the same order. */
    tagKeys: text().array().notNull().default([]),
    /** The time of the last edit to each field that has had one. */
    fieldTimes: jsonb().$type<Record<string, string>>().notNull().default({}),
  },
  (table) => [
    index().on(table.companyId, table.changeNo),
    index().on(table.companyId, table.createdAt, table.id).where(not(table.deleted)),
    index('cards_by_name').on(table.companyId, placeByName(table), table.id).where(not(table.deleted)),
    index('cards_by_owner')
      .on(table.ownerId, table.createdAt, table.id, table.shareScope, table.inOwnersBook)
      .where(not(table.deleted)),
    index('cards_by_owner_and_name')
      .on(table.ownerId, placeByName(table), table.id)
      .where(not(table.deleted)),
    index('cards_open_to_company')
      .on(table.companyId, table.createdAt, table.id)
      .where(sql`not ${table.deleted} and ${table.shareScope} = 'company'`),
    // Every search of a GIN index reads its whole pending list, so that is kept short.
    index('cards_by_list_entry')
      .using('gin', table.sharedWith, table.bookmarkedBy, table.tagKeys)
      .with({ gin_pending_list_limit: 256 }),
    index().on(table.companyKey),
    ...[table.mobileKey, table.emailKey, table.nameAndCompanyKey, table.imageKey, table.photoKey].map((key) =>
      index().on(key).where(isNotNull(key)),
    ),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null and not ${table.erased}`),
  ],
);

export const isLive = not(cards.deleted);

export type CardRow = typeof cards.$inferSelect;

const ofCard = {
  cardId: uuid()
    .notNull()
    .references(() => cards.id, CASCADE),
};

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

/** An edit leaves a row for what it changed, even if that is nothing, and another for the fields that it lost. */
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
