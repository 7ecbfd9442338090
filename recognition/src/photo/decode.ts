import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { LIMITS } from '@inyeon/contract';
import sharp, { type Sharp } from 'sharp';
import { RecognitionError } from '../errors';
import { boundsOf, mapQuad, withLongSide, type Quad, type Size } from '../geometry/points';
import { clamp } from '../statistics';
import { resize, stretch, toRaster, type Raster } from './raster';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const SMALLEST_SIDE = 16;
const LARGEST_WORKING_SIDE = 2048;
/** From this factor up, sharp has libjpeg decode at half size, which is several times faster. */
const CHEAP_SHRINK = 3;
const SMALLEST_WORKING_SIDE = 1280;
/** Below this many pixels across a card, its small print suffers. */
const ENOUGH_CARD_SIDE = 760;
const CLOSE_UP_SIDE = 1600;
const SKETCH_SIDE = 448;

// Each photo is seen once, so the cache would only hold memory.
sharp.cache(false);

/** A card's corners, and the pixels that they refer to. */
export interface CardView {
  raster: Raster;
  corners: Quad;
}

export interface Photo {
  /** The whole photo at a size that is quick to work on. */
  overview: Raster;
  /** The same, only large enough to find the card in. */
  sketch: Raster;
  /** A part of the overview, decoded again if it is small there and the file holds more detail. */
  closeUp(corners: Quad): Promise<CardView>;
}

interface Source extends Size {
  open(): Sharp;
  isJpeg?: boolean;
}

export async function decodePhoto(bytes: Buffer): Promise<Photo> {
  try {
    const source = await inspect(bytes);
    const side = workingSide(Math.max(source.width, source.height));
    const { width, height } = withLongSide(source, side);
    if (Math.min(width, height) < SMALLEST_SIDE) throw new RecognitionError('no_text');
    const decoding = shrink(source.open(), side);
    const sketchSize = withLongSide(source, SKETCH_SIDE);
    // libjpeg decodes a small copy of a modest photo as fast as the large one shrinks, and need not wait for it.
    const [overview, sketch] = await Promise.all([
      decoding,
      source.isJpeg && width === source.width
        ? stretch(source.open().toColourspace('srgb'), sketchSize)
        : decoding.then((whole) => resize(whole, sketchSize)),
    ]);
    return { overview, sketch, closeUp: (corners) => closeUp(source, { raster: overview, corners }) };
  } catch (cause) {
    throw cause instanceof RecognitionError ? cause : new RecognitionError('not_an_image', { cause });
  }
}

async function inspect(bytes: Buffer): Promise<Source> {
  if (bytes.length > LIMITS.photoBytes) throw new RecognitionError('image_too_large');
  // Some phones write JPEGs that libjpeg warns about and yet decodes whole.
  // Applying a phone's colour profile would double the decoding time for a barely visible change.
  const open = (): Sharp =>
    sharp(bytes, { autoOrient: true, ignoreIcc: true, failOn: 'truncated', limitInputPixels: false });
  const { format, compression, autoOrient: size } = await open().metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new RecognitionError('not_an_image');
  if (size.width * size.height > LIMITS.photoPixels) throw new RecognitionError('image_too_large');
  return compression === 'hevc' ? decodeHeic(bytes) : { ...size, open, isJpeg: format === 'jpeg' };
}

/**
 * Prebuilt sharp reads a HEIC file's header but not its pixels. libheif gets a thread that ends with the
 * job, because it prints to standard output and never gives its memory back.
 */
async function decodeHeic(bytes: Buffer): Promise<Source> {
  const worker = new Worker(new URL('heicThread.mjs', import.meta.url), {
    workerData: bytes,
    execArgv: [],
    stdout: true,
  });
  const [{ data, width, height }] = (await once(worker, 'message')) as [Size & { data: Uint8ClampedArray }];
  return { width, height, open: () => sharp(data, { raw: { width, height, channels: 4 } }) };
}

function workingSide(side: number): number {
  const cheapSide = Math.floor(side / CHEAP_SHRINK);
  return Math.min(LARGEST_WORKING_SIDE, cheapSide >= SMALLEST_WORKING_SIDE ? cheapSide : side);
}

function shrink(image: Sharp, side: number): Promise<Raster> {
  return toRaster(
    image
      .resize(side, side, { fit: 'inside', kernel: 'cubic', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb'),
  );
}

async function closeUp(source: Source, view: CardView): Promise<CardView> {
  const gain = source.width / view.raster.width;
  const area = boundsOf(
    view.corners.map(({ x, y }) => ({
      x: clamp(Math.round(x * gain), 0, source.width),
      y: clamp(Math.round(y * gain), 0, source.height),
    })),
  );
  const isSharpEnough = gain < 1.3 || Math.max(area.width, area.height) / gain >= ENOUGH_CARD_SIDE;
  if (isSharpEnough || Math.min(area.width, area.height) < SMALLEST_SIDE) return view;
  const raster = await shrink(source.open().extract(area), CLOSE_UP_SIDE);
  const scale = raster.width / area.width;
  const corners = mapQuad(view.corners, ({ x, y }) => ({
    x: (x * gain - area.left) * scale,
    y: (y * gain - area.top) * scale,
  }));
  return { raster, corners };
}
