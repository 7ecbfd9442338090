import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A time kept to the millisecond and read as ISO text, so that it survives a trip through the API exactly. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const NOW = sql`clock_timestamp()`;

export const idAndCreatedAt = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instant().notNull().default(NOW),
};

export const CASCADE = { onDelete: 'cascade' } as const;
export const SET_NULL = { onDelete: 'set null' } as const;
