import { cornersOf, elongation, type Box } from '../geometry/boxes';
import { STRIP_HEIGHT } from '../networks/reader';
import { greyOf, warp, type Raster } from '../photo/raster';
import { clamp } from '../statistics';

const WIDEST = 2400;
const LEAST_CONTRAST = 16;
/** Print under glare or shadow is raised to full contrast from this share of the line's strongest. */
const FAINTEST_SHARE = 0.35;
const INKED_SHARE = 0.3;
/** Paper and ink are measured over this many columns to either side. */
const PAPER_REACH = 8;
const INK_REACH = 40;
/** The rows above and below may hold parts of other lines. */
const MARGIN_ROWS = 7;

/** A box's pixels, `STRIP_HEIGHT` rows high and dark on light, with how they are lit along its length. */
export interface Ink {
  box: Box;
  grey: Uint8Array;
  width: number;
  /** For each column: the paper's level, how much darker the ink around it is, and whether it holds any. */
  paper: Float32Array;
  contrast: Float32Array;
  isInked: boolean[];
}

export function sampleInk(card: Raster, box: Box): Ink {
  const width = clamp(Math.round(elongation(box) * STRIP_HEIGHT), 2, WIDEST);
  const grey = greyOf(warp(card, cornersOf(box), { width, height: STRIP_HEIGHT }));
  if (isInkLighter(grey, width)) {
    for (let pixel = 0; pixel < grey.length; pixel++) grey[pixel] = 255 - grey[pixel]!;
  }
  const { darkest, lightest } = columnExtremes(grey, width);
  const paper = envelope(lightest, PAPER_REACH);
  const depths = darkest.map((level, column) => paper[column]! - level);
  const floor = Math.max(LEAST_CONTRAST, FAINTEST_SHARE * Math.max(...depths));
  const contrast = envelope(depths, INK_REACH).map((depth) => Math.max(floor, depth));
  const isInked = Array.from(depths, (depth, column) => depth > INKED_SHARE * contrast[column]!);
  return { box, grey, width, paper, contrast, isInked };
}

/** The longest run of bare paper whose middle lies between two columns. */
export function widestGap({ isInked }: Ink, from: number, to: number): { middle: number; width: number } {
  let widest = { middle: (from + to) / 2, width: 0 };
  for (let start = isInked.lastIndexOf(true, Math.max(0, from)) + 1; start < to;) {
    const end = isInked.indexOf(true, start);
    if (end < 0) break;
    const middle = (start + end) / 2;
    if (middle >= from && middle < to && end - start > widest.width) widest = { middle, width: end - start };
    start = end + 1;
  }
  return widest;
}

/** How far along the box a column lies, in pixels from its centre. */
export function placeOf({ box, width }: Ink, column: number): number {
  return (column / width - 0.5) * box.width;
}

export function columnAt({ box, width }: Ink, place: number): number {
  return (place / box.width + 0.5) * width;
}

/** The margins above and below a line are paper, so the ink is whichever way the middle differs. */
function isInkLighter(grey: Uint8Array, width: number): boolean {
  const meanOfRows = (from: number, to: number): number => {
    let total = 0;
    for (let pixel = from * width; pixel < to * width; pixel++) total += grey[pixel]!;
    return total / (to - from);
  };
  const middle = meanOfRows(STRIP_HEIGHT / 3, (2 * STRIP_HEIGHT) / 3);
  const margins = (meanOfRows(2, MARGIN_ROWS) + meanOfRows(STRIP_HEIGHT - MARGIN_ROWS, STRIP_HEIGHT - 2)) / 2;
  return middle > margins;
}

function columnExtremes(grey: Uint8Array, width: number): Record<'darkest' | 'lightest', Float32Array> {
  const darkest = new Float32Array(width);
  const lightest = new Float32Array(width);
  for (let column = 0; column < width; column++) {
    let dark = 255;
    let light = 0;
    for (let row = MARGIN_ROWS; row < STRIP_HEIGHT - MARGIN_ROWS; row++) {
      dark = Math.min(dark, grey[row * width + column]!);
      light = Math.max(light, grey[row * width + column]!);
    }
    darkest[column] = dark;
    lightest[column] = light;
  }
  return { darkest, lightest };
}

/** A line through the peaks of the values, which changes no faster than over `reach` of them. */
function envelope(values: Float32Array, reach: number): Float32Array {
  const peaks = new Float32Array(Math.ceil(values.length / reach) + 1);
  values.forEach((value, index) => {
    const knot = Math.floor(index / reach);
    peaks[knot] = Math.max(peaks[knot]!, value);
    peaks[knot + 1] = Math.max(peaks[knot + 1]!, value);
  });
  return values.map((_, index) => {
    const knot = Math.floor(index / reach);
    return peaks[knot]! + (peaks[knot + 1]! - peaks[knot]!) * (index / reach - knot);
  });
}
