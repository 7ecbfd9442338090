import type { Sharp } from 'sharp';
import type { RecognisedCard } from '../types';
import { toSharp, type Raster } from './raster';

const THUMBNAIL_SIDE = 360;

export async function encodeCardImages(
  card: Raster,
  isUpsideDown: boolean,
): Promise<Pick<RecognisedCard, 'image' | 'thumbnail'>> {
  const upright = (): Sharp => toSharp(card).rotate(isUpsideDown ? 180 : 0);
  const [image, thumbnail] = await Promise.all([
    upright().jpeg({ quality: 85 }).toBuffer(),
    upright().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside' }).jpeg({ quality: 78 }).toBuffer(),
  ]);
  return { image, thumbnail };
}
