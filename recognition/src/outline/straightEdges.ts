import { turnBetween } from '../geometry/boxes';
import type { Point } from '../geometry/points';
import { clamp, indexOfLargest } from '../statistics';
import type { Gradients } from './gradients';

const ANGLE_STEP = Math.PI / 180;
/** Perspective turns a card's sides up to this many steps from where the text says they run. */
const ANGLE_REACH = 42;
const VOTE_REACH = 4;
const OFFSET_STEP = 2;
const FAINTEST_EDGE = 8;
/** The gradient strength that counts as half of a certain edge. */
const HALF_CERTAIN = 16;
const FEWEST_VOTES = 12;
const MOST_EDGES = 14;
const ALIGNED = 0.93;

/** The points where x · normalX + y · normalY = offset. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

interface EdgePoint extends Point {
  /** The gradient's direction, in steps from the expected one. */
  turn: number;
  weight: number;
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

/** The longest straight edges that face roughly this way, by a Hough transform. */
export function findStraightEdges(gradients: Gradients, normal: number): Line[] {
  const reach = Math.ceil(Math.hypot(gradients.width, gradients.height) / OFFSET_STEP) + 1;
  const directions = Array.from({ length: 2 * ANGLE_REACH + 1 }, (_, index) =>
    lineThrough({ x: 0, y: 0 }, normal + (index - ANGLE_REACH) * ANGLE_STEP),
  );
  const votes = new Float32Array(directions.length * 2 * reach);
  const vote = (point: EdgePoint, weight: number): void => {
    const last = Math.min(2 * ANGLE_REACH, point.turn + ANGLE_REACH + VOTE_REACH);
    for (let index = Math.max(0, point.turn + ANGLE_REACH - VOTE_REACH); index <= last; index++) {
      votes[(2 * index + 1) * reach + Math.round(signedDistance(directions[index]!, point) / OFFSET_STEP)]! +=
        weight;
    }
  };
  const points = edgePoints(gradients, normal);
  for (const point of points) vote(point, point.weight);

  const lines: Line[] = [];
  while (lines.length < MOST_EDGES) {
    const peak = indexOfLargest(votes);
    if (votes[peak]! < FEWEST_VOTES) break;
    const index = Math.floor(peak / (2 * reach));
    const rough = { ...directions[index]!, offset: ((peak % (2 * reach)) - reach) * OFFSET_STEP };
    const near = points.filter(
      (point) =>
        Math.abs(signedDistance(rough, point)) < 5 &&
        point.weight > 0 &&
        Math.abs(point.turn + ANGLE_REACH - index) < 3 * VOTE_REACH,
    );
    const within = (line: Line, limit: number): EdgePoint[] =>
      near.filter((point) => Math.abs(signedDistance(line, point)) <= limit);
    const closer = fitLine(rough, within(rough, 1.5));
    const line = fitLine(closer, within(closer, 1));
    for (const point of new Set([...within(rough, OFFSET_STEP / 2), ...within(line, 1.5)])) {
      vote(point, -point.weight);
      point.weight = 0;
    }
    lines.push(line);
  }
  return lines;
}

/** The pixels where the gradient peaks across the expected direction. */
function edgePoints({ dx, dy, strength, width }: Gradients, normal: number): EdgePoint[] {
  const [cos, sin] = [Math.cos(normal), Math.sin(normal)];
  const points: EdgePoint[] = [];
  for (let pixel = width; pixel < strength.length - width; pixel++) {
    const here = strength[pixel]!;
    if (here < FAINTEST_EDGE || Math.abs(dx[pixel]! * cos + dy[pixel]! * sin) < 0.7 * here) continue;
    const step = Math.abs(dx[pixel]!) > Math.abs(dy[pixel]!) ? 1 : width;
    if (here < strength[pixel - step]! || here <= strength[pixel + step]!) continue;
    points.push({
      x: (pixel % width) + 0.5,
      y: Math.floor(pixel / width) + 0.5,
      turn: Math.round(turnBetween(normal, Math.atan2(dy[pixel]!, dx[pixel]!)) / ANGLE_STEP) | 0,
      weight: here / (here + 2 * HALF_CERTAIN),
    });
  }
  return points;
}

/** Corrects a rough line by least squares. */
function fitLine(rough: Line, points: EdgePoint[]): Line {
  let [total, along, off, alongSquared, product] = [0, 0, 0, 0, 0];
  for (const point of points) {
    const position = positionAlong(rough, point);
    const gap = signedDistance(rough, point);
    total += point.weight;
    along += point.weight * position;
    off += point.weight * gap;
    alongSquared += point.weight * position * position;
    product += point.weight * position * gap;
  }
  const spread = alongSquared - (along * along) / total;
  if (!(spread > 1)) return rough;
  const slope = (product - (along * off) / total) / spread;
  const centre = pointOn({ ...rough, offset: rough.offset + off / total }, along / total);
  return lineThrough(centre, Math.atan2(rough.normalY, rough.normalX) - Math.atan(slope));
}

function pointOn({ normalX, normalY, offset }: Line, position: number): Point {
  return { x: offset * normalX - position * normalY, y: offset * normalY + position * normalX };
}

/** Gives how clearly an edge shows between any two positions along the line, from 0 to 1. */
export function visibilityAlong(line: Line, gradients: Gradients): (from: number, to: number) => number {
  const { dx, dy, strength, width, height } = gradients;
  const reach = Math.ceil(Math.hypot(width, height));
  const step = Math.abs(line.normalX) > Math.abs(line.normalY) ? 1 : width;
  const totals = new Float32Array(2 * reach + 1);
  for (let index = 0; index < 2 * reach; index++) {
    const { x, y } = pointOn(line, index - reach);
    let best = 0;
    if (x >= 1 && y >= 1 && x < width - 1 && y < height - 1) {
      const centre = Math.floor(y) * width + Math.floor(x);
      for (let pixel = centre - step; pixel <= centre + step; pixel += step) {
        const across = Math.abs(dx[pixel]! * line.normalX + dy[pixel]! * line.normalY);
        if (across >= ALIGNED * strength[pixel]!) best = Math.max(best, across - FAINTEST_EDGE / 2);
      }
    }
    totals[index + 1] = totals[index]! + best / (best + HALF_CERTAIN);
  }
  const totalAt = (position: number): number => totals[clamp(Math.round(position) + reach, 0, 2 * reach)]!;
  return (from, to) => Math.min(1, (totalAt(to) - totalAt(from)) / (to - from));
}
