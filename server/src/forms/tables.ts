import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../company/tables';
import { CASCADE, idAndCreatedAt } from '../db/columns';

/** A form's name, size and uploader are those of its file. */
export const formFiles = pgTable(
  'form_files',
  {
    ...idAndCreatedAt,
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    folder: text().notNull(),
    key: uuid().notNull().unique(),
  },
  (table) => [index().on(table.companyId, table.folder, table.createdAt, table.id)],
);
