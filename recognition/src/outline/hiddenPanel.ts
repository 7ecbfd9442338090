import { DIRECTED } from '../detection/direction';
import { cornersOf, elongation } from '../geometry/boxes';
import { boundsOf, frameOf, rectangle, type Bounds, type Quad, type Size } from '../geometry/points';
import { invert, projectionOnto, projectQuad, UNIT_SQUARE } from '../geometry/projection';
import { bestOf } from '../statistics';
import type { Clue } from './clues';
import { trueShapeOf } from './trueShape';

const USUAL_ASPECT = 1.75;
/** An outline this close to the usual shape, in log units, is taken to be the whole card. */
const WHOLE = 0.11;
const MARGIN = 0.03;

/**
 * A band or panel in the colour of the desk hides one of the card's edges, and its inner edge is found in
 * its place. An outline of the wrong shape is therefore extended over text that would give it the right one.
 */
export function withHiddenPanel(outline: Quad, clues: Clue[], photo: Size): Quad {
  const { aspect } = trueShapeOf(outline, photo);
  const oddnessOf = ({ width, height }: Size): number =>
    Math.abs(Math.abs(Math.log((aspect * width) / height)) - Math.log(USUAL_ASPECT));
  if (oddnessOf(UNIT_SQUARE) < WHOLE) return outline;

  const toPhoto = projectionOnto(outline, UNIT_SQUARE);
  const extensions = clues
    .filter((clue) => clue.isTrusted && elongation(clue) >= DIRECTED)
    .map((clue) => boundsOf([...frameOf(UNIT_SQUARE), ...projectQuad(invert(toPhoto), cornersOf(clue))]))
    .filter(
      (bounds) => Math.min(bounds.width, bounds.height) === 1 && oddnessOf(bounds) < oddnessOf(UNIT_SQUARE),
    );
  const widest = bestOf(extensions, ({ width, height }) => width * height);
  return widest ? projectQuad(toPhoto, withMargin(widest)) : outline;
}

function withMargin({ left, top, width, height }: Bounds): Quad {
  const outwards = (place: number): number =>
    Math.abs(place - 0.5) > 0.501 ? place + Math.sign(place) * MARGIN : place;
  return rectangle(outwards(left), outwards(top), outwards(left + width), outwards(top + height));
}
