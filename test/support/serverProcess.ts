import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { openDatabase } from '@inyeon/server/db/database';
import { createLog } from '@inyeon/server/log';
import { TYPESCRIPT_FLAGS } from '@inyeon/server/typescriptFlags';
import { createStorage } from './server';

const pathOf = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

const DEFAULTS = {
  HOST: '127.0.0.1',
  PORT: '0',
  READERS: '1',
  SMTP_URL: '',
  LOG_LEVEL: 'info',
  SMS_SENDER_MODULE: pathOf('./printingSmsSender.mjs'),
  TAX_REGISTRY_KEY: 'unused',
  TAX_REGISTRY_URL: 'about:blank',
};

const COMMAND = [...TYPESCRIPT_FLAGS, pathOf('../../server/src/main.ts')];
const environment = (settings: Record<string, string>) => ({ ...process.env, ...DEFAULTS, ...settings });

/** Gives the exit code and output of a start that is expected to fail. */
export const runFailingServer = (settings: Record<string, string>) =>
  promisify(execFile)(process.execPath, COMMAND, { env: environment(settings) }).catch((failure) => failure);

/** The production entry point in a process of its own, as `npm start` runs it. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, COMMAND, {
    env: environment(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const output: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output.push(line);
      if (line.includes('"msg":"ready"')) resolve(JSON.parse(line).port);
    });
    void exitCode.then(() => reject(new Error('The server ended before it was ready')));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    pid: child.pid as number,
    output,
    exitCode,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exitCode;
    },
  };
}

/** A production process on storage of its own, with a connection through which to fill its database. */
export async function startProductionServer(settings: Record<string, string> = {}) {
  const storage = await createStorage();
  const server = await startServerProcess({ ...storage.settings, ...settings });
  const db = await openDatabase(storage.settings.DATABASE_URL, createLog('error'));
  return {
    ...server,
    db,
    storage: storage.settings,
    async stop() {
      await Promise.all([server.stop(), db.$client.end()]);
      await storage.remove();
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
