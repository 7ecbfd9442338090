import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, JPEG, addCapture, balanceOf, namesIn, opens, save } from './support';

const server = await suiteServer();

const minutesFromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

test('typed values are corrected, and what has no field goes to the memo', async () => {
  const { member } = await addOffice(server);
  const typed = {
    name: ' 홍길동 ',
    mobile: 'O1O 2345 6789',
    email: 'Gil@Hanbit.EXAMPLE',
    phone: '02-555-1234 (내선 12)',
    fax: '12-34',
    memo: '내선 123은 비서실',
  };
  expect(await save(member, typed)).toMatchObject({
    name: '홍길동',
    companyName: '',
    mobile: '+821023456789',
    email: 'gil@hanbit.example',
    phone: '+8225551234',
    fax: '12-34',
    memo: '내선 123은 비서실\n02-555-1234 (내선 12)',
  });
});

test('a card needs a name or a company, when saved and when edited', async () => {
  const { member } = await addOffice(server);
  await expect(save(member, { name: ' ', mobile: HONG.mobile })).rejects.toMatchObject({
    code: 'name_required',
  });
  const { id } = await save(member, { companyName: '한빛' });
  await expect(
    member.api.cards.edit({ id, companyName: null, updatedAt: minutesFromNow(1) }),
  ).rejects.toMatchObject({ code: 'name_required' });
});

test('a replayed save gives the first card and no second credit, and does not undo a deletion', async () => {
  const { member, teammate } = await addOffice(server, { pointsPerNewCard: 10 });
  const sent = { ...HONG, id: randomUUID(), captureId: (await addCapture(server, member)).id };
  const [first, second] = await Promise.all([save(member, sent), save(member, sent)]);
  expect(second).toEqual(first);
  expect(await balanceOf(member)).toBe(10);
  await expect(save(teammate, sent)).rejects.toMatchObject({ status: 404 });

  await member.api.cards.delete({ id: sent.id });
  await save(member, sent);
  expect(await namesIn(member, { book: 'my' })).toEqual([]);
});

test('a capture that another device has saved is a duplicate, or else a card without its image', async () => {
  const { member } = await addOffice(server);
  const { id: captureId, imageKey } = await addCapture(server, member);
  expect(await save(member, { ...HONG, captureId })).toMatchObject({ imageKey });
  await expect(save(member, { ...HONG, captureId })).rejects.toMatchObject({ code: 'duplicate' });
  expect(await save(member, { name: '성춘향', captureId })).toMatchObject({ imageKey: null });
});

test("a colleague's capture or upload cannot be attached, nor a file that is no image", async () => {
  const { member, teammate } = await addOffice(server);
  const upload = async (bytes) =>
    (await member.upload('/media', { file: new File([bytes], 'card.jpg') })).imageKey;
  const [imageKey, textKey] = [await upload(JPEG), await upload('text')];
  const { id: captureId } = await addCapture(server, member);
  await expect(save(teammate, { ...HONG, captureId })).rejects.toMatchObject({ status: 404 });
  await expect(save(teammate, { ...HONG, imageKey })).rejects.toMatchObject({ status: 404 });
  await expect(save(member, { ...HONG, imageKey: textKey })).rejects.toMatchObject({ code: 'not_an_image' });
  expect(await save(member, { ...HONG, imageKey })).toMatchObject({ imageKey });
});

test("a former owner cannot reopen a card's image by attaching it again", async () => {
  const { admin, member, outsider } = await addOffice(server);
  const { imageKey } = await save(member, { ...HONG, captureId: (await addCapture(server, member)).id });
  await admin.api.users.handOver({ id: member.id, toUserId: outsider.id });
  await expect(save(member, { name: '성춘향', imageKey })).rejects.toMatchObject({ status: 404 });
  await expect(member.api.forms.create({ key: imageKey, folder: '명함' })).rejects.toMatchObject({
    status: 404,
  });
});

test('a shared card can be left out of My, and returns there once it is private', async () => {
  const { member } = await addOffice(server);
  const { id } = await save(member, { ...HONG, shareScope: 'team', inMyBook: false });
  expect(await member.api.cards.counts()).toEqual({ my: 0, team: 1, company: 1 });
  expect(await member.api.cards.share({ id, shareScope: 'private' })).toMatchObject({ inMyBook: true });
  expect(await namesIn(member, { book: 'my' })).toEqual([HONG.name]);
});

