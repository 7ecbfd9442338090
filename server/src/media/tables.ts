import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { NOW, instant } from '../db/columns';

/** It has no foreign keys: a row must outlive its company until the file itself has been erased. */
export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey().defaultRandom(),
    companyId: uuid().notNull(),
    uploadedBy: uuid().notNull(),
    name: text().notNull(),
    sizeBytes: integer().notNull(),
    /** The MIME type of a raster image; null for any other file. */
    imageType: text(),
    /** Whether the stored image has no metadata and opens in any browser. */
    clean: boolean().notNull().default(false),
    /** Once a file has belonged to something, having uploaded it no longer opens it. */
    attached: boolean().notNull().default(false),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [index().on(table.createdAt)],
);

export type MediaRow = typeof media.$inferSelect;
