import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app';
import { CaptureEvents } from './captures/events';
import { openDatabase } from './db/database';
import { listen } from './http/listen';
import { Throttle } from './http/throttle';
import { createLog } from './log';
import { FileStore } from './media/fileStore';
import type { Gateways, Services } from './services';
import type { Settings } from './settings';
import { startWorker } from './worker';
import type { ReaderOptions } from './captures/readers';

export interface ServerOptions {
  settings: Settings;
  gateways: Gateways;
  /** Answers every address outside the API. */
  pages?: RequestHandler;
  log?: Logger;
  reader?: Partial<ReaderOptions>;
}

export interface RunningServer {
  /** Absent in a worker process. */
  port: number | undefined;
  services: Services;
  /** Finishes the requests and recognitions in hand. */
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, gateways, pages, log = createLog(settings.LOG_LEVEL) } = options;
  const files = await FileStore.open(settings.MEDIA_DIR);
  const db = await openDatabase(settings.DATABASE_URL, log);
  const captureEvents = new CaptureEvents(db.$client);
  const services: Services = {
    ...gateways,
    db,
    files,
    captureEvents,
    throttle: new Throttle(db.$client),
    log,
  };

  const worker =
    settings.SERVER_ROLE === 'api'
      ? undefined
      : await startWorker(services, settings.READERS, options.reader);
  const listener =
    settings.SERVER_ROLE === 'worker'
      ? undefined
      : await listen(createApp(services, settings.TRUSTED_PROXIES, pages), settings.PORT, settings.HOST);

  return {
    port: listener?.port,
    services,
    async stop() {
      await Promise.all([listener?.close(), captureEvents.close(), worker?.stop()]);
      await db.$client.end();
    },
  };
}

export function stopOnSignals(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit())));
  }
}
