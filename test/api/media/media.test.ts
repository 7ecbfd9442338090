import { existsSync } from 'node:fs';
import { readFile, readdir } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { once } from 'node:events';
import { LIMITS } from '@inyeon/contract';
import { daysAgo } from '@inyeon/server/db/queries';
import { keepHouse } from '@inyeon/server/housekeeping';
import { media } from '@inyeon/server/media/tables';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { addCompany, addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();
const { member, admin } = await addOffice(server);

const canvas = () => sharp({ create: { width: 1200, height: 600, channels: 3, background: 'white' } });
const store = (bytes, name) => member.upload('/media', { file: new File([bytes], name) });
const imageAt = async (path) => sharp(await (await member.request(path)).arrayBuffer()).metadata();

/** Sends the start of an upload that claims to be `length` bytes long. */
function beginUpload(length) {
  const headers = {
    authorization: `Bearer ${member.token}`,
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': length,
  };
  const request = httpRequest(`${server.url}/api/media`, { method: 'POST', headers }).on('error', () => {});
  request.write(
    `--b\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n${'x'.repeat(100_000)}`,
  );
  return request;
}

test("an unattached file is its uploader's alone", async () => {
  const { imageKey } = await store('비밀', 'note.txt');
  expect(await (await member.request(`/media/${imageKey}`)).text()).toBe('비밀');
  for (const other of [admin, (await addCompany(server)).admin]) {
    expect((await other.request(`/media/${imageKey}`)).status).toBe(404);
  }
});

test('a photo is served upright and without its EXIF, also as a thumbnail', async () => {
  const photo = await canvas()
    .withExif({ IFD0: { Artist: 'Somebody' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { key, isImage } = await store(photo, 'photo.bin');
  expect(isImage).toBe(true);
  const [full, thumbnail] = [await imageAt(`/media/${key}`), await imageAt(`/media/${key}?size=thumbnail`)];
  expect([full.width, full.height, full.exif]).toEqual([600, 1200, undefined]);
  expect([thumbnail.width, thumbnail.height, thumbnail.exif]).toEqual([240, 480, undefined]);
});

test('a HEIC photo is served as a JPEG, and is decoded once however many ask at the same time', async () => {
  const photo = await readFile(new URL('../../../recognition/fixtures/trading.heic', import.meta.url));
  const { width, height } = await sharp(photo).metadata();
  const { key } = await store(photo, 'IMG_0001.HEIC');
  const write = vi.spyOn(server.services.files, 'write');
  const [thumbnail, ...copies] = await Promise.all(
    ['thumbnail', 'full', 'full'].map((size) => imageAt(`/media/${key}?size=${size}`)),
  );
  for (const copy of copies) expect(copy).toMatchObject({ format: 'jpeg', width, height });
  expect(Math.max(thumbnail.width, thumbnail.height)).toBe(480);
  expect(write.mock.calls.map(([, , size]) => size)).toEqual(['full', 'thumbnail']);
});

test.each([
  ['page.html', '<script>alert(1)</script>'],
  [
    'logo.svg',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>alert(1)</script></svg>',
  ],
  ['disguised.png', '<html><script>alert(1)</script>'],
])('%s is only ever a download', async (name, content) => {
  const { headers } = await member.request(`/media/${(await store(content, name)).key}`);
  expect(headers.get('content-type')).toBe('application/octet-stream');
  expect(headers.get('content-disposition')).toMatch(/^attachment/);
  expect(headers.get('content-security-policy')).toContain('sandbox');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('a decomposed Hangul name comes back whole', async () => {
  const { key, name } = await store('내용', '휴가 신청서.hwp'.normalize('NFD'));
  expect(name).toBe('휴가 신청서.hwp');
  const { headers } = await member.request(`/media/${key}`);
  expect(headers.get('content-disposition')).toContain(`filename*=UTF-8''${encodeURIComponent(name)}`);
});

test('a file over the limit is refused before it has been sent', async () => {
  const request = beginUpload(LIMITS.fileBytes * 2);
  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(413);
  request.destroy();
});

test('an upload that breaks off leaves nothing behind', async () => {
  const incoming = () => readdir(server.services.files.incoming);
  const request = beginUpload(1_000_000);
  await expect.poll(incoming).toHaveLength(1);
  request.destroy();
  await expect.poll(incoming).toEqual([]);
});

test('a form without its file names the field', async () => {
  await expect(member.upload('/media', { other: new File(['a'], 'a') })).rejects.toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining('"file"'),
  });
});

test('a file that was never attached is erased after a day', async () => {
  const [old, fresh] = [await store('a', 'old.txt'), await store('b', 'fresh.txt')];
  await server.db
    .update(media)
    .set({ createdAt: daysAgo(2) })
    .where(eq(media.key, old.key));
  await keepHouse(server.services);
  expect(existsSync(server.services.files.pathOf(old.key))).toBe(false);
  expect((await member.request(`/media/${old.key}`)).status).toBe(404);
  expect((await member.request(`/media/${fresh.key}`)).status).toBe(200);
});
