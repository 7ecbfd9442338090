import { clamp, median } from '../../statistics';
import { bestAbove } from '../evidence';
import { bottomOf, type Box, type Piece, rightOf } from './pieces';

const middleOf = (box: Box): number => box.top + box.height / 2;
const gapAcross = (a: Box, b: Box): number => Math.max(0, a.left - rightOf(b), b.left - rightOf(a));
const gapDown = (a: Box, b: Box): number => Math.max(0, a.top - bottomOf(b), b.top - bottomOf(a));

export function onOneRow({ box: a }: Piece, { box: b }: Piece): boolean {
  return Math.abs(middleOf(a) - middleOf(b)) < Math.max(a.height, b.height) * 0.4;
}

/** The space between two pieces, in their own line heights. Print on one row may stand further apart. */
export function distance(a: Piece, b: Piece): number {
  const across = gapAcross(a.box, b.box) * (onOneRow(a, b) ? 0.5 : 1);
  return Math.hypot(across, gapDown(a.box, b.box)) / ((a.box.height + b.box.height) / 2);
}

/** 1 for pieces that belong together, falling to 0 as they stand apart. */
export function closeness(a: Piece, b: Piece): number {
  return clamp((3 - distance(a, b)) / 2.5, 0, 1);
}

export function inReadingOrder(a: Piece, b: Piece): number {
  return onOneRow(a, b) ? a.box.left - b.box.left : a.box.top - b.box.top;
}

export function nearest(piece: Piece, others: Piece[], within: number): Piece | undefined {
  return bestAbove(
    others.filter((other) => other !== piece),
    (other) => -distance(piece, other),
    -within,
  );
}

export function leftNeighbour(piece: Piece, others: Piece[]): Piece | undefined {
  const before = others.filter((other) => onOneRow(piece, other) && other.box.left < piece.box.left);
  return nearest(piece, before, 2);
}

/** The pieces that could carry on from this one: the next on its row, then the one beneath. */
export function continuations(piece: Piece, others: Piece[]): Piece[] {
  const later = others.filter((other) => inReadingOrder(piece, other) < 0).sort(inReadingOrder);
  const beside = later.find((other) => onOneRow(piece, other) && distance(piece, other) < 1);
  const lower = later.filter((other) => !onOneRow(piece, other) && distance(piece, other) < 1);
  const first = lower.find((other) => gapAcross(piece.box, other.box) === 0);
  const beneath = lower.filter(
    (other) => !first || other.box.top < middleOf(first.box) || first.box.height > piece.box.height * 1.4,
  );
  return beside ? [beside, ...beneath] : beneath;
}

/** A Hangul line's box is about this many syllables high. */
const HEIGHT_IN_SYLLABLES = 1.5;

/** How large the print is. Small Hangul that shares a line with large is given away by its spacing. */
export function printSize({ text, centres, box }: Piece): number {
  const steps = [...text.matchAll(/[가-힣](?=[가-힣])/g)].map(
    ({ index }) => (centres[index + 1] ?? 0) - (centres[index] ?? 0),
  );
  return steps.length > 0 ? Math.min(box.height, median(steps) * HEIGHT_IN_SYLLABLES) : box.height;
}

/** From -1 for half the size of the card's ordinary print to 1 for twice it. */
export function prominence(piece: Piece, ordinarySize: number): number {
  return clamp(Math.log2(printSize(piece) / ordinarySize) || 0, -1, 1);
}

/** The spaces across which characters stand further apart than so many line heights. */
export function wideGaps({ text, centres, box }: Piece, lineHeights: number): number[] {
  const spaces = [...text.matchAll(/(?<=.) (?=.)/g)].map(({ index }) => index);
  return spaces.filter(
    (index) => (centres[index + 1] ?? 0) - (centres[index - 1] ?? 0) > box.height * lineHeights,
  );
}
