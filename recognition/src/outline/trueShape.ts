import type { Quad, Size } from '../geometry/points';
import { projectionOnto, UNIT_SQUARE } from '../geometry/projection';

/** A phone's main camera, as a share of the photo's long side. */
const FOCAL_LENGTH = 0.85;

export interface TrueShape {
  /** The top side's length over the left side's. */
  aspect: number;
  /** The cosine of the angle between them: near 0 for a rectangle. */
  skew: number;
}

/** The parallelogram in space that a camera would see as this quad. */
export function trueShapeOf(quad: Quad, photo: Size): TrueShape {
  const { a, b, d, e, g, h } = projectionOnto(quad, UNIT_SQUARE);
  const focal = FOCAL_LENGTH * Math.max(photo.width, photo.height);
  const top = { x: a - (g * photo.width) / 2, y: d - (g * photo.height) / 2, z: g * focal };
  const left = { x: b - (h * photo.width) / 2, y: e - (h * photo.height) / 2, z: h * focal };
  const width = Math.sqrt(top.x ** 2 + top.y ** 2 + top.z ** 2);
  const height = Math.sqrt(left.x ** 2 + left.y ** 2 + left.z ** 2);
  return {
    aspect: width / height,
    skew: Math.abs(top.x * left.x + top.y * left.y + top.z * left.z) / (width * height),
  };
}
