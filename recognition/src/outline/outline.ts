import { DIRECTED } from '../detection/direction';
import { elongation, turnBetween, type Box } from '../geometry/boxes';
import { crossing, positionAlong, shifted, signedDistance } from '../geometry/lines';
import { contains, directionOf, distance, frameOf, isConvex, type Quad, type Size } from '../geometry/points';
import { meanOf, sumOf } from '../statistics';
import { weighClues, type Clue } from './clues';
import { withoutText, type Gradients } from './gradients';
import { withHiddenPanel } from './hiddenPanel';
import { candidateSides, type Side } from './sides';

import { trueShapeOf } from './trueShape';

/** Long side over short side, from a bank card's 1.55 to the Korean 90 × 50 mm, with some slack. */
const CARD_ASPECT = { least: 1.5, most: 1.92 };
/** What an unseen side is worth, where a clear edge is worth 1. */
const UNSEEN_SIDE = { border: 0.35, guess: 0.2 };
/** Corners may be rounded, so this share of each end of a side is not looked at. */
const CORNER = 0.04;
const OVERRUN = 0.2;
const TRIM = 0.8;
const SHORTEST_SIDE = 0.07;
const WEIGHT = {
  weakestSide: 0.25,
  overrun: 0.5,
  text: 0.5,
  cutText: 0.25,
  tilt: 1,
  aspect: 0.8,
  skew: 0.8,
  size: 0.05,
};

/** Top, right, bottom and left. */
type Sides = [Side, Side, Side, Side];

/**
 * Finds the card: the four lines that best enclose the text in a card's shape.
 * The first side runs along the text, which may be upside down.
 */
export function findOutline(photo: Gradients, text: Box[]): Quad {
  const { clues, angle } = weighClues(text, photo);
  const gradients = withoutText(photo, text);
  const columns = oppositePairs(candidateSides(gradients, clues, angle), photo);
  const rows = oppositePairs(candidateSides(gradients, clues, angle + Math.PI / 2), photo);

  let best = { corners: frameOf(photo), score: -Infinity };
  for (const [top, bottom] of rows) {
    for (const [left, right] of columns) {
      const sides: Sides = [top, right, bottom, left];
      // The cheap terms come first, and rule most candidates out.
      let score = textScore(sides, clues);
      if (score + 1 <= best.score) continue;
      const corners = cornersBetween(sides);
      if (!isPlausible(corners, photo)) continue;
      score += edgeScore(sides, corners);
      if (score <= best.score) continue;
      score -= shapePenalty(corners, photo) + tiltPenalty(sides, clues);
      if (score > best.score) best = { corners: cornersBetween(trimmed(sides)), score };
    }
  }
  return alongText(withHiddenPanel(best.corners, clues, photo), text);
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

/** Moves each seen edge a little inwards, so that no sliver of the desk shows in the card's image. */
function trimmed(sides: Sides): Sides {
  const inwards = [TRIM, -TRIM, -TRIM, TRIM];
  return sides.map((side, index) =>
    side.origin === 'edge' ? { ...side, line: shifted(side.line, inwards[index]!) } : side,
  ) as Sides;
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

/** 1 if the clue lies within the sides, 0 if one of them cuts it, and -1 if it lies outside. */
function placeOf(sides: Sides, clue: number): number {
  return Math.min(
    sides[0].textPlaces[clue]!,
    -sides[1].textPlaces[clue]!,
    -sides[2].textPlaces[clue]!,
    sides[3].textPlaces[clue]!,
  );
}

function textScore(sides: Sides, clues: Clue[]): number {
  let score = 0;
  for (let index = 0; index < clues.length; index++) {
    const place = placeOf(sides, index);
    if (place >= 0) score += clues[index]!.share * (place > 0 ? WEIGHT.text : -WEIGHT.cutText);
  }
  return score;
}

/** On a card, each line's direction lies between those of the top and the bottom, or square to that. */
function tiltPenalty(sides: Sides, clues: Clue[]): number {
  const [{ line: top }, , { line: bottom }] = sides;
  return sumOf(clues, (clue, index) => {
    if (placeOf(sides, index) < 1) return 0;
    const [below, above] = [signedDistance(top, clue), -signedDistance(bottom, clue)];
    const normal = Math.atan2(
      above * top.normalY + below * bottom.normalY,
      above * top.normalX + below * bottom.normalX,
    );
    return (WEIGHT.tilt * clue.share * Math.abs(turnBetween(2 * normal, 2 * clue.angle))) / 2;
  });
}

function edgeScore(sides: Sides, corners: Quad): number {
  const scores = sides.map((side, index) => sideScore(side, corners, index));
  return (1 - WEIGHT.weakestSide) * meanOf(scores, Number) + WEIGHT.weakestSide * Math.min(...scores);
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
  // Of two equally good outlines the inner one is the card, and the outer one what it lies on.
  const size = distance(corners[0], corners[2]) / Math.hypot(photo.width, photo.height);
  return WEIGHT.size * size + WEIGHT.aspect * oddness + WEIGHT.skew * Math.max(0, skew - 0.04);
}

/** The card's own text may run across the text around it. */
function alongText(corners: Quad, text: Box[]): Quad {
  const [a, b, c, d] = corners;
  const direction = directionOf(corners);
  const lines = text.filter((box) => elongation(box) >= DIRECTED && contains(corners, box));
  return sumOf(lines, (line) => line.width * Math.cos(2 * (line.angle - direction))) < 0
    ? [b, c, d, a]
    : corners;
}
