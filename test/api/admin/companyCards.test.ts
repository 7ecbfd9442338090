import type { MediaFile } from '@inyeon/contract';
import { cards } from '@inyeon/server/cards/tables';
import { eq, sql } from 'drizzle-orm';
import ExcelJS from 'exceljs';
import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { blankPhoto } from '../../support/sampleCards';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

const save = (person, card) => person.api.cards.create({ source: 'manual', shareScope: 'private', ...card });

test('a handover moves every card, keeps who saw them and leaves their edit times alone', async () => {
  const { admin, member, teammate, outsider } = await addOffice(server);
  const secret = await save(member, { name: '한서윤' });
  const shared = await save(member, { name: '오지훈', shareScope: 'team' });
  await member.api.me.delete();
  expect((await admin.api.users.list({ status: 'left' })).items).toMatchObject([
    { id: member.id, cardCount: 2, phone: null },
  ]);

  expect(await admin.api.users.handOver({ id: member.id, toUserId: outsider.id })).toEqual({ count: 2 });
  expect(await outsider.api.cards.get({ id: secret.id })).toMatchObject({
    ownerId: outsider.id,
    updatedAt: secret.updatedAt,
  });
  expect(await teammate.api.cards.get({ id: shared.id })).toMatchObject({ locked: false });
  expect(await teammate.api.cards.get({ id: secret.id })).toMatchObject({ locked: true });
  expect((await admin.api.users.counts()).left).toBe(0);
  await expect(admin.api.users.handOver({ id: outsider.id, toUserId: member.id })).rejects.toMatchObject({
    code: 'wrong_status',
  });
});

test('a handover that fails at its last step moves nothing', async () => {
  const { admin, member, outsider } = await addOffice(server);
  const card = await save(member, { name: '한서윤', shareScope: 'team' });
  await server.db.execute(sql.raw(`alter table records add check (actor_id <> '${admin.id}')`));
  await expect(admin.api.users.handOver({ id: member.id, toUserId: outsider.id })).rejects.toMatchObject({
    code: 'internal',
  });
  expect(await member.api.cards.get({ id: card.id })).toEqual(card);
});

test('an admin reads a private card and its image in Admin, but not in the card books', async () => {
  const { admin, member } = await addOffice(server);
  const { key } = await member.upload<MediaFile>('/media', { file: await blankPhoto() });
  const { id } = await save(member, { name: '한서윤', memo: '2월 초 샘플', imageKey: key });
  await save(member, { name: '오지훈', memo: '' });

  expect((await admin.api.admin.cards({})).items).toHaveLength(2);
  expect((await admin.api.admin.memos({})).items).toMatchObject([{ memo: '2월 초 샘플' }]);
  expect((await admin.api.admin.cards({ q: '샘플' })).items).toMatchObject([{ id }]);
  expect((await admin.request(`/admin/cards/${id}/image`)).headers.get('content-type')).toBe('image/jpeg');
  expect(await admin.api.cards.get({ id })).toMatchObject({ locked: true });
  expect((await admin.request(`/media/${key}`)).status).toBe(404);
});

test.each([
  ['cards', ['오지훈', '한서윤']],
  ['memos', ['한서윤']],
])('the export of all %s has a row for each, and is recorded', async (kind, names) => {
  const { admin, member, outsider } = await addOffice(server);
  await save(member, { name: '한서윤', memo: '=1+1' });
  await save(outsider, { name: '오지훈' });
  const response = await admin.request(`/admin/${kind}/export.xlsx`);
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(await response.arrayBuffer())).worksheets;
  expect(sheet.getColumn(1).values.slice(2)).toEqual(names);
  expect(sheet.lastRow.values).toContain('=1+1');
  expect((await admin.api.admin.records({})).items).toMatchObject([
    { action: `${kind}_exported`, details: { count: names.length } },
  ]);
});

test("statistics count by the viewer's months, without deleted cards", async () => {
  const { admin, member } = await addOffice(server);
  const times = [
    '2025-03-31T14:59:59Z',
    '2026-02-28T14:59:59Z',
    '2026-02-28T15:00:00Z',
    '2026-03-31T15:00:00Z',
    '2026-03-10T00:00:00Z',
  ];
  for (const createdAt of times) {
    const { id } = await save(member, { name: createdAt });
    await server.db.update(cards).set({ createdAt }).where(eq(cards.id, id));
    if (createdAt === times.at(-1)) await member.api.cards.delete({ id });
  }

  const seoul = await admin.api.admin.statistics({ until: '2026-03', timeZone: 'Asia/Seoul' });
  expect([seoul.months[0], seoul.months.at(-1)]).toEqual(['2025-04', '2026-03']);
  expect(seoul.people).toHaveLength(5);
  expect(seoul.people[0]).toEqual({
    id: member.id,
    name: member.name,
    counts: [...Array(10).fill(0), 1, 1],
    total: 2,
  });
  const newYork = await admin.api.admin.statistics({ until: '2026-03', timeZone: 'America/New_York' });
  expect(newYork.totals.slice(-2)).toEqual([2, 1]);

  await save(member, { name: '오늘' });
  expect((await admin.api.admin.statistics({})).totals.at(-1)).toBe(1);
  for (const timeZone of ['Mars/Olympus', 'UTC+9']) {
    await expect(admin.api.admin.statistics({ timeZone })).rejects.toMatchObject({ code: 'invalid_input' });
  }
});
