import { elongation, turned, type Box } from '../geometry/boxes';
import { sumOf } from '../statistics';
import { isHangul, isLetterOrDigit } from './glyph';
import { legibility, type LineReader, type LineReading } from './readLine';

/** Lines of about this elongation are quick to read and still hold enough letters to judge by. */
const TELLING_ELONGATION = 6;
const MOST_TRIALS = 6;
const CLEARLY_LEGIBLE = 0.93;
const DECISIVE_LEAD = 7;
/** Characters that still look like characters when turned over. */
const REVERSIBLE = /[0-25689bdhilmnopqsuwxz]/i;

export interface WayUp {
  isUpsideDown: boolean;
  /** The lines that were read on the way, the right way up, by the box that was given for each. */
  readings: Map<Box, LineReading>;
}

/** Tells up from down by reading a few lines. A line that reads clearly one way is not tried the other. */
export async function findWayUp(read: LineReader, boxes: Box[]): Promise<WayUp> {
  const oddness = (box: Box): number => Math.abs(Math.log(elongation(box) / TELLING_ELONGATION));
  const ways = [0, 2].map((quarters) => ({ quarters, evidence: 0, readings: new Map<Box, LineReading>() }));
  for (const box of boxes.toSorted((a, b) => oddness(a) - oddness(b)).slice(0, MOST_TRIALS)) {
    for (const way of ways) {
      const reading = await read(turned(box, way.quarters));
      way.readings.set(box, reading);
      way.evidence += evidenceIn(reading);
      if (legibility(reading) > CLEARLY_LEGIBLE && evidenceIn(reading) > DECISIVE_LEAD / 2) break;
    }
    ways.sort((a, b) => b.evidence - a.evidence);
    if (ways[0]!.evidence - ways[1]!.evidence > DECISIVE_LEAD) break;
  }
  return { isUpsideDown: ways[0]!.quarters > 0, readings: ways[0]!.readings };
}

function evidenceIn({ glyphs }: LineReading): number {
  return sumOf(glyphs.filter(isLetterOrDigit), (glyph) => {
    const weight = isHangul(glyph) ? 1.5 : REVERSIBLE.test(glyph.character) ? 0.4 : 1;
    return weight * glyph.confidence ** 8;
  });
}
