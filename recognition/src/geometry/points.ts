export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Size {
  left: number;
  top: number;
}

/** Clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function mapQuad([a, b, c, d]: Quad, move: (corner: Point) => Point): Quad {
  return [move(a), move(b), move(c), move(d)];
}

export function rectangle(left: number, top: number, right: number, bottom: number): Quad {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function frameOf({ width, height }: Size): Quad {
  return rectangle(0, 0, width, height);
}

export function boundsOf(points: readonly Point[]): Bounds {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

function isRightOf(from: Point, to: Point, point: Point): boolean {
  return (to.x - from.x) * (point.y - from.y) > (to.y - from.y) * (point.x - from.x);
}

export function contains([a, b, c, d]: Quad, point: Point): boolean {
  return isRightOf(a, b, point) && isRightOf(b, c, point) && isRightOf(c, d, point) && isRightOf(d, a, point);
}

export function isConvex([a, b, c, d]: Quad): boolean {
  return isRightOf(a, b, c) && isRightOf(b, c, d) && isRightOf(c, d, a) && isRightOf(d, a, b);
}

/** The same shape in whole pixels, scaled so that its longer side has this length. */
export function withLongSide({ width, height }: Size, side: number): Size {
  const scale = side / Math.max(width, height);
  return { width: Math.max(2, Math.round(width * scale)), height: Math.max(2, Math.round(height * scale)) };
}

/** The mean direction of the top and bottom sides. */
export function directionOf([a, b, c, d]: Quad): number {
  return Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x);
}
