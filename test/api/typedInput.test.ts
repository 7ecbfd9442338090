import { randomUUID } from 'node:crypto';
import { writeCursor } from '@inyeon/server/db/paging';
import { expect, test } from 'vitest';
import { addOffice } from '../support/people';
import { blankPhoto } from '../support/sampleCards';
import { suiteServer } from './suiteServer';

const server = await suiteServer();
const { admin, member, teammate } = await addOffice(server);

async function send(method, path, body) {
  const response = await admin.request(path, { method, body: JSON.stringify(body) });
  return { status: response.status, body: await response.json() };
}

test.each([null, ''])('optional fields sent as %j count as absent', async (blank) => {
  const optional = ['id', 'title', 'tags', 'sharedWith', 'captureId', 'imageKey', 'dupOfId', 'updatedAt'];
  const card = { name: randomUUID(), source: 'manual', shareScope: 'company' };
  expect(
    await send('POST', '/cards', { ...card, ...Object.fromEntries(optional.map((name) => [name, blank])) }),
  ).toMatchObject({ status: 200, body: { ...card, title: null, tags: [], dupOfId: null } });
});

test('empty parameters and form fields count as absent', async () => {
  await admin.api.cards.create({ name: '한서윤', source: 'manual', shareScope: 'private' });
  const empty = '?book=&q=&tag=&ownerId=&from=&to=&canOpen=&cursor=&limit=';
  expect(await send('GET', `/cards${empty}`)).toEqual(await send('GET', '/cards'));
  expect((await admin.request(`/cards/export.xlsx${empty}`)).status).toBe(200);
  expect(await admin.upload('/captures', { image: await blankPhoto(), id: '', batchId: '' })).toMatchObject({
    batchId: null,
  });
});

test('in a change, a blank clears what can be cleared and is refused elsewhere', async () => {
  expect((await send('PATCH', `/admin/users/${teammate.id}`, { teamId: '' })).body.teamId).toBeNull();
  expect((await send('PATCH', '/admin/company', { name: '' })).body.issues).toMatchObject([{ path: 'name' }]);
});

test('a name is kept as one tidy line, and one of invisible characters is refused', async () => {
  expect((await admin.api.teams.create({ name: '해외\n  영업팀\u200b' })).name).toBe('해외 영업팀');
  await expect(admin.api.teams.create({ name: '\u200b' })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a time may have any year or offset, escaped or not, but needs its zone', async () => {
  const [board] = (await member.api.boards.list()).items;
  const { id } = await member.api.posts.create({
    boardId: board.id,
    title: '보고',
    recipientIds: [admin.id],
  });
  for (const since of ['2020-01-01T00:00:00+09:00', '2020-01-01T00:00:00-23:00', '0000-01-01T00:00:00Z'])
    expect((await send('GET', `/posts?since=${since}`)).body.items, since).toMatchObject([{ id }]);
  const cursor = writeCursor(['0000-01-01T00:00:00Z', id]);
  expect((await admin.api.posts.list({ cursor })).items).toEqual([]);
  expect((await send('GET', '/cards?from=2027-01-07')).body.message).toMatch(/^from: .*zone/);
});
