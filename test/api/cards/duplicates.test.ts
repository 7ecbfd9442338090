import { randomUUID } from 'node:crypto';
import { CARD_SOURCES } from '@inyeon/contract';
import { describe, expect, test } from 'vitest';
import { addCompany, addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, addCapture, balanceOf, lockedForm, namesIn, opens, save } from './support';

const server = await suiteServer();

/** The member has saved a card for the team, so the teammate can open it and the outsider cannot. */
async function officeWithCard() {
  const office = await addOffice(server, { pointsPerNewCard: 10 });
  const card = await save(office.member, { ...HONG, memo: '골프', tags: ['VIP'], shareScope: 'team' });
  return { ...office, card, id: card.id };
}

describe('matching', async () => {
  const { member, outsider, card, id } = await officeWithCard();

  test.each([
    [{ mobile: '+82 (0)10 2345 6789' }, ['mobile']],
    [{ mobile: '０１０.２３４５.６７８９' }, ['mobile']],
    [{ email: ' GilDong@Hanbit.Example' }, ['email']],
    [{ name: '홍 길 동'.normalize('NFD'), companyName: '한빛상사 주식회사' }, ['nameAndCompany']],
    [HONG, ['mobile', 'email', 'nameAndCompany']],
  ])('%o matches by %o', async (typed, reasons) => {
    expect(await member.api.cards.findDuplicates(typed)).toEqual({ candidates: [{ ...card, reasons }] });
  });

  test.each([
    {},
    { name: HONG.name },
    { companyName: HONG.companyName, mobile: '' },
    { ...HONG, exceptId: id },
  ])('details %# match nothing', async (typed) =>
    expect(await member.api.cards.findDuplicates(typed)).toEqual({ candidates: [] }),
  );

  test('a locked match does not admit that its number or address matched', async () => {
    expect(await outsider.api.cards.findDuplicates(HONG)).toEqual({
      candidates: [{ ...lockedForm(card), reasons: ['nameAndCompany'] }],
    });
  });

  test.each(CARD_SOURCES)('a save from %s is refused with the candidates', async (source) => {
    await expect(save(member, { ...HONG, source })).rejects.toMatchObject({
      status: 409,
      code: 'duplicate',
      data: { candidates: [{ id }] },
    });
  });

  test("another company's cards and deleted cards never match", async () => {
    const { admin } = await addCompany(server);
    await admin.api.cards.delete(await save(admin));
    await expect(save(admin)).resolves.toMatchObject({ dupOfId: null });
  });
});

test('my own card comes first, however many colleagues print the same address', async () => {
  const { member, outsider } = await addOffice(server);
  const email = 'info@hanbit.example';
  const { id: dupOfId } = await save(outsider, { name: '안내', email });
  for (let count = 0; count < 12; count++) await save(outsider, { name: `직원${count}`, email, dupOfId });
  const mine = await save(member, { name: '홍길동', email, dupOfId });
  expect((await member.api.cards.findDuplicates({ email })).candidates[0].id).toBe(mine.id);
});

describe('Edit existing', () => {
  test('acceptance check 4: on my own card it applies the changes and the image, and creates no card', async () => {
    const { member, card, id } = await officeWithCard();
    const { id: captureId, imageKey } = await addCapture(server, member);
    await expect(save(member, { ...HONG, captureId })).rejects.toMatchObject({ code: 'duplicate' });

    expect(
      await member.api.cards.edit({ id, title: '이사', captureId, updatedAt: new Date().toISOString() }),
    ).toMatchObject({
      title: '이사',
      imageKey,
      memo: card.memo,
      tags: card.tags,
      shareScope: 'team',
    });
    expect(await member.api.cards.counts()).toEqual({ my: 1, team: 1, company: 1 });
    expect(await member.api.captures.get({ id: captureId })).toMatchObject({ state: 'saved', cardId: id });
    expect(await balanceOf(member)).toBe(10);
  });

  test.each(['teammate', 'outsider'] as const)('is refused to the %s, whose capture stays', async (who) => {
    const { [who]: person, id, card } = await officeWithCard();
    const { id: captureId } = await addCapture(server, person);
    await expect(
      person.api.cards.edit({ id, title: '이사', captureId, updatedAt: card.updatedAt }),
    ).rejects.toMatchObject({ code: 'not_owner' });
    expect(await person.api.captures.get({ id: captureId })).toMatchObject({ state: 'review' });
  });
});

describe('Save as shared', () => {
  test('shares my own card as I choose', async () => {
    const { member, outsider, id } = await officeWithCard();
    const { id: captureId } = await addCapture(server, member);
    await member.api.cards.share({ id, shareScope: 'company', captureId });
    expect(await opens(outsider, { id })).toBe(true);
    expect(await member.api.captures.get({ id: captureId })).toMatchObject({ state: 'saved', cardId: id });
  });

  test("bookmarks a colleague's visible card, which grants nothing", async () => {
    const { member, teammate, card, id } = await officeWithCard();
    const { id: captureId } = await addCapture(server, teammate);
    expect(await teammate.api.cards.bookmark({ id, inMyBook: true, captureId })).toEqual(card);
    expect(await teammate.api.captures.get({ id: captureId })).toMatchObject({ state: 'saved', cardId: id });
    await member.api.cards.share({ id, shareScope: 'private' });
    expect((await teammate.api.cards.list({ book: 'my' })).items).toEqual([lockedForm(card)]);
  });

  test('asks for a locked card, and the capture waits and shows the outcome', async () => {
    const { member, outsider, id } = await officeWithCard();
    const { id: captureId } = await addCapture(server, outsider);
    await expect(outsider.api.cards.bookmark({ id, inMyBook: true, captureId })).rejects.toMatchObject({
      status: 403,
    });
    const request = await outsider.api.shareRequests.create({ id, captureId });
    expect(await opens(outsider, { id })).toBe(false);
    await member.api.shareRequests.decide({ id: request.id, state: 'refused' });
    expect(await outsider.api.captures.get({ id: captureId })).toMatchObject({
      state: 'review',
      cardId: id,
      shareRequest: 'refused',
    });
  });
});

test.each(['member', 'teammate', 'outsider'] as const)(
  'Save anyway gives the %s a card with dupOfId and no points',
  async (who) => {
    const { [who]: person, id } = await officeWithCard();
    const before = await balanceOf(person);
    expect(await save(person, { ...HONG, dupOfId: id })).toMatchObject({ dupOfId: id, ownerId: person.id });
    expect(await person.api.cards.counts()).toMatchObject({ company: 2 });
    expect(await balanceOf(person)).toBe(before);
  },
);

test('twenty simultaneous saves of one person give one card and one credit', async () => {
  const { member, outsider } = await addOffice(server, { pointsPerNewCard: 10 });
  const saves = Array.from({ length: 20 }, (_, at) =>
    save(at % 2 ? member : outsider, { ...HONG, id: randomUUID() }),
  );
  const refusals = (await Promise.allSettled(saves)).flatMap((result) => result.reason?.code ?? []);
  expect(refusals).toEqual(Array(19).fill('duplicate'));
  expect(await namesIn(member, { book: 'company' })).toEqual([HONG.name]);
  expect((await balanceOf(member)) + (await balanceOf(outsider))).toBe(10);
});
