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
  const gain = clamp(PAPER_LEVEL / lightestLevel(card), 1, MOST_GAIN);
  const finished = (): Sharp => {
    const upright = toSharp(card).rotate(isUpsideDown ? 180 : 0);
    return gain > 1.05 ? upright.linear(gain) : upright;
  };
  const [image, thumbnail] = await Promise.all([
    finished().jpeg({ quality: 85, optimiseCoding: false }).toBuffer(),
    finished().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside' }).jpeg({ quality: 78 }).toBuffer(),
  ]);
  return { image, thumbnail };
}

function lightestLevel({ rgb }: Raster): number {
  let lightest = 1;
  for (let at = 0; at < rgb.length; at += SAMPLE_STEP) lightest = Math.max(lightest, rgb[at]!);
  return lightest;
}
