import type { Point } from './points';

/** The points where x · normalX + y · normalY = offset. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

export function lineThrough({ x, y }: Point, normal: number): Line {
  const [normalX, normalY] = [Math.cos(normal), Math.sin(normal)];
  return { normalX, normalY, offset: x * normalX + y * normalY };
}

export function signedDistance(line: Line, { x, y }: Point): number {
  return x * line.normalX + y * line.normalY - line.offset;
}

export function positionAlong(line: Line, { x, y }: Point): number {
  return y * line.normalX - x * line.normalY;
}

export function crossing(a: Line, b: Line): Point {
  const determinant = a.normalX * b.normalY - a.normalY * b.normalX;
  return {
    x: (a.offset * b.normalY - b.offset * a.normalY) / determinant,
    y: (b.offset * a.normalX - a.offset * b.normalX) / determinant,
  };
}

export function pointOn({ normalX, normalY, offset }: Line, position: number): Point {
  return { x: offset * normalX - position * normalY, y: offset * normalY + position * normalX };
}

export function shifted({ normalX, normalY, offset }: Line, distance: number): Line {
  return { normalX, normalY, offset: offset + distance };
}
