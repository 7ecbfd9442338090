import { randomBytes } from 'node:crypto';
import { PassThrough, Writable } from 'node:stream';
import { expect, test } from 'vitest';
import { sheetXml } from './parts';
import type { Sheet } from './parts';
import { writeWorkbook } from './workbook';

const sheetOf = (batches: Sheet['batches']): Sheet => ({
  name: 'Sheet',
  columns: [{ heading: 'a', width: 9 }],
  batches,
});

test('rows are read no faster than the destination takes them', async () => {
  const BATCH_BYTES = 16_000;
  let [made, taken, mostAhead] = [0, 0, 0];
  function* incompressible() {
    for (; made < 300 * BATCH_BYTES; made += BATCH_BYTES) {
      mostAhead = Math.max(mostAhead, made - taken);
      yield [[randomBytes(BATCH_BYTES).toString('base64')]];
    }
  }
  const slow = new Writable({
    write(chunk, _encoding, done) {
      taken += chunk.length;
      setTimeout(done, 1);
    },
  });
  await writeWorkbook([sheetOf(incompressible())], slow);
  expect(taken).toBeGreaterThan(made);
  expect(mostAhead).toBeLessThan(made / 3);
});

test('a failure while reading rows breaks the file off rather than ending it as if whole', async () => {
  function* failing() {
    yield [['one']];
    throw new Error('connection lost');
  }
  const destination = new PassThrough().resume();
  await expect(writeWorkbook([sheetOf(failing())], destination)).rejects.toThrow('connection lost');
  expect(destination.writableFinished).toBe(false);
});

test('characters that XML cannot hold, and text that looks like their spelling, are spelled out', async () => {
  let xml = '';
  for await (const part of sheetXml(sheetOf([[['a\u000Bb _x0041_']]]))) xml += part;
  expect(xml).toContain('>a_x000B_b _x005F_x0041_<');
});
