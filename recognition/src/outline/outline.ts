import type { DetectedText } from '../detection/textBoxes';
import { distance, frameOf, isConvex, type Quad, type Size } from '../geometry/points';
import type { Raster } from '../photo/raster';
import { sumOf } from '../statistics';
import { gradientsOf } from './gradients';
import { candidateSides, type Side } from './sides';
import { crossing, positionAlong, signedDistance } from './straightEdges';
import { trueShapeOf } from './trueShape';

/** Long side over short side, from a bank card's 1.55 to the Korean 90 × 50 mm, with some slack. */
const CARD_ASPECT = { least: 1.5, most: 1.92 };
/** What an unseen side is worth, where a clear edge is worth 1. */
const UNSEEN_SIDE = { border: 0.35, guess: 0.2 };
/** Corners may be rounded, so this share of each end of a side is not looked at. */
const CORNER = 0.04;
const OVERRUN = 0.2;
const SHORTEST_SIDE = 0.07;
const WEIGHT = { overrun: 0.5, text: 0.45, cutText: 0.5, aspect: 0.8, skew: 0.8 };

export interface Outline {
  /** In the direction of the text, which may be upside down. */
  corners: Quad;
  /** How clearly the least visible side shows, from 0 to 1. */
  clarity: number;
}

/** Top, right, bottom and left. */
type Sides = [Side, Side, Side, Side];

/** Finds the card: the four lines that best enclose the text in a card's shape. */
export function findOutline(photo: Raster, { boxes, angle }: DetectedText): Outline {
  const gradients = gradientsOf(photo, boxes);
  const totalLength = sumOf(boxes, (box) => box.width);
  const shares = boxes.map((box) => box.width / totalLength);
  const columns = oppositePairs(candidateSides(gradients, boxes, angle), photo);
  const rows = oppositePairs(candidateSides(gradients, boxes, angle + Math.PI / 2), photo);

  let best = { corners: frameOf(photo), clarity: 0, score: -Infinity };
  for (const [top, bottom] of rows) {
    for (const [left, right] of columns) {
      const sides: Sides = [top, right, bottom, left];
      const forText = textScore(sides, shares);
      if (forText + 1 <= best.score) continue;
      const corners = cornersBetween(sides);
      if (!isPlausible(corners, photo)) continue;
      const forEdges = sumOf(sides, (side, index) => sideScore(side, corners, index)) / 4;
      if (forText + forEdges <= best.score) continue;
      const score = forText + forEdges - shapePenalty(corners, photo);
      if (score <= best.score) continue;
      const clarity = Math.min(...sides.map((side, index) => sideScore(side, corners, index)));
      best = { corners, clarity, score };
    }
  }
  return best;
}

function oppositePairs(sides: Side[], { width, height }: Size): [Side, Side][] {
  const centre = { x: width / 2, y: height / 2 };
  const ordered = sides.toSorted((a, b) => signedDistance(b.line, centre) - signedDistance(a.line, centre));
  return ordered.flatMap((first, index) =>
    ordered.slice(index + 1).map((second): [Side, Side] => [first, second]),
  );
}

function cornersBetween([top, right, bottom, left]: Sides): Quad {
  return [
    crossing(top.line, left.line),
    crossing(top.line, right.line),
    crossing(bottom.line, right.line),
    crossing(bottom.line, left.line),
  ];
}

function isPlausible(corners: Quad, { width, height }: Size): boolean {
  const slack = 0.15 * Math.max(width, height);
  const shortest = SHORTEST_SIDE * Math.max(width, height);
  return (
    isConvex(corners) &&
    corners.every(({ x, y }) => x > -slack && y > -slack && x < width + slack && y < height + slack) &&
    corners.every((corner, index) => distance(corner, corners[(index + 1) % 4]!) > shortest)
  );
}

function textScore([top, right, bottom, left]: Sides, shares: number[]): number {
  let score = 0;
  for (let box = 0; box < shares.length; box++) {
    const place = Math.min(
      top.textPlaces[box]!,
      left.textPlaces[box]!,
      -bottom.textPlaces[box]!,
      -right.textPlaces[box]!,
    );
    if (place >= 0) score += shares[box]! * (place > 0 ? WEIGHT.text : -WEIGHT.cutText);
  }
  return score;
}

/** A card's side shows along its length and stops at its corners. One that runs on bounds only a panel. */
function sideScore(side: Side, corners: Quad, index: number): number {
  const from = positionAlong(side.line, corners[index]!);
  const to = positionAlong(side.line, corners[(index + 1) % 4]!);
  if (side.origin !== 'edge') return UNSEEN_SIDE[side.origin];
  const corner = CORNER * (to - from);
  const beyond = OVERRUN * (to - from);
  const overrun =
    (side.visibility(from - beyond, from - corner) + side.visibility(to + corner, to + beyond)) / 2;
  return side.visibility(from + corner, to - corner) - WEIGHT.overrun * overrun;
}

function shapePenalty(corners: Quad, photo: Size): number {
  const { aspect, skew } = trueShapeOf(corners, photo);
  const long = Math.max(aspect, 1 / aspect);
  const oddness = Math.log(Math.max(1, CARD_ASPECT.least / long, long / CARD_ASPECT.most));
  return WEIGHT.aspect * oddness + WEIGHT.skew * Math.max(0, skew - 0.04);
}
