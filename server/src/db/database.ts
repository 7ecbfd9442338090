import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { explainConnectionFault } from './connectionFault';
import { migrateDatabase } from './migrate';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queries = Database | Transaction;

/** Connects and brings the schema up to date. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 300_000,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
  });
  // A connection that breaks while nobody listens would end the process; the pool replaces it instead.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ error }, 'database connection lost')),
  );
  pool.on('error', () => undefined);

  try {
    await pool.query('select');
  } catch (error) {
    await pool.end();
    throw explainConnectionFault(error, url);
  }
  await migrateDatabase(pool);
  return drizzle({ client: pool, casing: 'snake_case' });
}
