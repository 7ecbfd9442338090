import { boxAround, cornersOf, pointOf, turnBetween, type Box } from '../geometry/boxes';
import { lineThrough, signedDistance, type Line } from '../geometry/lines';
import { frameOf, type Size } from '../geometry/points';
import { sumOf } from '../statistics';
import type { Clue } from './clues';
import type { Gradients } from './gradients';
import { findStraightEdges, visibilityAlong } from './straightEdges';

/** A side that cannot be seen is put this far from the text, as a share of the text's longer extent. */
const GUESSED_MARGIN = 0.08;
/** A line through this share of the text is a pattern behind the card, and takes up no candidate's place. */
const MOST_CUT = 0.35;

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
export function candidateSides(gradients: Gradients, text: Clue[], normal: number): Side[] {
  const inks = text.map((box) =>
    cornersOf({ ...box, width: Math.max(1, box.width - 1.5 * box.height), height: box.height / 4 }),
  );
  const placesAround = (line: Line): number[] =>
    inks.map((corners) =>
      Math.trunc(corners.filter((corner) => signedDistance(line, corner) > 0).length / 2 - 1),
    );
  const sparesText = (line: Line): boolean =>
    sumOf(placesAround(line), (place, index) => (place === 0 ? text[index]!.share : 0)) < MOST_CUT;
  const toSide = (origin: Side['origin'], line: Line): Side => ({
    line,
    origin,
    visibility: origin === 'edge' ? visibilityAlong(line, gradients) : () => 0,
    textPlaces: placesAround(line),
  });
  return [
    ...findStraightEdges(gradients, normal, sparesText).map((line) => toSide('edge', line)),
    ...borders(gradients, normal).map((line) => toSide('border', line)),
    ...guesses(
      text.filter((clue) => clue.isTrusted),
      normal,
    ).map((line) => toSide('guess', line)),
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
