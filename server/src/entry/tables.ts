import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts, users } from '../company/tables';
import { CASCADE, SET_NULL, idAndCreatedAt, instant } from '../db/columns';

export const phoneCodes = pgTable('phone_codes', {
  phone: text().primaryKey(),
  salt: text().notNull(),
  hash: text().notNull(),
  attempts: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    ...idAndCreatedAt,
    tokenHash: text().notNull().unique(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, CASCADE),
    /** The seat in an affiliate that a headquarters admin has switched into. */
    seatId: uuid().references(() => users.id, SET_NULL),
  },
  (table) => [index().on(table.accountId), index().on(table.seatId)],
);
