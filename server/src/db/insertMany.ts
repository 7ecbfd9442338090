import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

const list = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

/** Rows that all have the same keys as a table called `given`, typed like those columns of `table`. */
export function asRecords<Table extends PgTable>(table: Table, rows: Partial<Table['$inferInsert']>[]): SQL {
  const columns = getTableColumns(table);
  const definitions = Object.keys(rows[0] ?? {}).map(
    (key) => sql`${sql.identifier(key)} ${sql.raw(columns[key]?.getSQLType() ?? '')}`,
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}) as given (${list(definitions)})`;
}

/** Sends the rows as one parameter: for hundreds of rows, a parameter for each value costs more than the insert. */
export async function insertMany<Table extends PgTable>(
  db: Queries,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]).map((key) => sql`${sql.identifier(toSnakeCase(key))}`);
  await db.execute(sql`insert into ${table} (${list(names)}) select * from ${asRecords(table, rows)}`);
}