test('the later edit wins field by field, and the loser is told and kept in the history', async () => {
  const { member } = await addOffice(server);
  const { id } = await save(member, { ...HONG, updatedAt: minutesFromNow(-30) });
  const later = { id, title: '이사', updatedAt: minutesFromNow(-10) };
  const earlier = { id, title: '차장', dept: '구매팀', updatedAt: minutesFromNow(-20) };
  expect(await member.api.cards.edit(later)).toMatchObject({ ...later, lostFields: [] });
  for (const edit of [earlier, earlier])
    expect(await member.api.cards.edit(edit)).toMatchObject({
      ...later,
      dept: '구매팀',
      lostFields: ['title'],
    });

  const { items } = await member.api.cards.history({ id });
  expect(new Set(items.map(({ lost, changes }) => ({ lost, changes })))).toEqual(
    new Set([
      { lost: false, changes: [{ field: 'title', from: '부장', to: '이사' }] },
      { lost: false, changes: [{ field: 'dept', from: null, to: '구매팀' }] },
      { lost: true, changes: [{ field: 'title', from: '이사', to: '차장' }] },
    ]),
  );
});

test('an edit from a clock that runs ahead does not beat later ones, even when it is replayed', async () => {
  const { member } = await addOffice(server);
  const { id } = await save(member);
  for (const title of [HONG.title, '회장']) {
    const ahead = { id, title, updatedAt: minutesFromNow(600) };
    expect(Date.parse((await member.api.cards.edit(ahead)).updatedAt)).toBeLessThanOrEqual(Date.now());
    await member.api.cards.edit({ id, title: '이사', updatedAt: minutesFromNow(0) });
    expect(await member.api.cards.edit(ahead)).toMatchObject({ title: '이사', lostFields: [] });
  }
});

test('a replayed edit does not share a card again after access was withdrawn', async () => {
  const { member, outsider } = await addOffice(server);
  const { id } = await save(member);
  const edit = { id, shareScope: 'company' as const, updatedAt: minutesFromNow(0) };
  await member.api.cards.edit(edit);
  await member.api.cards.share({ id, shareScope: 'private' });
  await member.api.cards.edit(edit);
  expect(await opens(outsider, { id })).toBe(false);
});

test('an old edit that arrives late does not share a card that was made private since', async () => {
  const { member, outsider } = await addOffice(server);
  const { id } = await save(member, { ...HONG, shareScope: 'team', updatedAt: minutesFromNow(-30) });
  await member.api.cards.share({ id, shareScope: 'private' });
  expect(
    await member.api.cards.edit({ id, title: '이사', shareScope: 'company', updatedAt: minutesFromNow(-10) }),
  ).toMatchObject({ title: '이사', shareScope: 'private', lostFields: ['shareScope'] });
  expect(await opens(outsider, { id })).toBe(false);
});

test('an extension that a full memo cannot take is refused, so that no card outgrows an edit', async () => {
  const { member } = await addOffice(server);
  const typed = { name: '홍길동', phone: '02-555-1234 내선 12', memo: '가'.repeat(20_000) };
  await expect(save(member, typed)).rejects.toThrow(/^memo: over 20000/);
  expect(
    await member.api.cards.importContacts({ contacts: [typed, HONG], shareScope: 'private' }),
  ).toMatchObject({
    failed: [{ index: 0, reason: 'too_long' }],
    created: [{ index: 1 }],
  });
});

test('search and the duplicate check follow an edit', async () => {
  const { member } = await addOffice(server);
  const { id } = await save(member);
  await member.api.cards.edit({ id, mobile: '010-9876-5432', updatedAt: minutesFromNow(1) });
  expect(await namesIn(member, { q: '9876' })).toEqual([HONG.name]);
  expect(await member.api.cards.findDuplicates({ mobile: HONG.mobile })).toEqual({ candidates: [] });
});

test('a selection is tagged and shared together, keeping what each card had', async () => {
  const { member, lead, outsider } = await addOffice(server);
  const ids = [
    (await save(member, { name: '가', tags: ['고객'], shareScope: 'custom', sharedWith: [lead.id] })).id,
    (await save(member, { name: '나' })).id,
  ];
  await member.api.cards.tagMany({ ids, tags: ['#전시회', '고객'] });
  await member.api.cards.shareMany({ ids, shareScope: 'team', sharedWith: [outsider.id] });
  expect((await member.api.cards.list({ q: '전시', order: 'name' })).items).toMatchObject([
    { tags: ['고객', '전시회'], shareScope: 'team', sharedWith: [lead.id, outsider.id] },
    { tags: ['전시회', '고객'], shareScope: 'team', sharedWith: [outsider.id] },
  ]);
  const tooMany = Array.from({ length: 29 }, (_, at) => `태그${at}`);
  await expect(member.api.cards.tagMany({ ids, tags: tooMany })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
