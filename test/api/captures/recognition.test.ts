import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { captures } from '@inyeon/server/captures/tables';
import { daysAgo } from '@inyeon/server/db/queries';
import { keepHouse } from '@inyeon/server/housekeeping';
import { media } from '@inyeon/server/media/tables';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { blankPhoto, capture, samplePhoto, untilRead } from '../../support/sampleCards';
import { suiteServer } from '../suiteServer';

const server = await suiteServer({ recognise: true });
const { db } = server;

test('a photo is read into fields, with the flattened card as its image', async () => {
  const { member, admin } = await addOffice(server);
  const job = await capture(member);
  expect(job).toMatchObject({
    state: 'review',
    error: null,
    duplicates: [],
    fields: { name: '함새롬', companyName: '(주)광휘건설', mobile: '+821040257294' },
  });

  const { width, height } = await sharp(
    await (await member.request(`/media/${job.imageKey}`)).arrayBuffer(),
  ).metadata();
  expect(width / height).toBeGreaterThan(1.5);
  expect((await admin.request(`/media/${job.imageKey}`)).status).toBe(404);
  await expect(admin.api.captures.get({ id: job.id })).rejects.toMatchObject({ status: 404 });
});

test('a photo with no text fails with that cause, and can be tried again', async () => {
  const { member } = await addOffice(server);
  const { id, ...failed } = await capture(member, await blankPhoto());
  expect(failed).toMatchObject({ state: 'failed', error: 'no_text' });
  expect(await member.api.captures.retry({ id })).toMatchObject({ state: 'queued', error: null });
  expect(await untilRead(member, id)).toMatchObject({ state: 'failed', error: 'no_text' });
});

test('a photo that is cut short fails as no image', async () => {
  const { member } = await addOffice(server);
  expect(await capture(member, new File([samplePhoto().slice(0, 5_000)], 'cut.jpg'))).toMatchObject({
    state: 'failed',
    error: 'not_an_image',
  });
});

test.each([
  ['text', async () => 'hello', 'not_an_image'],
  ['an empty file', async () => '', 'not_an_image'],
  ['over 25 MB', async () => new Uint8Array(25 * 2 ** 20 + 1), 'image_too_large'],
  ['over 110 megapixels', claimHugeSize, 'image_too_large'],
])('%s is refused at once, and nothing is kept', async (_case, bytes, code) => {
  const { member } = await addOffice(server);
  await expect(
    member.upload('/captures', { image: new File([await bytes()], 'card.jpg') }),
  ).rejects.toMatchObject({ code });
  expect(await db.$count(media, eq(media.uploadedBy, member.id))).toBe(0);
});

async function claimHugeSize() {
  const jpeg = Buffer.from(await (await blankPhoto()).arrayBuffer());
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(12_000, frameHeader + 5);
  jpeg.writeUInt16BE(12_000, frameHeader + 7);
  return jpeg;
}

test('one id sent many times is one capture, and stays discarded', async () => {
  const { member, teammate } = await addOffice(server);
  const form = { image: await blankPhoto(), id: randomUUID() };
  await Promise.all(Array.from({ length: 6 }, () => member.upload('/captures', form)));
  expect((await member.api.captures.list({})).items.map(({ id }) => id)).toEqual([form.id]);
  expect(await db.$count(media, eq(media.uploadedBy, member.id))).toBe(1);
  await expect(teammate.upload('/captures', form)).rejects.toMatchObject({ status: 404 });

  await member.api.captures.discard({ id: form.id });
  await member.api.captures.discard({ id: form.id });
  await expect(member.upload('/captures', form)).rejects.toMatchObject({ code: 'capture_finished' });
  expect((await member.api.captures.list({})).items).toEqual([]);
});

test('a discarded capture is erased after a day, and an unfinished one is kept', async () => {
  const { member } = await addOffice(server);
  const [dropped, kept] = [await capture(member), await capture(member)];
  await member.api.captures.discard({ id: dropped.id });
  await db
    .update(media)
    .set({ createdAt: daysAgo(2) })
    .where(eq(media.uploadedBy, member.id));
  await db
    .update(captures)
    .set({ finishedAt: daysAgo(2) })
    .where(eq(captures.id, dropped.id));
  await keepHouse(server.services);

  const [row] = await db.select().from(captures).where(eq(captures.id, dropped.id));
  const onDisk = (key) => existsSync(server.services.files.pathOf(key));
  expect([row.ocrJson, onDisk(row.photoKey), onDisk(row.imageKey), onDisk(kept.imageKey)]).toEqual([
    null,
    false,
    false,
    true,
  ]);
});

test('one person shot twice in a run is caught, and becomes a duplicate once the first is saved', async () => {
  const { member } = await addOffice(server);
  const form = { batchId: randomUUID() };
  const [first, other, second] = [
    await capture(member, samplePhoto(), form),
    await capture(member, samplePhoto('trading'), form),
    await capture(member, samplePhoto(), form),
  ];
  expect([first, other, second].map(({ repeatOfId }) => repeatOfId)).toEqual([null, null, first.id]);

  const card = await member.api.cards.create({
    ...first.fields,
    captureId: first.id,
    source: 'camera',
    shareScope: 'team',
  });
  expect((await member.api.captures.list({})).items).toMatchObject([
    { state: 'saved', cardId: card.id },
    { duplicates: [] },
    { repeatOfId: null, duplicates: [{ id: card.id, reasons: ['mobile', 'email', 'nameAndCompany'] }] },
  ]);
});

test('a capture that asked for a locked match stays in the queue and shows the answer', async () => {
  const { member, outsider } = await addOffice(server);
  const card = await outsider.api.cards.create({
    name: '함 과장',
    mobile: '010-4025-7294',
    source: 'manual',
    shareScope: 'private',
  });
  const { id, duplicates } = await capture(member);
  expect(duplicates).toEqual([
    { id: card.id, locked: true, name: '함 과장', companyName: '', requested: false, reasons: [] },
  ]);

  const request = await member.api.shareRequests.create({ id: card.id, captureId: id });
  expect(await member.api.captures.get({ id })).toMatchObject({ state: 'review', shareRequest: 'open' });
  await outsider.api.shareRequests.decide({ id: request.id, state: 'refused' });
  expect(await member.api.captures.get({ id })).toMatchObject({ state: 'review', shareRequest: 'refused' });
});
