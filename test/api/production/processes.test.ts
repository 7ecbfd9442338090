import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { promisify } from 'node:util';
import { captures } from '@inyeon/server/captures/tables';
import { openDatabase } from '@inyeon/server/db/database';
import { createLog } from '@inyeon/server/log';
import { eq, ne } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { databaseUrl } from '../../../dev/server/localDatabase';
import { connect } from '../../../dev/server/client';
import { REGISTRY_KEY, startLocalRegistry } from '../../support/localRegistry';
import { addOffice, newBizNo, newPhone } from '../../support/people';
import { capture, samplePhoto, untilRead } from '../../support/sampleCards';
import { createStorage } from '../../support/server';
import { runFailingServer, startProductionServer, startServerProcess } from '../../support/serverProcess';

const run = promisify(execFile);

test.each([
  [{ SMS_SENDER_MODULE: '' }, /^SMS_SENDER_MODULE: set it to/],
  [
    { DATABASE_URL: 'postgres://a:secret@localhost/a?host=/nowhere' },
    /^Cannot reach PostgreSQL at \/nowhere/,
  ],
  [{}, /^The database "inyeon_missing" does not exist. Run: createdb/],
])('a fault in %o ends the start with one line', async (settings, line) => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const { code, stderr } = await runFailingServer({
    ...storage.settings,
    DATABASE_URL: databaseUrl('inyeon_missing'),
    ...settings,
  });
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(line)]]);
});

test('two API processes and two workers, started together on an empty database, work as one', async () => {
  const [storage, registry] = await Promise.all([createStorage(), startLocalRegistry()]);
  const settings = { ...storage.settings, TAX_REGISTRY_URL: registry.url, TAX_REGISTRY_KEY: REGISTRY_KEY };
  const processes = await Promise.all(
    ['api', 'api', 'worker', 'worker'].map((SERVER_ROLE) => startServerProcess({ ...settings, SERVER_ROLE })),
  );
  const db = await openDatabase(settings.DATABASE_URL, createLog('silent'));
  onTestFinished(async () => {
    await Promise.all([...processes.map((each) => each.stop()), db.$client.end(), registry.stop()]);
    await storage.remove();
  });
  const [first, second] = processes;
  const viaSecond = ({ token }) => connect(second.url, token);

  const phone = newPhone();
  await connect(first.url).api.auth.sendCode({ phone });
  await expect.poll(() => first.output.join()).toContain('인증번호');
  const [code] = first.output.join().match(/(?<=인증번호 )\d{6}/);
  const session = await connect(second.url).api.auth.verify({ phone, code });
  expect(
    (await viaSecond(session).api.membership.join({ bizNo: newBizNo(), name: '김하늘' })).user.role,
  ).toBe('admin');

  const { member, lead, teammate } = await addOffice({ db, url: first.url });
  const uploads = await Promise.all(
    ['construction', 'trading', 'construction', 'dentist'].map((name) =>
      member.upload('/captures', { image: samplePhoto(name) }),
    ),
  );
  const jobs = await Promise.all(uploads.map(({ id }) => untilRead(viaSecond(member), id)));
  expect(jobs.map(({ fields }) => fields.name)).toEqual(['함새롬', '최나재', '함새롬', '이명윤']);
  expect(await db.$count(captures, ne(captures.attempts, 1))).toBe(0);

  const { id, imageKey } = await member.api.cards.create({
    ...jobs[0].fields,
    captureId: jobs[0].id,
    source: 'camera',
    shareScope: 'lead',
  });
  expect((await viaSecond(member).api.captures.get({ id: jobs[2].id })).duplicates).toMatchObject([{ id }]);
  expect((await viaSecond(lead).request(`/media/${imageKey}`)).status).toBe(200);
  expect((await viaSecond(teammate).api.cards.get({ id })).locked).toBe(true);
  const asked = await viaSecond(teammate).api.shareRequests.create({ id });
  await member.api.shareRequests.decide({ id: asked.id, state: 'approved' });
  expect((await viaSecond(teammate).api.cards.get({ id })).mobile).toBe('+821040257294');
});

test('a clean stop finishes the request and the card in hand', async () => {
  const server = await startProductionServer();
  onTestFinished(() => server.stop());
  const { member } = await addOffice(server);
  await Promise.all([1, 2, 3, 4].map(() => member.upload('/captures', { image: samplePhoto() })));

  const slow = httpRequest(`${server.url}/api/auth/phone`, {
    method: 'POST',
    headers: { expect: '100-continue' },
  });
  await once(slow, 'continue');
  process.kill(server.pid, 'SIGTERM');
  await expect.poll(() => fetch(`${server.url}/api/health`).catch(() => 'refused')).toBe('refused');
  const [response] = await once(slow.end(JSON.stringify({ phone: newPhone() })), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await server.exitCode).toBe(0);
  expect(await server.db.$count(captures, eq(captures.state, 'recognising'))).toBe(0);
});

test('a backup restores cards, images and sessions', async () => {
  const [source, target] = await Promise.all([startProductionServer(), createStorage()]);
  onTestFinished(() => Promise.all([source.stop(), target.remove()]));
  const { member } = await addOffice(source);
  const { id: captureId, fields } = await capture(member);
  const card = await member.api.cards.create({ ...fields, captureId, source: 'camera', shareScope: 'team' });

  const shell = (settings, script) =>
    run('sh', ['-ec', script], { cwd: target.settings.MEDIA_DIR, env: { ...process.env, ...settings } });
  await shell(
    source.storage,
    'pg_dump --format=custom --file=inyeon.dump "$DATABASE_URL"; tar --create --file=media.tar --exclude=incoming --directory="$MEDIA_DIR" .',
  );
  await shell(
    target.settings,
    'pg_restore --no-owner --dbname="$DATABASE_URL" inyeon.dump; tar --extract --file=media.tar --directory="$MEDIA_DIR"',
  );

  const restored = await startServerProcess(target.settings);
  onTestFinished(() => restored.stop());
  const client = connect(restored.url, member.token);
  expect(await client.api.cards.get({ id: card.id })).toEqual(card);
  expect((await client.request(`/media/${card.imageKey}`)).status).toBe(200);
  expect((await capture(client)).duplicates).toMatchObject([{ id: card.id }]);
});
