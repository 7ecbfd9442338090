import { once } from 'node:events';
import { createServer } from 'node:http';
import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartError } from '../startError';

export interface Listener {
  port: number;
  /** Takes no more requests, and resolves when those in hand are answered. */
  close(): Promise<void>;
}

const GRACE_MS = 25_000;

export async function listen(app: RequestListener, port: number, host?: string): Promise<Listener> {
  // 100 MB over a poor signal outlasts Node's five minutes, and a proxy's idle time must end before ours.
  const server = createServer(
    { requestTimeout: 60 * 60_000, headersTimeout: 80_000, keepAliveTimeout: 75_000 },
    app,
  ).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartError(
      `Cannot listen on port ${port} (${error.code}). Stop what is using it, or set PORT.`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
