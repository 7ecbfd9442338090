import { ROLES, USER_STATUSES } from '@inyeon/contract';
import { isNull } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { CASCADE, SET_NULL, idAndCreatedAt, instant } from '../db/columns';

export const role = pgEnum('role', ROLES);
export const userStatus = pgEnum('user_status', USER_STATUSES);

/** A verified phone number. It belongs to one company at a time, through `users.authUid`. */
export const accounts = pgTable('accounts', { ...idAndCreatedAt, phone: text().notNull().unique() });

export const companies = pgTable(
  'companies',
  {
    ...idAndCreatedAt,
    bizNo: text().notNull(),
    name: text().notNull(),
    parentId: uuid().references((): AnyPgColumn => companies.id, SET_NULL),
    logoUrl: text(),
    bgUrl: text(),
    introText: text(),
    pointsPerNewCard: integer().notNull().default(0),
    closedAt: instant(),
  },
  (table) => [uniqueIndex().on(table.bizNo).where(isNull(table.closedAt)), index().on(table.parentId)],
);

export const teams = pgTable(
  'teams',
  {
    ...idAndCreatedAt,
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    name: text().notNull(),
    leadUserId: uuid().references((): AnyPgColumn => users.id, SET_NULL),
  },
  (table) => [index().on(table.companyId), index().on(table.leadUserId)],
);

export const users = pgTable(
  'users',
  {
    ...idAndCreatedAt,
    authUid: uuid().references(() => accounts.id, SET_NULL),
    /** Set on the seat that a headquarters admin holds in an affiliate; a seat has no account of its own. */
    homeUserId: uuid().references((): AnyPgColumn => users.id, SET_NULL),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    teamId: uuid().references(() => teams.id, SET_NULL),
    name: text().notNull(),
    phone: text(),
    role: role().notNull().default('member'),
    status: userStatus().notNull().default('pending'),
    points: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex().on(table.authUid),
    uniqueIndex().on(table.homeUserId, table.companyId),
    index().on(table.companyId),
    index().on(table.teamId),
  ],
);

export type UserRow = typeof users.$inferSelect;
