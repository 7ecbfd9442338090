import { mediaPath } from '@inyeon/contract';
import { daysAgo } from '@inyeon/server/db/queries';
import { keepHouse } from '@inyeon/server/housekeeping';
import { media } from '@inyeon/server/media/tables';
import { expect, test } from 'vitest';
import { addCompany, addOffice } from '../../support/people';
import { blankPhoto } from '../../support/sampleCards';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

const upload = async (person, file?) =>
  (await person.upload('/media', { file: file ?? (await blankPhoto()) })).key;

test("the company's pictures are kept, and shown to its staff alone, until they are replaced", async () => {
  const { admin, member } = await addOffice(server);
  const stranger = (await addCompany(server)).admin;
  const keys = [await upload(admin), await upload(admin), await upload(admin), await upload(admin)];
  const [replaced, logoUrl, bgUrl, iconUrl] = keys.map((key) => mediaPath(key));
  await admin.api.admin.changeCompany({ logoUrl: replaced, bgUrl, introText: '소개' });
  await admin.api.admin.changeCompany({ logoUrl });
  await admin.api.addOns.create({ label: '결재', webUrl: 'example.com', iconUrl });
  await server.db.update(media).set({ createdAt: daysAgo(2) });
  await keepHouse(server.services);

  expect((await member.api.me.get()).company).toMatchObject({ logoUrl, bgUrl, introText: '소개' });
  const statuses = (person) =>
    Promise.all(keys.map(async (key) => (await person.request(`/media/${key}`)).status));
  expect(await statuses(member)).toEqual([404, 200, 200, 200]);
  expect(await statuses(stranger)).toEqual([404, 404, 404, 404]);
});

test("a logo cannot be a colleague's file, a document or an outside address", async () => {
  const { admin, member } = await addOffice(server);
  for (const [logoUrl, code] of [
    [mediaPath(await upload(member)), 'not_found'],
    [mediaPath(await upload(admin, new File(['text'], 'logo.png'))), 'not_an_image'],
    ['https://example.com/logo.png', 'invalid_input'],
  ]) {
    await expect(admin.api.admin.changeCompany({ logoUrl })).rejects.toMatchObject({ code });
  }
});

test('the points rule takes 0 to 1,000 and applies to the next card', async () => {
  const { admin, member } = await addOffice(server);
  for (const pointsPerNewCard of [-1, 1.5, 1001]) {
    await expect(admin.api.admin.changeCompany({ pointsPerNewCard })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  }
  await admin.api.admin.changeCompany({ pointsPerNewCard: 1000 });
  await member.api.cards.create({ name: '한서윤', source: 'manual', shareScope: 'private' });
  expect((await admin.api.users.list({ order: 'points' })).items[0]).toMatchObject({
    id: member.id,
    points: 1000,
    cardCount: 1,
  });
});

test('tiles start as Directory and Forms, and can be added, changed, ordered and removed', async () => {
  const { admin, member } = await addOffice(server);
  const [directory, forms] = (await member.api.addOns.list()).items;
  expect([directory.service, forms.service]).toEqual(['directory', 'forms']);

  const { id } = await admin.api.addOns.create({ label: '결재', deepLink: 'approval://inbox' });
  await admin.api.addOns.reorder({ ids: [id] });
  await admin.api.addOns.replace({ id, label: '전자결재', webUrl: ' example.com/approval ' });
  await admin.api.addOns.delete({ id: directory.id });
  await admin.api.addOns.create({ service: 'notice' });
  expect((await member.api.addOns.list()).items).toMatchObject([
    { label: '전자결재', deepLink: null, webUrl: 'https://example.com/approval' },
    { service: 'forms' },
    { service: 'notice' },
  ]);

  for (const tile of [
    { label: 'x' },
    { label: 'x', deepLink: 'javascript:alert(1)' },
    { webUrl: 'example.com' },
  ]) {
    await expect(admin.api.addOns.create(tile)).rejects.toMatchObject({ code: 'invalid_input' });
    await expect(admin.api.addOns.replace({ ...tile, id })).rejects.toMatchObject({ code: 'invalid_input' });
  }
});
