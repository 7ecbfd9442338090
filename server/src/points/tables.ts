import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../company/tables';
import { CASCADE, idAndCreatedAt } from '../db/columns';

export const pointLedger = pgTable(
  'point_ledger',
  {
    ...idAndCreatedAt,
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    cardId: uuid().notNull(),
    amount: integer().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id), index().on(table.cardId)],
);
