import { boxAround, cornersOf, pointOf, turnBetween, type Box } from '../geometry/boxes';
import { frameOf, type Size } from '../geometry/points';
import type { Gradients } from './gradients';
import { findStraightEdges, lineThrough, signedDistance, visibilityAlong, type Line } from './straightEdges';

/** A side that cannot be seen is put this far from the text, as a share of the text's longer extent. */
const GUESSED_MARGIN = 0.08;

/** A line that might be one side of the card. */
export interface Side {
  line: Line;
  /** Seen in the photo, the photo's own border, or guessed from where the text ends. */
  origin: 'edge' | 'border' | 'guess';
  visibility(from: number, to: number): number;
  /** For each text box: -1 if it lies before the line, 1 if after it, and 0 if the line cuts it. */
  textPlaces: number[];
}

/** Every candidate for the two sides whose normal points roughly this way. */
export function candidateSides(gradients: Gradients, text: Box[], normal: number): Side[] {
  const inks = text.map((box) =>
    cornersOf({ ...box, width: Math.max(1, box.width - 1.5 * box.height), height: box.height / 4 }),
  );
  const toSide = (origin: Side['origin'], line: Line): Side => ({
    line,
    origin,
    visibility: origin === 'edge' ? visibilityAlong(line, gradients) : () => 0,
    textPlaces: inks.map((corners) => {
      const after = corners.filter((corner) => signedDistance(line, corner) > 0).length;
      return Math.trunc(after / 2 - 1);
    }),
  });
  return [
    ...findStraightEdges(gradients, normal).map((line) => toSide('edge', line)),
    ...borders(gradients, normal).map((line) => toSide('border', line)),
    ...guesses(text, normal).map((line) => toSide('guess', line)),
  ];
}

function borders(photo: Size, normal: number): Line[] {
  const [topLeft, , bottomRight] = frameOf(photo);
  const nearestAxis = normal + turnBetween(2 * normal, 0) / 2;
  return [topLeft, bottomRight].map((corner) => lineThrough(corner, nearestAxis));
}

function guesses(text: Box[], normal: number): Line[] {
  if (text.length === 0) return [];
  const block = boxAround(text.flatMap(cornersOf), normal);
  const reach = block.width / 2 + GUESSED_MARGIN * Math.max(block.width, block.height);
  return [-reach, reach].map((along) => lineThrough(pointOf(block, along, 0), normal));
}
