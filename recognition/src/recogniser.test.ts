import { subscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { LIMITS } from '@inyeon/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createRecogniser, type Recogniser } from './index';

const sample = (name) => readFileSync(new URL(`../../dev/cards/${name}.jpg`, import.meta.url));
const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
const plain = (width, height, background = '#8a7a66') =>
  sharp({ create: { width, height, channels: 3, background } });
const trading = () => sharp(sample('trading')).resize(1200);

const TRADING = { name: '최나재', mobile: '+821045366622', email: 'njchoi@taeryun-commerce.co.kr' };
const BRITISH = {
  name: 'Gareth Kowalczyk',
  mobile: '+447862543159',
  email: 'gareth.kowalczyk@luminark.co.uk',
};

const connections = vi.fn();
let recogniser: Recogniser;
beforeAll(async () => {
  subscribe('net.client.socket', connections);
  vi.stubGlobal('fetch', connections);
  recogniser = await createRecogniser();
});

const recognise = async (image) => recogniser.recognise(await image.toBuffer());
const linesOf = async (bytes) => (await recogniser.readText(bytes)).lines.map((line) => line.text);

async function aspectOf(jpeg) {
  const { width, height } = await sharp(jpeg).metadata();
  return width / height;
}

describe('photos', () => {
  test.each([40, 90, 180, 270])('a Latin card turned by %i° is read and set level', async (angle) => {
    const card = await recognise(sharp(sample('british')).resize(1000).rotate(angle, { background: '#654' }));
    expect(card.fields).toMatchObject(BRITISH);
    expect(await aspectOf(card.image)).toBeCloseTo(1.8, 1);
  });

  test.each([
    ['a right EXIF orientation', () => trading().rotate(270).withMetadata({ orientation: 6 })],
    ['a wrong EXIF orientation', () => trading().withMetadata({ orientation: 8 })],
    ['PNG with a transparent border', () => trading().extend({ top: 80, background: '#0000' }).png()],
    ['16-bit grey PNG', () => trading().toColourspace('grey16').png()],
    ['WebP', () => trading().webp({ effort: 0, quality: 90 })],
    ['grey JPEG', () => trading().toColourspace('b-w')],
    ['CMYK JPEG', () => trading().toColourspace('cmyk')],
  ])('%s reads the same', async (_, image) => {
    expect((await recognise(image())).fields).toMatchObject(TRADING);
  });

  test('HEIC is known by its content', async () => {
    expect((await recogniser.recognise(fixture('trading.heic'))).fields).toMatchObject(TRADING);
  });

  test('light print on a dark card is read at 640 × 480', async () => {
    const { fields } = await recognise(sharp(sample('dentist')).resize(640));
    expect(fields).toMatchObject({ name: '이명윤', mobile: '+821045974623' });
  });

  test('a small card in a 12-megapixel frame is read from the full detail', async () => {
    const input = await sharp(sample('british')).resize(900).toBuffer();
    const frame = plain(4032, 3024).composite([{ input, left: 2300, top: 700 }]);
    const card = await recognise(frame.withMetadata({ orientation: 6 }).jpeg());
    expect(card.fields).toMatchObject(BRITISH);
    expect((await sharp(card.image).metadata()).width).toBeGreaterThan(850);
  });

  test('print behind the card is left out', async () => {
    const text = (await linesOf(fixture('on-a-document.jpg'))).join('\n');
    expect(text).toContain('010.9832.4253');
    expect(text).not.toMatch(/invoice|검수|424,000/);
  });

  test('a spaced name stands whole, apart from its small title and its Hanja', async () => {
    const lines = (await linesOf(sample('dark'))).map((line) => line.replaceAll(' ', ''));
    expect(lines).toEqual(expect.arrayContaining(['안미수', '安美洙']));
  });

  test('a QR code is decoded', async () => {
    const { codes } = await recogniser.readText(fixture('with-qr-code.jpg'));
    expect(codes).toEqual([expect.stringMatching(/^BEGIN:VCARD.*함현배/s)]);
  });

  test('cards read at the same time do not mix', async () => {
    const cards = await Promise.all(['trading', 'british'].map((name) => recogniser.recognise(sample(name))));
    expect(cards).toMatchObject([{ fields: TRADING }, { fields: BRITISH }]);
  });
});

describe('the card image', () => {
  test('a vertical, two-colour card is cropped to its own edges and stays vertical', async () => {
    const { image, thumbnail } = await recogniser.recognise(sample('florist'));
    expect(await aspectOf(image)).toBeCloseTo(50 / 90, 1);
    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', height: 360 });
  });

  test("an upside-down photo gives an upright image, in which a field's region holds its text", async () => {
    const { image, regions } = await recognise(trading().rotate(180));
    const { width, height } = await sharp(image).metadata();
    const [[left, top], , [right, bottom]] = regions.name.map(([x, y]) =>
      [x * width, y * height].map(Math.round),
    );
    expect(right).toBeLessThan(width / 2);
    const region = sharp(image).extract({ left, top, width: right - left, height: bottom - top });
    expect(
      await linesOf(
        await region.extend({ top: 200, bottom: 200, left: 300, right: 300, background: '#dde' }).toBuffer(),
      ),
    ).toEqual([TRADING.name]);
  });
});

describe('failures', () => {
  async function pngClaiming(side) {
    const png = await plain(8, 8).png().toBuffer();
    png.writeUInt32BE(side, 16);
    png.writeUInt32BE(side, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }
  const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

  test.each([
    ['an empty file', 'not_an_image', () => Buffer.alloc(0)],
    ['a text file', 'not_an_image', () => Buffer.from('BEGIN:VCARD')],
    ['an SVG drawing', 'not_an_image', () => Buffer.from('<svg width="90" height="50"></svg>')],
    ['half a JPEG', 'not_an_image', () => firstHalf(sample('trading'))],
    ['half a PNG', 'not_an_image', async () => firstHalf(await trading().png().toBuffer())],
    ['half a HEIC', 'not_an_image', () => firstHalf(fixture('trading.heic'))],
    ['too many pixels', 'image_too_large', () => pngClaiming(30_000)],
    ['too many bytes', 'image_too_large', () => Buffer.alloc(LIMITS.photoBytes + 1)],
    ['a single pixel', 'no_text', () => plain(1, 1).png().toBuffer()],
    ['a long, thin strip', 'no_text', () => plain(2000, 20).png().toBuffer()],
    ['a blank photo', 'no_text', () => plain(800, 600).jpeg().toBuffer()],
    [
      'a bare desk',
      'no_text',
      () => sharp(sample('construction')).extract({ left: 0, top: 1050, width: 500, height: 290 }).toBuffer(),
    ],
    ['a card out of focus', 'too_blurred', () => trading().blur(9).toBuffer()],
  ])('%s fails as %s', async (_, code, bytes) => {
    await expect(recogniser.recognise(await bytes())).rejects.toMatchObject({
      name: 'RecognitionError',
      code,
    });
  });
});

test('no connection is opened, and the runtime is told to send no telemetry', async () => {
  await recogniser.recognise(fixture('with-qr-code.jpg'));
  expect(connections).not.toHaveBeenCalled();
  expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
});
