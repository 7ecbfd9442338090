import type { RecordAction, RecordDetails } from '@inyeon/contract';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies, users } from '../company/tables';
import { CASCADE, idAndCreatedAt } from '../db/columns';

export const records = pgTable(
  'records',
  {
    ...idAndCreatedAt,
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    actorId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    action: text().$type<RecordAction>().notNull(),
    details: jsonb().$type<RecordDetails>().notNull(),
  },
  (table) => [index().on(table.companyId, table.createdAt, table.id), index().on(table.actorId)],
);
