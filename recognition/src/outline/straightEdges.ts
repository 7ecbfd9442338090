import { lineThrough, pointOn, positionAlong, shifted, signedDistance, type Line } from '../geometry/lines';
import type { Point, Size } from '../geometry/points';
import { clamp, indexOfLargest } from '../statistics';
import type { Gradients } from './gradients';

const ANGLE_STEP = Math.PI / 180;
const DIRECTIONS = 90;
const VOTE_REACH = 4;
const OFFSET_STEP = 2;
const FAINTEST_EDGE = 8;
/** The gradient strength that counts as half of a certain edge. */
const HALF_CERTAIN = 13;
const FEWEST_VOTES = 5;
const MOST_EDGES = 15;
const ALIGNED = 0.93;

interface EdgePoint extends Point {
  /** The gradient's direction, from 0 to `DIRECTIONS`. */
  direction: number;
  weight: number;
}

/** A Hough transform: each edge point votes for the lines through it at about its own direction. */
class LineVotes {
  private readonly directions: Line[];
  private readonly offsets: number;
  private readonly votes: Float32Array;

  constructor({ width, height }: Size, normal: number) {
    const reach = Math.hypot(width, height) / 2;
    this.offsets = Math.ceil((2 * reach) / OFFSET_STEP);
    this.directions = Array.from({ length: DIRECTIONS }, (_, index) => {
      const line = lineThrough(
        { x: width / 2, y: height / 2 },
        normal + (index - DIRECTIONS / 2) * ANGLE_STEP,
      );
      return shifted(line, -reach);
    });
    this.votes = new Float32Array(DIRECTIONS * this.offsets);
  }

  add(point: EdgePoint, weight: number): void {
    const last = Math.min(DIRECTIONS - 1, point.direction + VOTE_REACH);
    for (let index = Math.max(0, point.direction - VOTE_REACH); index <= last; index++) {
      const offset = (signedDistance(this.directions[index]!, point) / OFFSET_STEP) | 0;
      this.votes[index * this.offsets + offset]! += weight;
    }
  }

  winner(): { line: Line; direction: number; votes: number } {
    const peak = indexOfLargest(this.votes);
    const direction = Math.floor(peak / this.offsets);
    const line = shifted(this.directions[direction]!, ((peak % this.offsets) + 0.5) * OFFSET_STEP);
    return { line, direction, votes: this.votes[peak]! };
  }
}

/** The longest straight edges whose normal lies within an eighth of a turn of this one. */
export function findStraightEdges(
  gradients: Gradients,
  normal: number,
  isWanted: (line: Line) => boolean,
): Line[] {
  const ballot = new LineVotes(gradients, normal);
  const byDirection = Array.from({ length: DIRECTIONS + 1 }, (): EdgePoint[] => []);
  for (const point of edgePoints(gradients, normal)) {
    ballot.add(point, point.weight);
    byDirection[point.direction]!.push(point);
  }

  const lines: Line[] = [];
  for (let tries = 0; tries < 2 * MOST_EDGES && lines.length < MOST_EDGES; tries++) {
    const { line: rough, direction, votes } = ballot.winner();
    if (votes < FEWEST_VOTES) break;
    const near = byDirection
      .slice(Math.max(0, direction - 2 * VOTE_REACH), direction + 2 * VOTE_REACH + 1)
      .flatMap((points) => unclaimedNear(rough, points, 4));
    const closer = fitLine(rough, unclaimedNear(rough, near, 1.5));
    const line = fitLine(closer, unclaimedNear(closer, near, 1));
    for (const point of [...unclaimedNear(rough, near, OFFSET_STEP / 2), ...unclaimedNear(line, near, 1.5)]) {
      ballot.add(point, -point.weight);
      point.weight = 0;
    }
    if (isWanted(line)) lines.push(line);
  }
  return lines;
}

function unclaimedNear(line: Line, points: EdgePoint[], reach: number): EdgePoint[] {
  return points.filter((point) => Math.abs(signedDistance(line, point)) <= reach && point.weight > 0);
}

/** Every other pixel along the ridges of the gradient. */
function edgePoints({ dx, dy, strength, width }: Gradients, normal: number): EdgePoint[] {
  const [cos, sin] = [Math.cos(normal), Math.sin(normal)];
  const points: EdgePoint[] = [];
  for (let pixel = width; pixel < strength.length - width; pixel++) {
    const here = strength[pixel]!;
    if (here < FAINTEST_EDGE) continue;
    const across = dx[pixel]! * cos + dy[pixel]! * sin;
    const along = dy[pixel]! * cos - dx[pixel]! * sin;
    if (Math.abs(along) > Math.abs(across)) continue;
    const step = Math.abs(dx[pixel]!) > Math.abs(dy[pixel]!) ? 1 : width;
    if (here < strength[pixel - step]! || here <= strength[pixel + step]!) continue;
    const y = (pixel / width) | 0;
    const x = pixel - y * width;
    if ((step === 1 ? y : x) & 1) continue;
    const direction = (Math.atan(along / across) / ANGLE_STEP + DIRECTIONS / 2 + 0.5) | 0;
    points.push({ x: x + 0.5, y: y + 0.5, direction, weight: here / (here + 2 * HALF_CERTAIN) });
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
  const centre = pointOn(shifted(rough, off / total), along / total);
  return lineThrough(centre, Math.atan2(rough.normalY, rough.normalX) - Math.atan(slope));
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
        if (across >= ALIGNED * strength[pixel]!) best = Math.max(best, strength[pixel]! - FAINTEST_EDGE / 2);
      }
    }
    totals[index + 1] = totals[index]! + best / (best + HALF_CERTAIN);
  }
  const totalAt = (position: number): number => totals[clamp(Math.round(position) + reach, 0, 2 * reach)]!;
  return (from, to) => Math.min(1, (totalAt(to) - totalAt(from)) / (to - from));
}
