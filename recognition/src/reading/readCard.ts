import { cornersOf, pointOf, turnBetween, turned, type Box } from '../geometry/boxes';
import { boundsOf, type Point } from '../geometry/points';
import type { Reader } from '../networks/reader';
import type { Raster } from '../photo/raster';
import { bestOf, clamp } from '../statistics';
import type { TextLine } from '../types';
import { legibility, middleOf, textOf, withoutUnreadable } from './glyph';
import { lineReader, type LineReader, type LineReading } from './lineReader';
import { settleLookalikes } from './lookalikes';
import { separateMixedSizes } from './mixedSizes';
import { takeSecondLook } from './secondLook';
import { completeSpacedNames } from './spacedNames';
import { findWayUp, type WayUp } from './upright';

const MOST_LINES = 60;
/** A lone glyph or a sideways line is more often icons than text. */
const LEGIBLE = { line: 0.45, suspect: 0.85 };

export interface Reading {
  isUpsideDown: boolean;
  /** From top to bottom, as they lie once the card is upright. */
  lines: Promise<TextLine[]>;
}

/** Resolves as soon as the way up is known, so that other work can go on beside the reading. */
export async function startReading(reader: Reader, card: Raster, detected: Box[]): Promise<Reading> {
  const read = lineReader(reader, card);
  const boxes = detected.toSorted((a, b) => b.width * b.height - a.width * a.height).slice(0, MOST_LINES);
  const wayUp = await findWayUp(read, boxes.filter(isLevel));
  const isUpsideDown = wayUp.quarters > 0;
  const upright = ({ x, y }: Point): Point => ({
    x: clamp(isUpsideDown ? card.width - x : x, 0, card.width),
    y: clamp(isUpsideDown ? card.height - y : y, 0, card.height),
  });
  const lines = readAll(read, card, boxes, wayUp).then((readings) =>
    readings.map((reading) => toTextLine(reading, upright)).sort((a, b) => a.box.top - b.box.top),
  );
  return { isUpsideDown, lines };
}

function isLevel(box: Box): boolean {
  return Math.abs(turnBetween(0, box.angle)) < Math.PI / 4;
}

async function readAll(read: LineReader, card: Raster, boxes: Box[], wayUp: WayUp): Promise<LineReading[]> {
  const readOnce = async (box: Box): Promise<LineReading> => {
    if (isLevel(box)) return wayUp.readings.get(box) ?? read(turned(box, wayUp.quarters));
    // A line along the card's edge may run up or down.
    return bestOf(await Promise.all([read(box), read(turned(box, 2))]), ({ glyphs }) => legibility(glyphs))!;
  };
  const pieces = await Promise.all(boxes.map(async (box) => separateMixedSizes(read, await readOnce(box))));
  const readings = await takeSecondLook(read, await completeSpacedNames(read, card, pieces.flat()));
  return readings.filter(
    ({ box, glyphs }) =>
      legibility(glyphs) > (glyphs.length > 1 && isLevel(box) ? LEGIBLE.line : LEGIBLE.suspect),
  );
}

function toTextLine({ box, glyphs: all }: LineReading, upright: (point: Point) => Point): TextLine {
  const glyphs = withoutUnreadable(all);
  return {
    text: settleLookalikes(textOf(glyphs)),
    confidences: glyphs.map((glyph) => Math.min(1, glyph.confidence)),
    centres: glyphs.map((glyph) => upright(pointOf(box, middleOf(glyph), 0)).x),
    box: boundsOf(cornersOf(box).map(upright)),
  };
}
