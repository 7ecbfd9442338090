import type { Sharp } from 'sharp';
import { clamp } from '../statistics';
import type { RecognisedCard } from '../types';
import { toSharp, type Raster } from './raster';

const THUMBNAIL_SIDE = 360;
/** A dim photo is brightened until its lightest parts reach this level, within the limit. */
const PAPER_LEVEL = 240;
const MOST_GAIN = 1.9;
const SAMPLE_STEP = 61;

export type CardImages = Pick<RecognisedCard, 'image' | 'thumbnail'>;

export async function encodeCardImages(card: Raster, isUpsideDown: boolean): Promise<CardImages> {
  const bright = brightened(card);
  const finished = (): Sharp => toSharp(bright).rotate(isUpsideDown ? 180 : 0);
  const [image, thumbnail] = await Promise.all([
    finished().jpeg({ quality: 85, optimiseCoding: false }).toBuffer(),
    finished().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside' }).jpeg({ quality: 78 }).toBuffer(),
  ]);
  return { image, thumbnail };
}

/** sharp's own way goes through floats, and takes twice as long. */
function brightened(card: Raster): Raster {
  const gain = clamp(PAPER_LEVEL / lightestLevel(card), 1, MOST_GAIN);
  if (gain <= 1.05) return card;
  const levels = new Uint8ClampedArray(256).map((_, level) => level * gain);
  const words = new Uint32Array(Math.ceil(card.rgb.length / 4));
  const rgb = new Uint8Array(words.buffer, 0, card.rgb.length);
  rgb.set(card.rgb);
  replaceBytes(words, levels);
  return { ...card, rgb };
}

function replaceBytes(words: Uint32Array, by: Uint8ClampedArray): void {
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    words[at] =
      by[word & 255]! |
      (by[(word >> 8) & 255]! << 8) |
      (by[(word >> 16) & 255]! << 16) |
      (by[word >>> 24]! << 24);
  }
}

function lightestLevel({ rgb }: Raster): number {
  let lightest = 1;
  for (let at = 0; at < rgb.length; at += SAMPLE_STEP) lightest = Math.max(lightest, rgb[at]!);
  return lightest;
}
