import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import { RecognitionError } from './errors';
import { extractFields } from './fields';
import { flattenCard } from './flatCard';
import { loadDetector } from './networks/detector';
import { loadReader } from './networks/reader';
import { Runtime } from './networks/runtime';
import { isBlurred } from './photo/blur';
import { encodeCardImages, type CardImages } from './photo/cardImages';
import { decodePhoto, type Photo } from './photo/decode';
import { loadQrReader } from './qrCodes';
import { startReading } from './reading/readCard';
import { meanOf, sumOf } from './statistics';
import type { CardText, RecognisedCard, TextLine } from './types';

const DEFAULT_THREADS = 2;
const WARM_UP_PHOTO = new URL('../models/warm-up.jpg', import.meta.url);
const CLEAR_LINE = 0.8;
const FEWEST_CLEAR_LETTERS = 3;

export interface RecogniserOptions {
  /** How many cores to use. Each holds its own copy of the networks. */
  threads?: number;
}

/** Both methods throw `RecognitionError` when the photo is at fault. Calls may overlap. */
export interface Recogniser {
  recognise(bytes: Buffer): Promise<RecognisedCard>;
  readText(bytes: Buffer): Promise<CardText>;
}

/** A card that has been found and turned upright, and is being read. */
interface OpenCard {
  text: Promise<CardText>;
  encodeImages(): Promise<CardImages>;
}

export async function createRecogniser({
  threads = Math.min(DEFAULT_THREADS, availableParallelism()),
}: RecogniserOptions = {}): Promise<Recogniser> {
  if (!Number.isInteger(threads) || threads < 1)
    throw new RangeError('threads must be a whole number from 1 up.');
  sharp.concurrency(threads);
  const runtime = new Runtime(threads);
  const reader = await loadReader(runtime);
  const detector = await loadDetector(runtime);
  const readCodes = await loadQrReader();

  async function open(photo: Photo): Promise<OpenCard> {
    const { raster, boxes } = await flattenCard(detector, photo);
    const reading = await startReading(reader, raster, boxes);
    const text = Promise.all([reading.lines, readCodes(raster)]).then(async ([lines, codes]) => {
      if (codes.length > 0 || hasClearText(lines))
        return { width: raster.width, height: raster.height, lines, codes };
      throw new RecognitionError((await isBlurred(raster)) ? 'too_blurred' : 'no_text');
    });
    return { text, encodeImages: () => encodeCardImages(raster, reading.isUpsideDown) };
  }

  /** Cards are found by their text, so a code that stands alone, as on another phone's screen, is sought apart. */
  async function read<Result>(bytes: Buffer, finish: (card: OpenCard) => Promise<Result>): Promise<Result> {
    const photo = await decodePhoto(bytes);
    return finish(await open(photo)).catch(async (failure: unknown) => {
      const { overview } = photo;
      const codes = failure instanceof RecognitionError ? await readCodes(overview) : [];
      if (codes.length === 0) throw failure;
      const text = Promise.resolve({ width: overview.width, height: overview.height, lines: [], codes });
      return finish({ text, encodeImages: () => encodeCardImages(overview, false) });
    });
  }

  const recogniser: Recogniser = {
    readText: (bytes) => read(bytes, ({ text }) => text),
    recognise: (bytes) =>
      read(bytes, async ({ text, encodeImages }) => {
        const [reading, images] = await Promise.all([text.then(extractFields), encodeImages()]);
        return { ...reading, ...images };
      }),
  };
  await recogniser.recognise(await readFile(WARM_UP_PHOTO));
  return recogniser;
}

/** Wood grain and smudges read as stray, doubtful letters. */
function hasClearText(lines: TextLine[]): boolean {
  const clear = lines.filter(({ confidences }) => meanOf(confidences, Number) > CLEAR_LINE);
  return (
    sumOf(clear, ({ text }) => text.match(/[가-힣]|\w{3}/g)?.join('').length ?? 0) >= FEWEST_CLEAR_LETTERS
  );
}
