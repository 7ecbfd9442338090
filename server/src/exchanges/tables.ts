import { EXCHANGE_STATES } from '@inyeon/contract';
import type { Contact } from '@inyeon/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts, users } from '../company/tables';
import { CASCADE, idAndCreatedAt } from '../db/columns';

export const exchangeState = pgEnum('exchange_state', EXCHANGE_STATES);

/** Deleting the account erases the card, and its exchanges with it. */
export const myCards = pgTable(
  'my_cards',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, CASCADE),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    contact: jsonb().$type<Contact>().notNull(),
    publicSearchable: boolean().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const exchanges = pgTable(
  'exchanges',
  {
    ...idAndCreatedAt,
    fromUserId: uuid()
      .notNull()
      .references(() => myCards.userId, CASCADE),
    toUserId: uuid()
      .notNull()
      .references(() => myCards.userId, CASCADE),
    state: exchangeState().notNull().default('sent'),
  },
  (table) => [
    index().on(table.fromUserId, table.createdAt, table.id),
    index().on(table.toUserId, table.createdAt, table.id),
    uniqueIndex('exchanges_one_open_per_pair')
      .on(
        sql`least(${table.fromUserId}, ${table.toUserId})`,
        sql`greatest(${table.fromUserId}, ${table.toUserId})`,
      )
      .where(sql`${table.state} = 'sent'`),
  ],
);

/** What one side of an accepted exchange got: a new card, or details that match a card and wait for a choice. */
export const exchangeReceipts = pgTable(
  'exchange_receipts',
  {
    exchangeId: uuid()
      .notNull()
      .references(() => exchanges.id, CASCADE),
    userId: uuid().notNull(),
    cardId: uuid(),
    unsettled: jsonb().$type<Contact>(),
  },
  (table) => [primaryKey({ columns: [table.exchangeId, table.userId] }), index().on(table.userId)],
);
