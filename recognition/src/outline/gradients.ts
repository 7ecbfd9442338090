import { cornersOf, type Box } from '../geometry/boxes';
import { boundsOf, contains, type Size } from '../geometry/points';
import type { Raster } from '../photo/raster';

/** Sobel gradients of whichever colour channel changes most. A step of one level gives 4. */
export interface Gradients extends Size {
  dx: Int16Array;
  dy: Int16Array;
  strength: Float32Array;
}

/** Text is left out, since a row of letters would pass for a straight edge. */
export function gradientsOf({ rgb, width, height }: Raster, text: Box[]): Gradients {
  const dx = new Int16Array(width * height);
  const dy = new Int16Array(width * height);
  const strength = new Float32Array(width * height);
  const isText = maskOf(text, { width, height });
  const stride = 3 * width;
  for (let y = 1; y < height - 1; y++) {
    for (let pixel = y * width + 1; pixel < (y + 1) * width - 1; pixel++) {
      if (isText[pixel]) continue;
      let strongest = 0;
      for (let at = 3 * pixel; at < 3 * pixel + 3; at++) {
        const falling = rgb[at + stride + 3]! - rgb[at - stride - 3]!;
        const rising = rgb[at - stride + 3]! - rgb[at + stride - 3]!;
        const across = falling + rising + 2 * (rgb[at + 3]! - rgb[at - 3]!);
        const down = falling - rising + 2 * (rgb[at + stride]! - rgb[at - stride]!);
        if (across * across + down * down <= strongest) continue;
        strongest = across * across + down * down;
        dx[pixel] = across;
        dy[pixel] = down;
      }
      strength[pixel] = Math.sqrt(strongest);
    }
  }
  return { dx, dy, strength, width, height };
}

function maskOf(boxes: Box[], size: Size): Uint8Array {
  const mask = new Uint8Array(size.width * size.height);
  for (const box of boxes) {
    const ink = cornersOf({ ...box, width: box.width - box.height / 3, height: box.height * 0.8 });
    const { left, top, width, height } = boundsOf(ink);
    for (let y = Math.max(0, Math.ceil(top)); y < Math.min(size.height, top + height); y++) {
      for (let x = Math.max(0, Math.ceil(left)); x < Math.min(size.width, left + width); x++) {
        if (contains(ink, { x: x + 0.5, y: y + 0.5 })) mask[y * size.width + x] = 1;
      }
    }
  }
  return mask;
}
