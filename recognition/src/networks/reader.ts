import { readFile } from 'node:fs/promises';
import { KINDS } from './alphabet';
import { loadPaddleReader, type Hanja } from './paddleReader';
import { rowsOf, type Runtime } from './runtime';

export const STRIP_HEIGHT = 48;
export const FRAME_WIDTH = 4;

const MODEL_FILE = new URL('../../models/line-reader.onnx', import.meta.url);

/** What the networks see in one narrow slice of a line. */
export interface Frame {
  /** The probability of each of `KINDS`, by our network and by Paddle's. Unless it is asked, Paddle agrees. */
  own: Float32Array;
  paddle: Float32Array;
  /** The probabilities of the initials, then the medials, then the finals. */
  jamo: Float32Array;
  hanja?: Hanja;
}

/**
 * Takes a line `STRIP_HEIGHT` high, from 0 for paper to 1 for ink. Paddle knows Hanja and has seen more
 * typefaces, but takes ten times as long.
 */
export type Reader = (ink: Float32Array, asksPaddle: boolean) => Promise<Frame[]>;

export async function loadReader(runtime: Runtime): Promise<Reader> {
  const readOwn = await runtime.load('reader', await readFile(MODEL_FILE));
  const readByPaddle = await loadPaddleReader(runtime);

  return async (ink, asksPaddle) => {
    const size = { width: ink.length / STRIP_HEIGHT, height: STRIP_HEIGHT };
    const [opinions, { frames }] = await Promise.all([
      asksPaddle ? readByPaddle(ink, size) : [],
      readOwn(ink.slice(), size),
    ]);
    return rowsOf(frames!).map((row, index, { length }) => {
      const own = row.subarray(0, KINDS.length);
      const opinion = opinions[Math.floor((index * opinions.length) / length)];
      return { own, jamo: row.subarray(KINDS.length), paddle: opinion?.kinds ?? own, hanja: opinion?.hanja };
    });
  };
}
