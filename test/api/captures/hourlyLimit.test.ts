import { randomUUID } from 'node:crypto';
import { recognitions } from '@inyeon/server/captures/tables';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../dev/server/client';
import { addOffice } from '../../support/people';
import { blankPhoto } from '../../support/sampleCards';
import { startServerProcess } from '../../support/serverProcess';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();
const image = await blankPhoto();

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const spend = (user, count, createdAt) =>
  server.db.insert(recognitions).values(Array(count).fill({ userId: user.id, createdAt }));

test('parallel uploads to two processes stop at exactly 1,000', async () => {
  const second = await startServerProcess({ ...server.storage, SERVER_ROLE: 'api' });
  onTestFinished(() => second.stop());
  const { member, teammate } = await addOffice(server);
  await spend(member, 993, minutesAgo(10));

  const clients = [member, connect(second.url, member.token)];
  const answers = await Promise.all(
    Array.from({ length: 24 }, (_, n) =>
      clients[n % 2].upload('/captures', { image }).catch((error) => error),
    ),
  );
  expect(answers.filter(({ state }) => state === 'queued')).toHaveLength(7);
  expect(answers.filter(({ code }) => code === 'recognition_limit')).toHaveLength(17);
  await expect(teammate.upload('/captures', { image })).resolves.toMatchObject({ state: 'queued' });
});

test('the hour rolls: the limit lifts as the oldest recognition lapses', async () => {
  const { member } = await addOffice(server);
  const oldest = minutesAgo(50);
  await spend(member, 1, oldest);
  await spend(member, 998, minutesAgo(5));
  const last = { image, id: randomUUID() };
  await member.upload('/captures', last);
  await expect(member.upload('/captures', last)).resolves.toMatchObject({ id: last.id });

  const body = new FormData();
  body.append('image', image);
  const refused = await member.request('/captures', { method: 'POST', body });
  expect(refused.status).toBe(429);
  expect(Math.ceil(refused.headers.get('retry-after') / 60)).toBe(10);
  expect(Date.parse((await refused.json()).resumesAt)).toBe(Date.parse(oldest) + 3_600_000);

  await server.db
    .update(recognitions)
    .set({ createdAt: minutesAgo(61) })
    .where(eq(recognitions.createdAt, oldest));
  await expect(member.upload('/captures', { image })).resolves.toMatchObject({ state: 'queued' });
  await expect(member.upload('/captures', { image })).rejects.toMatchObject({ code: 'recognition_limit' });
});

test('a batch holds 100 photos', async () => {
  const { member } = await addOffice(server);
  const form = { image, batchId: randomUUID() };
  const [first] = await Promise.all(Array.from({ length: 100 }, () => member.upload('/captures', form)));
  await expect(member.upload('/captures', form)).rejects.toMatchObject({ code: 'batch_full' });
  await member.api.captures.discard({ id: first.id });
  await expect(member.upload('/captures', form)).resolves.toMatchObject({ state: 'queued' });
});
