import { BLANK, KINDS, SPACE, SYLLABLE } from '../networks/alphabet';
import type { Frame } from '../networks/reader';
import { readSymbols } from './consensus';
import { greedyRuns, type Run } from './ctc';
import type { Glyph } from './glyph';
import { spellSyllables } from './syllables';

const MOST_SYLLABLE_FRAMES = 3;
const LONG_RUN = 2;
const WIDE = /[A-Zmw@]/;
const NEIGHBOUR_FRAMES = 7;

/** Turns a line's frames into characters: Hangul from our head, and the rest from both outputs. */
export function decodeFrames(frames: Frame[]): Glyph[] {
  const syllables = withoutMisreadLatin(readSyllables(frames), frames);
  return [...syllables, undefined].flatMap((next, index) => {
    const symbols = symbolsBetween(frames, syllables[index - 1], next);
    return next ? [...symbols, next] : symbols;
  });
}

function readSyllables(frames: Frame[]): Glyph[] {
  const phrases: Run[][] = [[]];
  for (const run of greedyRuns(frames.map((frame) => frame.head))) {
    if (run.kind === SYLLABLE) phrases.at(-1)!.push(...splitRun(run));
    else if (run.kind !== SPACE) phrases.push([]);
  }
  return phrases.flatMap((runs) => spellSyllables(runs, frames));
}

/** Narrow syllables can follow each other with no blank frame between them. */
function splitRun(run: Run): Run[] {
  const length = run.last - run.first + 1;
  const count = Math.ceil(length / MOST_SYLLABLE_FRAMES);
  const startOf = (index: number): number => run.first + Math.round((index * length) / count);
  return Array.from({ length: count }, (_, index) => ({
    ...run,
    first: startOf(index),
    last: startOf(index + 1) - 1,
  }));
}

/** A doubtful syllable with no Korean around it, where Paddle reads a clear letter, is that letter. */
function withoutMisreadLatin(syllables: Glyph[], frames: Frame[]): Glyph[] {
  const letters = greedyRuns(frames.map((frame) => frame.paddle)).filter((run) =>
    /[\w@&#]/.test(KINDS[run.kind]!),
  );
  return syllables.filter((syllable) => {
    const isNear = (other: Glyph | Run, reach: number): boolean =>
      other !== syllable && other.first <= syllable.last + reach && other.last >= syllable.first - reach;
    return (
      syllable.confidence > 0.95 ||
      syllables.some((other) => other.confidence > 0.8 && isNear(other, NEIGHBOUR_FRAMES)) ||
      !letters.some((letter) => letter.peak > syllable.confidence && isNear(letter, 1))
    );
  });
}

function symbolsBetween(frames: Frame[], previous: Glyph | undefined, next: Glyph | undefined): Glyph[] {
  const start = previous ? previous.last + 1 : 0;
  const between = frames.slice(start, next?.first).map((frame, index, { length }) => {
    // Paddle knows no Hangul, and takes parts of a syllable for Latin.
    const clearance = Math.min(previous ? index : Infinity, next ? length - 1 - index : Infinity);
    const isTrusted =
      clearance > 1 ||
      (clearance === 1 && frame.paddle.some((odds, kind) => odds > 0.9 && /\w/.test(KINDS[kind]!)));
    return isTrusted ? frame : { ...frame, paddle: frame.head };
  });
  if (between.every(({ head, paddle }) => head[BLANK]! > 0.5 && paddle[BLANK]! > 0.5)) return [];
  return readSymbols(between).map(({ kind, peak, first, last }) => ({
    character: KINDS[kind]!,
    // A run this long may be a doubled character.
    confidence: last - first >= LONG_RUN && !WIDE.test(KINDS[kind]!) ? 0.9 * peak : peak,
    first: start + first,
    last: start + last,
  }));
}
