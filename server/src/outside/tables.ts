import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../company/tables';
import { CASCADE, idAndCreatedAt } from '../db/columns';

export const apiKeys = pgTable(
  'api_keys',
  {
    ...idAndCreatedAt,
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    hash: text().notNull().unique(),
    label: text().notNull(),
    ending: text().notNull(),
    revoked: boolean().notNull().default(false),
  },
  (table) => [index().on(table.companyId)],
);
