import { mapQuad, type Point, type Quad, type Size } from './points';

/** Sends (x, y) to ((ax + by + c) / w, (dx + ey + f) / w), where w = gx + hy + 1. */
export type Projection = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

export const UNIT_SQUARE: Size = { width: 1, height: 1 };

/** The perspective map that lays a rectangle of this size over the quad. */
export function projectionOnto([p0, p1, p2, p3]: Quad, { width, height }: Size): Projection {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
  const h = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;
  return {
    a: (p1.x * (1 + g) - p0.x) / width,
    b: (p3.x * (1 + h) - p0.x) / height,
    c: p0.x,
    d: (p1.y * (1 + g) - p0.y) / width,
    e: (p3.y * (1 + h) - p0.y) / height,
    f: p0.y,
    g: g / width,
    h: h / height,
  };
}

export function invert({ a, b, c, d, e, f, g, h }: Projection): Projection {
  const scale = a * e - b * d;
  return {
    a: (e - f * h) / scale,
    b: (c * h - b) / scale,
    c: (b * f - c * e) / scale,
    d: (f * g - d) / scale,
    e: (a - c * g) / scale,
    f: (c * d - a * f) / scale,
    g: (d * h - e * g) / scale,
    h: (b * g - a * h) / scale,
  };
}

export function project({ a, b, c, d, e, f, g, h }: Projection, { x, y }: Point): Point {
  const w = g * x + h * y + 1;
  return { x: (a * x + b * y + c) / w, y: (d * x + e * y + f) / w };
}

export function projectQuad(projection: Projection, quad: Quad): Quad {
  return mapQuad(quad, (corner) => project(projection, corner));
}
