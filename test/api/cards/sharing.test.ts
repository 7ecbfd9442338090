import { handOverCards } from '@inyeon/server/cards/sharing/handover';
import { cards } from '@inyeon/server/cards/tables';
import { users } from '@inyeon/server/company/tables';
import { exclusively } from '@inyeon/server/db/queries';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addCompany, addOffice, addTeam } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, addCapture, lockedForm, mediaStatus, namesIn, opens, save } from './support';

const server = await suiteServer();
const { db } = server;

test('acceptance check 6: the lead sees a lead-scope card, and a teammate only its name and company', async () => {
  const { member, lead, teammate, admin } = await addOffice(server);
  const card = await save(member, { ...HONG, shareScope: 'lead' });
  expect((await lead.api.cards.list({ book: 'team' })).items).toEqual([{ ...card, inMyBook: false }]);
  expect((await teammate.api.cards.list({ book: 'team' })).items).toEqual([lockedForm(card)]);
  expect(await admin.api.cards.get({ id: card.id })).toEqual(lockedForm(card));
});

test('acceptance check 7: an approved request opens the card and keeps its scope', async () => {
  const { member, lead, teammate } = await addOffice(server);
  const { id } = await save(member, { ...HONG, shareScope: 'lead' });
  const request = await teammate.api.shareRequests.create({ id });
  expect(await teammate.api.shareRequests.create({ id })).toEqual(request);
  expect(await teammate.api.cards.get({ id })).toMatchObject({ locked: true, requested: true });
  expect((await member.api.shareRequests.list({})).items).toEqual([request]);
  expect(await member.api.shareRequests.countOpen()).toEqual({ count: 1 });
  expect(await lead.api.shareRequests.countOpen()).toEqual({ count: 0 });

  await member.api.shareRequests.decide({ id: request.id, state: 'approved' });
  expect(await teammate.api.cards.get({ id })).toMatchObject({
    mobile: '+821023456789',
    shareScope: 'lead',
    inMyBook: true,
  });
  expect(await opens(lead, { id })).toBe(true);
  expect(await member.api.shareRequests.countOpen()).toEqual({ count: 0 });
});

test('only the owner or an admin decides, once, and the requester sees the outcome and may ask again', async () => {
  const { member, lead, teammate, admin } = await addOffice(server);
  const stranger = (await addCompany(server)).admin;
  const card = await save(member);
  const { id } = await teammate.api.shareRequests.create({ id: card.id });
  for (const [person, code] of [
    [teammate, 'not_owner'],
    [lead, 'not_owner'],
    [stranger, 'not_found'],
  ] as const) {
    await expect(person.api.shareRequests.decide({ id, state: 'approved' })).rejects.toMatchObject({ code });
  }
  await admin.api.shareRequests.decide({ id, state: 'refused' });
  await expect(member.api.shareRequests.decide({ id, state: 'refused' })).resolves.toMatchObject({ id });
  await expect(member.api.shareRequests.decide({ id, state: 'approved' })).rejects.toMatchObject({
    code: 'already_decided',
  });
  expect((await teammate.api.shareRequests.list({ box: 'sent' })).items).toMatchObject([
    { state: 'refused' },
  ]);
  expect(await teammate.api.cards.get({ id: card.id })).toEqual(lockedForm(card));

  const again = await teammate.api.shareRequests.create({ id: card.id });
  await admin.api.shareRequests.decide({ id: again.id, state: 'approved' });
  expect(await db.select().from(cards).where(eq(cards.id, card.id))).toMatchObject([
    { shareScope: 'custom', sharedWith: [teammate.id], addedBy: [admin.id] },
  ]);
});

test('widening the scope answers the requests of those whom it lets in', async () => {
  const { member, teammate, outsider } = await addOffice(server);
  const { id } = await save(member);
  for (const person of [teammate, outsider]) await person.api.shareRequests.create({ id });
  await member.api.cards.share({ id, shareScope: 'team' });
  expect((await member.api.shareRequests.list({ open: true })).items).toMatchObject([
    { requesterId: outsider.id },
  ]);
  expect((await teammate.api.shareRequests.list({ box: 'sent' })).items).toMatchObject([
    { state: 'approved' },
  ]);
});

