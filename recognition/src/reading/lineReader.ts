import type { Box } from '../geometry/boxes';
import { FRAME_WIDTH, type Frame, type Reader } from '../networks/reader';
import type { Raster } from '../photo/raster';
import { decodeFrames } from './decode';
import { isHangul, type Glyph } from './glyph';
import { placeOf, sampleInk, widestGap, type Ink } from './ink';
import { withSpaces } from './spaces';
import { toStrip, type Strip } from './strip';

export interface LineReading {
  box: Box;
  ink: Ink;
  /** Placed in pixels along the box, from its centre. */
  glyphs: Glyph[];
  /** The columns of the strip that each glyph had, with a syllable as one and a half glyphs. */
  pitch: number;
}

interface Care {
  /** Stretches the line beyond its usual width. */
  widening: number;
  asksPaddle: boolean;
}

const QUICKLY: Care = { widening: 1, asksPaddle: false };

/** Calls that overlap run side by side. */
export type LineReader = (box: Box, care?: Care) => Promise<LineReading>;

export function lineReader(reader: Reader, card: Raster): LineReader {
  return async (box, { widening, asksPaddle } = QUICKLY) => {
    const ink = sampleInk(card, box);
    const strip = toStrip(ink, widening);
    const frames = await reader(strip.levels, asksPaddle);
    const glyphs = glyphsOf(ink, strip, frames);
    return {
      box,
      ink,
      glyphs,
      pitch: strip.sources.length / (glyphs.length + glyphs.filter(isHangul).length / 2),
    };
  };
}

function glyphsOf(ink: Ink, { sources }: Strip, frames: Frame[]): Glyph[] {
  const columnOf = (frame: number): number => sources[(frame + 0.5) * FRAME_WIDTH]!;
  const gapBetween = (from: number, to: number): number => widestGap(ink, columnOf(from), columnOf(to)).width;
  return withSpaces(decodeFrames(frames), frames, gapBetween).map((glyph) => ({
    ...glyph,
    first: placeOf(ink, columnOf(glyph.first)),
    last: placeOf(ink, columnOf(glyph.last)),
  }));
}
