import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { captures, recognitions } from '@inyeon/server/captures/tables';
import { openDatabase } from '@inyeon/server/db/database';
import { createLog } from '@inyeon/server/log';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addOffice } from '../../support/people';
import { startOwnPostgres } from '../../support/ownPostgres';
import { samplePhoto } from '../../support/sampleCards';
import { startServerProcess } from '../../support/serverProcess';

const PATIENTLY = { timeout: 240_000, interval: 200 };

test(
  'a run of 100 survives a killed server and a crashed database: all reach review, none twice',
  { timeout: 400_000 },
  async () => {
    const postgres = await startOwnPostgres();
    const settings = {
      DATABASE_URL: postgres.url,
      MEDIA_DIR: await mkdtemp(join(tmpdir(), 'inyeon-media-')),
    };
    let server = await startServerProcess(settings);
    const db = await openDatabase(postgres.url, createLog('silent'));
    onTestFinished(async () => {
      await Promise.all([server.stop(), db.$client.end()]);
      await Promise.all([postgres.remove(), rm(settings.MEDIA_DIR, { recursive: true })]);
    });

    const { member } = await addOffice({ db, url: server.url });
    const ids = Array.from({ length: 100 }, () => randomUUID());
    const form = { image: samplePhoto(), batchId: randomUUID() };
    const phone = (async () => {
      for (const id of ids) await vi.waitFor(() => member.upload('/captures', { ...form, id }), PATIENTLY);
    })();
    const reviewed = (count) =>
      expect
        .poll(() => db.$count(captures, eq(captures.state, 'review')), PATIENTLY)
        .toBeGreaterThanOrEqual(count);

    await reviewed(1);
    await server.stop('SIGKILL');
    server = await startServerProcess({ ...settings, PORT: String(server.port) });
    await reviewed(10);
    await postgres.crash();
    expect((await member.request('/health')).status).toBe(503);
    await postgres.start();
    await Promise.all([phone, reviewed(100)]);

    const { items } = await member.api.captures.list({ limit: 200 });
    expect(items.map(({ id, state, fields }) => [id, state, fields.mobile])).toEqual(
      ids.map((id) => [id, 'review', '+821040257294']),
    );
    expect(await db.$count(recognitions)).toBe(100);
  },
);
