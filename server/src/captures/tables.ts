import { CAPTURE_FAILURES, CAPTURE_SOURCES } from '@inyeon/contract';
import type { Reading } from '@inyeon/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../company/tables';
import { CASCADE, idAndCreatedAt, instant } from '../db/columns';

export const captureState = pgEnum('capture_state', [
  'queued',
  'recognising',
  'review',
  'failed',
  'saved',
  'discarded',
]);

/** A finished capture keeps its bare row for good, so that an upload replayed late creates nothing. */
export const captures = pgTable(
  'captures',
  {
    ...idAndCreatedAt,
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    companyId: uuid().notNull(),
    batchId: uuid(),
    source: text({ enum: CAPTURE_SOURCES }).notNull(),
    photoKey: uuid().notNull(),
    imageKey: uuid().notNull(),
    state: captureState().notNull(),
    error: text({ enum: CAPTURE_FAILURES }),
    ocrJson: jsonb().$type<Reading>(),
    /** The duplicate keys of what was read, by which one person shot twice is known. */
    matchKeys: uuid().array(),
    cardId: uuid(),
    priority: integer().notNull(),
    attempts: integer().notNull(),
    /** While it waits or is being read: when to take its worker for dead. */
    leaseUntil: instant(),
    finishedAt: instant(),
  },
  (table) => [
    index()
      .on(table.userId, table.createdAt, table.id)
      .where(sql`${table.finishedAt} is null`),
    index().on(table.batchId),
    index().on(table.photoKey),
    index().on(table.imageKey),
    index().on(table.leaseUntil).where(isNotNull(table.leaseUntil)),
    index().on(table.finishedAt).where(isNotNull(table.ocrJson)),
  ],
);

export type CaptureRow = typeof captures.$inferSelect;

/** One row for each recognition asked for, behind the rolling hourly limit. */
export const recognitions = pgTable(
  'recognitions',
  {
    ...idAndCreatedAt,
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
