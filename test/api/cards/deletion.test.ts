import { captures } from '@inyeon/server/captures/tables';
import { cardHistory, cards } from '@inyeon/server/cards/tables';
import { companies } from '@inyeon/server/company/tables';
import { handOverCards } from '@inyeon/server/cards/sharing/handover';
import { daysAgo, exclusively } from '@inyeon/server/db/queries';
import { keepHouse } from '@inyeon/server/housekeeping';
import { media } from '@inyeon/server/media/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, addCapture, balanceOf, save } from './support';

const server = await suiteServer();
const { db } = server;
const rewardingOffice = () => addOffice(server, { pointsPerNewCard: 10 });

test('acceptance check 8: a new card earns 10 points, and deleting it takes them back once', async () => {
  const { member } = await rewardingOffice();
  const { id } = await save(member);
  expect(await balanceOf(member)).toBe(10);
  await member.api.cards.delete({ id });
  await member.api.cards.delete({ id });
  expect(await member.api.points.ledger({})).toMatchObject({
    balance: 0,
    items: [
      { amount: -10, cardName: HONG.name },
      { amount: 10, cardId: id },
    ],
  });
  await expect(member.api.cards.get({ id })).rejects.toMatchObject({ status: 404 });
});

test('the amount credited is reversed from the person credited, after a handover and a change of rate', async () => {
  const { member, teammate, company } = await rewardingOffice();
  const { id } = await save(member);
  await exclusively(db, company.id, (tx) => handOverCards(tx, member, teammate));
  await db.update(companies).set({ pointsPerNewCard: 500 }).where(eq(companies.id, company.id));
  const balances = () => Promise.all([member, teammate].map(balanceOf));
  await teammate.api.cards.delete({ id });
  expect(await balances()).toEqual([0, 0]);
  await teammate.api.cards.restoreMany({ ids: [id] });
  expect(await balances()).toEqual([10, 0]);
});

test('Undo brings a card back whole, with its credit only while it has no match', async () => {
  const { member, outsider } = await rewardingOffice();
  const first = await save(member, { ...HONG, shareScope: 'team', sharedWith: [outsider.id] });
  await member.api.cards.delete({ id: first.id });
  const ids = [first.id, (await save(member)).id];
  expect(await outsider.api.cards.restoreMany({ ids })).toEqual({ ids: [] });
  expect(await member.api.cards.restoreMany({ ids })).toEqual({ ids: [first.id] });
  expect(await member.api.cards.get({ id: first.id })).toEqual(first);
  expect(await balanceOf(member)).toBe(10);

  await member.api.cards.deleteMany({ ids });
  expect(await balanceOf(member)).toBe(0);
  await member.api.cards.restoreMany({ ids });
  expect(await balanceOf(member)).toBe(10);
});

test('after 30 days the details, history and images are erased, and a tombstone keeps its place', async () => {
  const { member } = await addOffice(server);
  const { id: captureId } = await addCapture(server, member);
  const { id } = await save(member, { ...HONG, captureId, tags: ['고객'] });
  await member.api.cards.edit({ id, memo: '골프', updatedAt: new Date().toISOString() });
  await member.api.cards.delete({ id });
  await db
    .update(captures)
    .set({ finishedAt: daysAgo(40) })
    .where(eq(captures.id, captureId));
  await db
    .update(media)
    .set({ createdAt: daysAgo(40) })
    .where(eq(media.uploadedBy, member.id));

  const keptAfter = async (days: number) => {
    await db
      .update(cards)
      .set({ deletedAt: daysAgo(days) })
      .where(eq(cards.id, id));
    await keepHouse(server.services);
    const [row] = await db.select().from(cards).where(eq(cards.id, id));
    const history = await db.$count(cardHistory, eq(cardHistory.cardId, id));
    return { row, history, images: await db.$count(media, eq(media.uploadedBy, member.id)) };
  };
  const before = await keptAfter(29);
  expect(before).toMatchObject({ row: { name: HONG.name }, history: 1, images: 2 });
  const after = await keptAfter(31);
  expect(after).toMatchObject({
    row: { changeNo: before.row.changeNo, mobileKey: null, companyKey: null },
    history: 0,
    images: 0,
  });
  expect(JSON.stringify(after.row)).not.toMatch(/[가-힣ㄱ-ㅎ]|23456789|hanbit/);
  expect(await member.api.cards.restoreMany({ ids: [id] })).toEqual({ ids: [] });
});
