import { cornersOf, pointOf, turned, type Box } from '../geometry/boxes';
import { boundsOf, type Point } from '../geometry/points';
import type { Reader } from '../networks/reader';
import type { Raster } from '../photo/raster';
import type { TextLine } from '../types';
import { textOf } from './glyph';
import { legibility, lineReader, type LineReading } from './readLine';
import { findWayUp } from './upright';

const MOST_LINES = 60;
const LEGIBLE = 0.45;

export interface CardLines {
  /** From top to bottom, as they lie once the card is upright. */
  lines: TextLine[];
  isUpsideDown: boolean;
}

export async function readCard(reader: Reader, card: Raster, detected: Box[]): Promise<CardLines> {
  const read = lineReader(reader, card);
  const boxes = detected.toSorted((a, b) => b.width * b.height - a.width * a.height).slice(0, MOST_LINES);
  const { isUpsideDown, readings: known } = await findWayUp(read, boxes);
  const readings: LineReading[] = [];
  for (const box of boxes) readings.push(known.get(box) ?? (await read(turned(box, isUpsideDown ? 2 : 0))));
  const upright = ({ x, y }: Point): Point =>
    isUpsideDown ? { x: card.width - x, y: card.height - y } : { x, y };
  const lines = readings
    .filter((reading) => legibility(reading) > LEGIBLE)
    .map((reading) => toTextLine(reading, upright));
  return { lines: lines.sort((a, b) => a.box.top - b.box.top), isUpsideDown };
}

function toTextLine({ box, glyphs, frames }: LineReading, upright: (point: Point) => Point): TextLine {
  return {
    text: textOf(glyphs),
    confidences: glyphs.map((glyph) => Math.min(1, glyph.confidence)),
    centres: glyphs.map(
      ({ first, last }) => upright(pointOf(box, (((first + last + 1) / frames - 1) * box.width) / 2, 0)).x,
    ),
    box: boundsOf(cornersOf(box).map(upright)),
  };
}
