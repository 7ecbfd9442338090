import { myCards } from '@inyeon/server/exchanges/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

async function twoStrangers(name) {
  const [{ member: asker }, { member: asked }] = [
    await addOffice(server, { name: '(주)별하물류' }),
    await addOffice(server),
  ];
  await asked.api.myCard.edit({ name, title: '과장', email: 'Seoyun@Example.com', publicSearchable: true });
  return { asker, asked };
}

const myBook = async ({ api }) => (await api.cards.list({ book: 'my' })).items;

test('my card starts from what the company knows, and typed values are corrected', async () => {
  const { member } = await addOffice(server);
  expect(await member.api.myCard.get()).toMatchObject({
    name: '이수아',
    dept: '영업1팀',
    mobile: member.phone,
    publicSearchable: false,
  });
  await member.api.myCard.edit({ fax: '02)345-6789', phone: '02-345-6780 내선 12' });
  expect(await member.api.myCard.get()).toMatchObject({
    name: '이수아',
    fax: '+8223456789',
    phone: '02-345-6780 내선 12',
  });
  await expect(member.api.myCard.edit({ name: '', companyName: ' ' })).rejects.toMatchObject({
    code: 'name_required',
  });
});

test('a search finds only those who allow it, and shows name, company and title', async () => {
  const { asker, asked } = await twoStrangers('한서윤');
  const search = async (q) => (await asker.api.exchanges.search({ q })).items;
  expect(await search('ㅎㅅㅇ')).toEqual([
    { userId: asked.id, name: '한서윤', companyName: '(주)누리봄물산', title: '과장', requested: false },
  ]);
  for (const secret of ['seoyun', asked.phone.slice(-6), '%']) expect(await search(secret)).toEqual([]);

  await asked.api.myCard.edit({ publicSearchable: false });
  expect(await search('한서윤')).toEqual([]);
  await expect(asker.api.exchanges.create({ toUserId: asked.id })).rejects.toMatchObject({ status: 404 });
});

test("accepting gives each side the other's card, once", async () => {
  const { asker, asked } = await twoStrangers('오지훈');
  const { id } = await asker.api.exchanges.create({ toUserId: asked.id });
  expect((await asker.api.exchanges.create({ toUserId: asked.id })).id).toBe(id);
  expect(JSON.stringify(await asked.api.exchanges.list({}))).not.toContain(asker.phone);
  await expect(asker.api.exchanges.decide({ id, state: 'accepted' })).rejects.toMatchObject({
    code: 'forbidden',
  });

  await Promise.all([1, 2].map(() => asked.api.exchanges.decide({ id, state: 'accepted' })));
  expect(await myBook(asker)).toMatchObject([
    { name: '오지훈', email: 'seoyun@example.com', source: 'exchange', shareScope: 'private' },
  ]);
  expect(await myBook(asked)).toMatchObject([{ companyName: '(주)별하물류', mobile: asker.phone }]);
  await expect(asked.api.exchanges.decide({ id, state: 'declined' })).rejects.toMatchObject({
    code: 'already_decided',
  });
});

test('declining gives nothing, and the asker sees it', async () => {
  const { asker, asked } = await twoStrangers('신유나');
  const { id } = await asker.api.exchanges.create({ toUserId: asked.id });
  expect(await asked.api.exchanges.countOpen()).toEqual({ count: 1 });
  await asked.api.exchanges.decide({ id, state: 'declined' });
  expect((await asker.api.exchanges.list({ box: 'sent' })).items).toMatchObject([
    { state: 'declined', unsettled: null },
  ]);
  expect([await myBook(asker), await myBook(asked)]).toEqual([[], []]);
});

test('a card that matches one of the company waits for a choice', async () => {
  const { asker, asked } = await twoStrangers('문채원');
  await asker.api.cards.create({
    name: '문 대리',
    mobile: asked.phone,
    source: 'manual',
    shareScope: 'private',
  });
  const { id } = await asker.api.exchanges.create({ toUserId: asked.id });
  await asked.api.exchanges.decide({ id, state: 'accepted' });

  expect(await myBook(asker)).toMatchObject([{ name: '문 대리' }]);
  expect((await asker.api.exchanges.list({ box: 'sent' })).items).toMatchObject([
    { cardId: null, unsettled: { name: '문채원', mobile: asked.phone } },
  ]);
  expect(await asker.api.exchanges.countOpen()).toEqual({ count: 1 });
  await asker.api.exchanges.settle({ id });
  expect(await asker.api.exchanges.countOpen()).toEqual({ count: 0 });
});

test('deleting the account erases my card and my requests', async () => {
  const { asker, asked } = await twoStrangers('배준서');
  await asker.api.exchanges.create({ toUserId: asked.id });
  await asker.api.me.delete();
  expect(await server.db.$count(myCards, eq(myCards.userId, asker.id))).toBe(0);
  expect((await asked.api.exchanges.list({})).items).toEqual([]);
});

test('changes to my card that arrive together are all kept', async () => {
  const { asked } = await twoStrangers('오하람');
  const changes = [{ publicSearchable: false }, { title: '부장' }, { dept: '구매팀' }, {}];
  await Promise.all(changes.map((change) => asked.api.myCard.edit(change)));
  expect(await asked.api.myCard.get()).toMatchObject(Object.assign({}, ...changes));
});
