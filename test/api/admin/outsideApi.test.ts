import { LIMITS } from '@inyeon/contract';
import { cards } from '@inyeon/server/cards/tables';
import { daysAgo } from '@inyeon/server/db/queries';
import { keepHouse } from '@inyeon/server/housekeeping';
import { quotas } from '@inyeon/server/http/tables';
import { apiKeys } from '@inyeon/server/outside/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { connect } from '../../../dev/server/client';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

const save = (person, card) => person.api.cards.create({ source: 'manual', shareScope: 'private', ...card });

/** An outside system that keeps a copy of the company's cards. */
async function addCrm(admin) {
  const { id, key } = await admin.api.apiKeys.create();
  const { api, request } = connect(server.url, key);
  const copy = new Map();
  let cursor;
  async function catchUp() {
    const page = await api.outside.cards({ cursor, limit: 3 });
    for (const card of page.items) {
      if (card.deleted) copy.delete(card.id);
      else copy.set(card.id, card);
    }
    cursor = page.resumeCursor;
    return page.nextCursor ? [...page.items, ...(await catchUp())] : page.items;
  }
  return { id, key, api, request, copy, catchUp };
}

test('a key is shown once, stored hashed, and dead once revoked', async () => {
  const { admin } = await addOffice(server);
  const crm = await addCrm(admin);
  const kept = [
    await server.db.select().from(apiKeys),
    await admin.api.apiKeys.list({}),
    await admin.api.admin.records({}),
  ];
  expect(JSON.stringify(kept)).not.toContain(crm.key.slice(-10));
  expect(await crm.catchUp()).toEqual([]);
  await admin.api.apiKeys.revoke({ id: crm.id });
  await expect(crm.catchUp()).rejects.toMatchObject({ status: 401 });
});

test('from the end of the list, a cursor gives each later change and nothing else', async () => {
  const { admin, member, lead } = await addOffice(server);
  await save((await addOffice(server)).member, { name: '남의 고객' });
  await save(admin, { name: '오지훈' });
  const { id } = await save(member, { name: '한서윤', memo: '비밀' });
  const crm = await addCrm(admin);
  expect(await crm.catchUp()).toMatchObject([{ name: '오지훈' }, { id, memo: '비밀' }]);
  expect(await crm.catchUp()).toEqual([]);

  for (const [change, expected] of [
    [
      () => member.api.cards.edit({ id, title: '부장', updatedAt: new Date().toISOString() }),
      { title: '부장' },
    ],
    [() => member.api.cards.tagMany({ ids: [id], tags: ['전시회'] }), { tags: ['전시회'] }],
    [() => member.api.cards.share({ id, shareScope: 'team' }), { shareScope: 'team' }],
    [() => member.api.cards.shareMany({ ids: [id], shareScope: 'company' }), { shareScope: 'company' }],
    [() => member.api.cards.delete({ id }), { deleted: true }],
    [() => member.api.cards.restoreMany({ ids: [id] }), { deleted: false }],
    [() => admin.api.users.handOver({ id: member.id, toUserId: lead.id }), { ownerId: lead.id }],
  ] as const) {
    await change();
    expect(await crm.catchUp()).toMatchObject([{ id, ...expected }]);
  }

  await lead.api.cards.delete({ id });
  await server.db
    .update(cards)
    .set({ deletedAt: daysAgo(31) })
    .where(eq(cards.id, id));
  await keepHouse(server.services);
  expect(await crm.catchUp()).toEqual([{ id, deleted: true }]);
});

test('a CRM that reads while four people write ends with exactly their cards', async () => {
  const { admin, member, lead, teammate, outsider } = await addOffice(server);
  const crm = await addCrm(admin);
  let writing = true;
  const writers = Promise.all(
    [member, lead, teammate, outsider].map(async (person) => {
      for (let at = 0; at < 12; at++) {
        const { id } = await save(person, { name: `${person.name} ${at}` });
        if (at % 3 === 0) await person.api.cards.delete({ id });
        else await person.api.cards.tagMany({ ids: [id], tags: [`${at}`] });
      }
    }),
  ).finally(() => (writing = false));
  while (writing) await crm.catchUp();
  await writers;
  await crm.catchUp();

  const { items } = await admin.api.admin.cards({});
  expect([items.length, crm.copy.size]).toEqual([32, 32]);
  for (const { id, tags } of items) expect(crm.copy.get(id)).toMatchObject({ tags });
});

test("a made-up cursor, or another company's, is refused", async () => {
  const [ours, theirs] = [
    await addCrm((await addOffice(server)).admin),
    await addCrm((await addOffice(server)).admin),
  ];
  for (const cursor of ['nonsense', (await theirs.api.outside.cards({})).resumeCursor]) {
    await expect(ours.api.outside.cards({ cursor })).rejects.toMatchObject({ code: 'invalid_input' });
  }
});

test('past its rate a key is told when to come back, and other keys go on', async () => {
  const { admin } = await addOffice(server);
  const crm = await addCrm(admin);
  await crm.catchUp();
  await server.db.update(quotas).set({ points: LIMITS.apiRequestsPerMinute - 1 });
  expect((await crm.request('/v1/cards')).status).toBe(200);
  const refusal = await crm.request('/v1/cards');
  expect(refusal.status).toBe(429);
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await (await addCrm(admin)).catchUp()).toEqual([]);
});
