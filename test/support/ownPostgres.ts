import { execFile } from 'node:child_process';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const NOBODY = 65_534;

/** A PostgreSQL server that a test may crash, on a socket in a folder of its own. */
export async function startOwnPostgres() {
  const bin = (await run('pg_config', ['--bindir'])).stdout.trim();
  const folder = await mkdtemp(join(tmpdir(), 'inyeon-pg-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) await chmod(folder, 0o777);
  const tool = (name: string, ...args: string[]) =>
    run(join(bin, name), ['--pgdata', 'data', ...args], { cwd: folder, ...user });
  const start = () =>
    tool('pg_ctl', '--log', 'log', '--options', `-k ${folder} -p 5432 -c listen_addresses=''`, 'start');
  const crash = () => tool('pg_ctl', '--mode', 'immediate', 'stop');

  await tool('initdb', '--username', 'inyeon', '--auth', 'trust', '--encoding', 'UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://inyeon@localhost:5432/postgres?host=${folder}`,
    start,
    crash,
    remove: () => crash().finally(() => rm(folder, { recursive: true, force: true })),
  };
}
