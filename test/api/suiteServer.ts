import { afterAll } from 'vitest';
import { startTestServer } from '../support/server';

/** One server for a test file. Tests keep apart by each making a company of their own. */
export async function suiteServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
