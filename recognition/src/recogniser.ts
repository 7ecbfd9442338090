import { availableParallelism } from 'node:os';
import { RecognitionError } from './errors';
import { extractFields } from './fields';
import { flattenCard } from './flatCard';
import { loadDetector } from './networks/detector';
import { loadReader } from './networks/reader';
import { encodeCardImages } from './photo/cardImages';
import { decodePhoto } from './photo/decode';
import type { Raster } from './photo/raster';
import { loadQrReader } from './qrCodes';
import { readCard } from './reading/readCard';
import type { CardText, RecognisedCard } from './types';

const DEFAULT_THREADS = 2;

export interface RecogniserOptions {
  /** How many cores one card may use. */
  threads?: number;
}

/** Both methods keep the calling thread busy, and throw `RecognitionError` when the photo is at fault. */
export interface Recogniser {
  recognise(bytes: Buffer): Promise<RecognisedCard>;
  readText(bytes: Buffer): Promise<CardText>;
}

export async function createRecogniser({
  threads = Math.min(DEFAULT_THREADS, availableParallelism()),
}: RecogniserOptions = {}): Promise<Recogniser> {
  const [detector, reader, readCodes] = await Promise.all([
    loadDetector(threads),
    loadReader(threads),
    loadQrReader(),
  ]);

  async function read(bytes: Buffer): Promise<{ text: CardText; raster: Raster; isUpsideDown: boolean }> {
    const { raster, boxes } = await flattenCard(detector, await decodePhoto(bytes));
    const [codes, { lines, isUpsideDown }] = await Promise.all([
      readCodes(raster),
      readCard(reader, raster, boxes),
    ]);
    if (lines.length === 0 && codes.length === 0)
      throw new RecognitionError(boxes.length > 2 ? 'too_blurred' : 'no_text');
    return { text: { width: raster.width, height: raster.height, lines, codes }, raster, isUpsideDown };
  }

  return {
    readText: async (bytes) => (await read(bytes)).text,
    async recognise(bytes) {
      const { text, raster, isUpsideDown } = await read(bytes);
      return {
        ...extractFields(text),
        ...(await encodeCardImages(raster, isUpsideDown)),
      };
    },
  };
}
