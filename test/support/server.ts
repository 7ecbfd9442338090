import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Settings } from '@inyeon/server/settings';
import { startServer } from '@inyeon/server/startServer';
import type { ServerOptions } from '@inyeon/server/startServer';
import { createDatabaseIfMissing, databaseUrl, dropDatabase } from '../../dev/server/localDatabase';
import { SmsInbox, standInRegistry } from '../../dev/server/standIns';

/** A new database and media folder, as the settings that name them. */
export async function createStorage() {
  const DATABASE_URL = databaseUrl(`inyeon_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(DATABASE_URL);
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'inyeon-media-'));
  return {
    settings: { DATABASE_URL, MEDIA_DIR },
    remove: () => Promise.all([dropDatabase(DATABASE_URL), rm(MEDIA_DIR, { recursive: true, force: true })]),
  };
}

interface TestServerOptions extends Pick<ServerOptions, 'pages' | 'reader' | 'log'> {
  /** Also runs the worker, with the real recogniser. */
  recognise?: boolean;
  gateways?: Partial<ServerOptions['gateways']>;
}

/** The real server in this process, on a free port and a database of its own. */
export async function startTestServer({ recognise, gateways, ...options }: TestServerOptions = {}) {
  const storage = await createStorage();
  const settings = Settings.parse({
    ...storage.settings,
    HOST: '127.0.0.1',
    PORT: 0,
    SERVER_ROLE: recognise ? 'both' : 'api',
    READERS: 1,
    LOG_LEVEL: 'error',
  });
  const sms = new SmsInbox();
  const server = await startServer({
    ...options,
    settings,
    gateways: { sms, taxRegistry: standInRegistry, mailer: null, ...gateways },
  });
  return {
    url: `http://127.0.0.1:${server.port}`,
    db: server.services.db,
    services: server.services,
    storage: storage.settings,
    sms,
    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
