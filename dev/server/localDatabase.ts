import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { UNKNOWN_DATABASE, explainConnectionFault } from '@inyeon/server/db/connectionFault';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** The local server's socket as the current user, as psql finds it. */
function localServerUrl(): string {
  const { PGPORT: port = '5432', PGUSER: user = userInfo().username, PGHOST } = process.env;
  const host =
    PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`)) ?? 'localhost';
  return `postgres://${encodeURIComponent(user)}@localhost:${port}/?${new URLSearchParams({ host })}`;
}

/** The address of a database on the server that DATABASE_URL names, or else on the local one. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || localServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const nameOf = (url: string): string => pg.escapeIdentifier(new pg.Client(url).database ?? '');

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await run(url, 'select').catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE) throw error;
      return run(
        databaseUrl('postgres'),
        `create database ${nameOf(url)} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    throw explainConnectionFault(error, url);
  }
}

export function dropDatabase(url: string): Promise<void> {
  return run(databaseUrl('postgres'), `drop database if exists ${nameOf(url)}`);
}
