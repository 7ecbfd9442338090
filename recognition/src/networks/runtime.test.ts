import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { FRAME_WIDTH, STRIP_HEIGHT } from './reader';
import { rowsOf, Runtime } from './runtime';

test('requests that wait in one thread each get their own answer, also after one that fails', async () => {
  const model = await readFile(new URL('../../models/line-reader.onnx', import.meta.url));
  const run = await new Runtime(1).load('reader', model);
  const countFrames = (frames, height = STRIP_HEIGHT) =>
    run(new Float32Array(frames * FRAME_WIDTH * height), { width: frames * FRAME_WIDTH, height }).then(
      (outputs) => rowsOf(outputs.frames).length,
      () => 'refused',
    );
  const answers = await Promise.all([countFrames(200), countFrames(8, 5), countFrames(6), countFrames(30)]);
  expect(answers).toEqual([200, 'refused', 6, 30]);
});
