import { elongation, turned, type Box } from '../geometry/boxes';
import { sumOf } from '../statistics';
import { isHangul, isLetterOrDigit, legibility, type Glyph } from './glyph';
import type { LineReader, LineReading } from './lineReader';

/** Lines of about this elongation are quick to read and still hold enough letters to judge by. */
const TELLING_ELONGATION = 7;
const LINES_PER_TRIAL = 2;
const MOST_LINES = 8;
const CLEARLY_LEGIBLE = 0.92;
const DECISIVE_LEAD = 6;
/** Characters that still look like characters when turned over. */
const REVERSIBLE = /[0-25689bdhilmnopqsuwxz]/i;

export interface WayUp {
  /** 0 if the boxes are upright as they are, and 2 if they are upside down. */
  quarters: number;
  /** The lines that were read on the way, by the box that was given for each. */
  readings: Map<Box, LineReading>;
}

/** Tells up from down by reading a few lines. Lines that read clearly one way are not tried the other. */
export async function findWayUp(read: LineReader, boxes: Box[]): Promise<WayUp> {
  const oddness = (box: Box): number => Math.abs(Math.log(elongation(box) / TELLING_ELONGATION));
  const untried = boxes.toSorted((a, b) => oddness(a) - oddness(b)).slice(0, MOST_LINES);
  const ways = [0, 2].map((quarters): WayUp => ({ quarters, readings: new Map() })) as [WayUp, WayUp];
  while (untried.length > 0 && evidenceFor(ways[0]) - evidenceFor(ways[1]) < DECISIVE_LEAD) {
    const trial = untried.splice(0, LINES_PER_TRIAL);
    for (const way of ways) {
      const readings = await Promise.all(trial.map((box) => read(turned(box, way.quarters))));
      readings.forEach((reading, index) => way.readings.set(trial[index]!, reading));
      if (legibility(glyphsOf(way)) > CLEARLY_LEGIBLE && evidenceFor(way) > DECISIVE_LEAD) break;
    }
    ways.sort((a, b) => evidenceFor(b) - evidenceFor(a));
  }
  return ways[0];
}

function glyphsOf({ readings }: WayUp): Glyph[] {
  return [...readings.values()].flatMap((reading) => reading.glyphs);
}

function evidenceFor(way: WayUp): number {
  return sumOf(glyphsOf(way).filter(isLetterOrDigit), (glyph) => {
    const weight = isHangul(glyph) ? 1.5 : REVERSIBLE.test(glyph.character) ? 0.4 : 1;
    return weight * glyph.confidence ** 8;
  });
}
