import { withLongSide } from '../geometry/points';
import { greyOf, resize, type Raster } from './raster';

const COARSE_SIDE = 120;
const FINE_SIDE = 720;
/** In grey levels. Below this the photo shows no shapes at all, sharp or not. */
const FAINTEST_SHAPE = 10;
const SOFT = 0.5;

/** A sharp edge is as steep from pixel to pixel in a large copy as in a small one. A blurred one is not. */
export async function isBlurred(photo: Raster): Promise<boolean> {
  const stepAt = async (side: number): Promise<number> =>
    steepestStep(await resize(photo, withLongSide(photo, side)));
  const coarse = await stepAt(COARSE_SIDE);
  return (
    coarse > FAINTEST_SHAPE &&
    (await stepAt(Math.min(FINE_SIDE, Math.max(photo.width, photo.height)))) < SOFT * coarse
  );
}

function steepestStep(raster: Raster): number {
  const grey = greyOf(raster);
  let steepest = 0;
  for (let pixel = raster.width; pixel < grey.length; pixel++) {
    const across = pixel % raster.width === 0 ? 0 : grey[pixel]! - grey[pixel - 1]!;
    steepest = Math.max(steepest, Math.abs(across), Math.abs(grey[pixel]! - grey[pixel - raster.width]!));
  }
  return steepest;
}
