import { elongation, turnBetween, type Box } from '../geometry/boxes';
import { bestOf, sumOf } from '../statistics';

/** Boxes at least this elongated show the direction of their text. */
export const DIRECTED = 3;
export const SAME_DIRECTION = 0.2;

/** The weightiest group of lines that run the same way. */
export function mainRun<Line extends Box>(boxes: Line[], weightOf: (line: Line) => number): Line[] {
  const lines = boxes.filter((box) => elongation(box) >= DIRECTED);
  const groups = lines.map(({ angle }) =>
    lines.filter((line) => Math.abs(turnBetween(angle, line.angle)) < SAME_DIRECTION),
  );
  return bestOf(groups, (group) => sumOf(group, weightOf)) ?? [];
}

/** Within a quarter turn of level, since a box does not say which way up its text is. */
export function meanDirection(lines: Box[], weightOf: (line: Box) => number): number {
  const [first] = lines;
  if (!first) return 0;
  const turn = sumOf(lines, (line) => weightOf(line) * turnBetween(first.angle, line.angle));
  return turnBetween(0, first.angle + turn / sumOf(lines, weightOf));
}
