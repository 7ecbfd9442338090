import { cornersOf, type Box } from '../geometry/boxes';
import { boundsOf, contains, type Size } from '../geometry/points';
import type { Raster } from '../photo/raster';

/** Squared strengths that differ by less than this are the same but for noise. */
const NOISE = 20;

/** Sobel gradients of whichever colour channel changes most. A step of one level gives 4. */
export interface Gradients extends Size {
  dx: Int16Array;
  dy: Int16Array;
  strength: Float32Array;
}

export function gradientsOf({ rgb, width, height }: Raster): Gradients {
  const dx = new Int16Array(width * height);
  const dy = new Int16Array(width * height);
  const strength = new Float32Array(width * height);
  const gradients = { dx, dy, strength, width, height };
  for (let row = 1; row < height - 1; row++) measureRow(rgb, row, width | 0, gradients);
  return gradients;
}

function measureRow(rgb: Uint8Array, row: number, width: number, { dx, dy, strength }: Gradients): void {
  const stride = 3 * width;
  for (let pixel = row * width + 1; pixel < (row + 1) * width - 1; pixel++) {
    let bestAcross = 0;
    let bestDown = 0;
    let strongest = 0;
    for (let at = 3 * pixel; at < 3 * pixel + 3; at++) {
      const falling = rgb[at + stride + 3]! - rgb[at - stride - 3]!;
      const rising = rgb[at - stride + 3]! - rgb[at + stride - 3]!;
      const across = falling + rising + 2 * (rgb[at + 3]! - rgb[at - 3]!);
      const down = falling - rising + 2 * (rgb[at + stride]! - rgb[at - stride]!);
      if (across * across + down * down <= strongest + NOISE) continue;
      strongest = across * across + down * down;
      bestAcross = across;
      bestDown = down;
    }
    dx[pixel] = bestAcross;
    dy[pixel] = bestDown;
    strength[pixel] = Math.sqrt(strongest);
  }
}

/** A copy that is flat under the text, since a row of letters would pass for a straight edge. */
export function withoutText(gradients: Gradients, text: Box[]): Gradients {
  const strength = gradients.strength.slice();
  for (const box of text) {
    const ink = cornersOf({ ...box, width: Math.max(0, box.width - box.height), height: box.height * 0.7 });
    const { left, top, width, height } = boundsOf(ink);
    for (let y = Math.max(0, Math.ceil(top)); y < Math.min(gradients.height, top + height); y++) {
      for (let x = Math.max(0, Math.ceil(left)); x < Math.min(gradients.width, left + width); x++) {
        if (contains(ink, { x: x + 0.5, y: y + 0.5 })) strength[y * gradients.width + x] = 0;
      }
    }
  }
  return { ...gradients, strength };
}
