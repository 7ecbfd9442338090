import type { OwnService } from '@inyeon/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../company/tables';
import { CASCADE, idAndCreatedAt } from '../db/columns';

export const addOns = pgTable(
  'add_ons',
  {
    ...idAndCreatedAt,
    companyId: uuid()
      .notNull()
      .references(() => companies.id, CASCADE),
    service: text().$type<OwnService>(),
    label: text().notNull().default(''),
    iconUrl: text(),
    deepLink: text(),
    iosStoreUrl: text(),
    androidStoreUrl: text(),
    webUrl: text(),
    order: integer().notNull(),
  },
  (table) => [index().on(table.companyId)],
);