test('private empties the list, adding a person makes it custom, and neither touches updatedAt', async () => {
  const { member, outsider } = await addOffice(server);
  const { id, updatedAt } = await save(member);
  expect(
    await member.api.cards.edit({
      id,
      sharedWith: [outsider.id, member.id],
      updatedAt: new Date().toISOString(),
    }),
  ).toMatchObject({ shareScope: 'custom', sharedWith: [outsider.id], updatedAt });
  expect(await member.api.cards.share({ id, shareScope: 'team' })).toMatchObject({
    sharedWith: [outsider.id],
  });
  expect(await member.api.cards.share({ id, shareScope: 'private' })).toMatchObject({
    sharedWith: [],
    updatedAt,
  });
  expect(await opens(outsider, { id })).toBe(false);
});

test('a card cannot be shared with a person of another company', async () => {
  const { member } = await addOffice(server);
  const stranger = (await addCompany(server)).admin;
  await expect(
    save(member, { ...HONG, shareScope: 'custom', sharedWith: [stranger.id] }),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect(await namesIn(member, { book: 'my' })).toEqual([]);
});

test("only the owner changes a card, and another company's id is as missing as any", async () => {
  const { member, admin } = await addOffice(server);
  const stranger = (await addCompany(server)).admin;
  const card = await save(member, { ...HONG, shareScope: 'company' });
  const { id, updatedAt } = card;
  for (const [{ api }, code] of [
    [admin, 'not_owner'],
    [stranger, 'not_found'],
  ] as const) {
    await expect(api.cards.edit({ id, name: '임꺽정', updatedAt })).rejects.toMatchObject({ code });
    await expect(api.cards.share({ id, shareScope: 'private' })).rejects.toMatchObject({ code });
    await expect(api.cards.history({ id })).rejects.toMatchObject({ code });
    await expect(api.cards.delete({ id })).rejects.toMatchObject({ code });
    expect(await api.cards.shareMany({ ids: [id], shareScope: 'private' })).toEqual({ ids: [] });
    expect(await api.cards.tagMany({ ids: [id], tags: ['x'] })).toEqual({ ids: [] });
    expect(await api.cards.deleteMany({ ids: [id] })).toEqual({ ids: [] });
  }
  await expect(stranger.api.cards.get({ id })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.api.cards.bookmark({ id, inMyBook: true })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.api.shareRequests.create({ id })).rejects.toMatchObject({ status: 404 });
  expect(await member.api.cards.get({ id })).toEqual(card);
});

test('the image follows the card, and the uncropped photo is for the owner alone', async () => {
  const { member, teammate, outsider } = await addOffice(server);
  const { id: captureId, imageKey, photoKey } = await addCapture(server, member);
  const { id } = await save(member, { ...HONG, shareScope: 'team', captureId });
  const statuses = (key: string) =>
    Promise.all([member, teammate, outsider].map((person) => mediaStatus(person, key)));
  expect(await statuses(imageKey)).toEqual([200, 200, 404]);
  expect(await statuses(photoKey)).toEqual([200, 404, 404]);
  expect(await teammate.api.cards.get({ id })).toMatchObject({ imageKey, photoKey: null });
  await member.api.cards.delete({ id });
  expect(await statuses(imageKey)).toEqual([404, 404, 404]);
});

test('a handover to another team lists the active people who would have lost each card', async () => {
  const { member, lead, teammate, outsider, company } = await addOffice(server);
  const heir = (await addTeam(server, company.id, '영업2팀', '한지우')).lead;
  await save(member, { name: '가', shareScope: 'team' });
  await save(member, { name: '나', shareScope: 'lead', sharedWith: [heir.id, outsider.id] });
  const { updatedAt } = await save(member, { name: '다' });
  await db.update(users).set({ status: 'suspended' }).where(eq(users.id, member.id));

  expect(await exclusively(db, company.id, (tx) => handOverCards(tx, member, heir))).toBe(3);
  const { items } = await heir.api.cards.list({ book: 'my', order: 'name' });
  expect(items.map((card) => new Set(card.sharedWith))).toEqual([
    new Set([lead.id, teammate.id]),
    new Set([lead.id, outsider.id]),
    new Set(),
  ]);
  expect(items[2]).toMatchObject({ ownerId: heir.id, shareScope: 'private', updatedAt });
  expect(await namesIn(teammate, { book: 'company', canOpen: true })).toEqual(['가']);
});
