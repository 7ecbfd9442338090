import { BLANK, KINDS, SYLLABLE, UNREADABLE } from '../networks/alphabet';
import type { Frame } from '../networks/reader';
import { readSymbols } from './consensus';
import { greedyRuns, type Run } from './ctc';
import type { Glyph } from './glyph';
import { spellSyllables } from './syllables';

const NEIGHBOUR_FRAMES = 14;
/** An upright stroke this many frames past a syllable's middle is still its vowel, as in 이. */
const VOWEL_REACH = 3;
/** In frames from a syllable: where Paddle's clear letters count again, and where all that it sees does. */
const CLEARANCE = { letters: 3, all: 5 };

/** Turns a line's frames into characters: Hangul from our network, and the rest from both. */
export function decodeFrames(frames: Frame[]): Glyph[] {
  const syllables = withoutMisreadLatin(readSyllables(frames), frames);
  return [...syllables, undefined].flatMap((next, index) => {
    const symbols = symbolsBetween(frames, syllables[index - 1], next);
    return next ? [...symbols, next] : symbols;
  });
}

function readSyllables(frames: Frame[]): Glyph[] {
  const phrases: Run[][] = [[]];
  for (const run of greedyRuns(frames.map((frame) => frame.own))) {
    if (run.kind === SYLLABLE || run.kind === UNREADABLE) phrases.at(-1)!.push(run);
    else phrases.push([]);
  }
  return phrases.flatMap((runs) => spellSyllables(runs, frames));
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
      !letters.some((letter) => letter.certainty > syllable.confidence && isNear(letter, 2))
    );
  });
}

function symbolsBetween(frames: Frame[], previous: Glyph | undefined, next: Glyph | undefined): Glyph[] {
  const start = previous ? previous.last + 1 : 0;
  const between = frames.slice(start, next?.first).map((frame, index, { length }) => {
    // Paddle knows no Hangul, and takes parts of a syllable for Latin.
    const clearance = Math.min(previous ? index : Infinity, next ? length - 1 - index : Infinity);
    const isTrusted =
      clearance >= CLEARANCE.all ||
      (clearance >= CLEARANCE.letters &&
        frame.paddle.some((odds, kind) => odds > 0.9 && /\w/.test(KINDS[kind]!)));
    return isTrusted ? frame : { ...frame, paddle: frame.own };
  });
  if (between.every(({ own, paddle }) => own[BLANK]! > 0.5 && paddle[BLANK]! > 0.5)) return [];
  const isItsVowel = ({ kind, first }: Run): boolean =>
    previous !== undefined && first < VOWEL_REACH && /[Il1|]/.test(KINDS[kind]!);
  return readSymbols(between)
    .filter((run) => !isItsVowel(run))
    .map(({ kind, certainty, first, last }) => ({
      character: KINDS[kind]!,
      confidence: certainty,
      first: start + first,
      last: start + last,
    }));
}
