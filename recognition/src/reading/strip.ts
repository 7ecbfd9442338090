import { PADDLE_FRAME_WIDTH } from '../networks/paddleReader';
import { STRIP_HEIGHT } from '../networks/reader';
import { clamp } from '../statistics';
import type { Ink } from './ink';

/** Columns of paper that are kept beside ink. Wider gaps cost time, and break up a spaced name. */
const KEPT_PAPER = 12;
/** Narrower strips are read sooner, until thin letters drop out. So narrow type is given more room. */
const STRETCH = {
  least: 0.8,
  most: 1.15,
  perNarrowness: 0.62,
};
const FEWEST_FRAMES = 3;
/** The lightest and darkest pixels are partly noise, so the scale ends short of both. */
const OVERDRIVE = 1.1;

/** A line of text as the reader takes it: evenly lit, and without its wide gaps. */
export interface Strip {
  /** From 0 for paper to 1 for ink, `STRIP_HEIGHT` rows of them. */
  levels: Float32Array;
  /** For each column, the column of the ink that it shows. */
  sources: Float32Array;
}

export function toStrip(ink: Ink, widening: number): Strip {
  const kept = columnsNearInk(ink);
  const stretch = widening * clamp(STRETCH.perNarrowness * narrowness(ink), STRETCH.least, STRETCH.most);
  const width =
    Math.max(FEWEST_FRAMES, Math.round((kept.length * stretch) / PADDLE_FRAME_WIDTH)) * PADDLE_FRAME_WIDTH;
  const sources = new Float32Array(width).map((_, column) => {
    const place = Math.max(0, ((column + 0.5) * kept.length) / width - 0.5);
    return Math.min(ink.width - 1.01, kept[Math.floor(place)]! + (place % 1));
  });
  return { levels: levelsAt(ink, sources), sources };
}

function columnsNearInk({ isInked }: Ink): number[] {
  const kept: number[] = [];
  isInked.forEach((inked, column) => {
    if (!inked) return;
    const end = Math.min(isInked.length - 1, column + KEPT_PAPER);
    for (let next = Math.max((kept.at(-1) ?? -1) + 1, column - KEPT_PAPER); next <= end; next++)
      kept.push(next);
  });
  return kept.length > 0 ? kept : [0];
}

/** Upright strokes over level ones: about 1 for Hangul, 1.3 for Latin, and more for condensed type. */
function narrowness({ grey, width }: Ink): number {
  let [upright, level] = [0, 1];
  for (let pixel = 6 * width; pixel < (STRIP_HEIGHT - 6) * width; pixel += 3) {
    upright += Math.abs(grey[pixel]! - grey[pixel + 2]!);
    level += Math.abs(grey[pixel]! - grey[pixel + 2 * width]!);
  }
  return upright / level;
}

function levelsAt({ grey, width, paper, contrast }: Ink, sources: Float32Array): Float32Array {
  const levels = new Float32Array(sources.length * STRIP_HEIGHT);
  for (let column = 0; column < sources.length; column++) {
    const left = sources[column]! | 0;
    const share = sources[column]! - left;
    const gain = OVERDRIVE / contrast[left]!;
    const midway = paper[left]! - contrast[left]! / 2;
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const level = grey[row * width + left]! * (1 - share) + grey[row * width + left + 1]! * share;
      levels[row * sources.length + column] = clamp(0.5 + (midway - level) * gain, 0, 1);
    }
  }
  return levels;
}
