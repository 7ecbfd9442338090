import { withJoined } from '../layout/joinFragments';
import { continuations, distance, prominence } from '../layout/neighbours';
import type { Piece } from '../layout/pieces';
import { latinLetters } from '../spelling/romanisedNames';
import { LATIN_GIVEN_NAMES } from '../vocabulary/names';
import { BUSINESS_WORD } from './nameShapes';
import type { Phrase } from './phrase';
import type { Surroundings } from './surroundings';

const UNFINISHED = / (?:of|at|for|and|&)$/i;
const ONE_WORD = /^\p{Lu}[\p{sc=Latin}'’-]+$/u;
const LARGE = 0.3;

/** The phrase that completes one which breaks off, as "Head of" and "The University of" do. */
export function endingOf({ piece }: Phrase, phrases: Phrase[]): Phrase | undefined {
  if (!UNFINISHED.test(piece.text)) return undefined;
  const [next] = continuations(
    piece,
    phrases.map((phrase) => phrase.piece),
  );
  return phrases.find((phrase) => phrase.piece === next);
}

/** Joins a given name and a family name that are set in large print, one above the other. */
export function withStackedName(lines: Piece[], card: Surroundings): Piece[] {
  const large = lines.filter(
    (line) =>
      ONE_WORD.test(line.text) &&
      !BUSINESS_WORD.test(line.text) &&
      prominence(line, card.ordinarySize) > LARGE,
  );
  const isPersonal = ({ text }: Piece): boolean =>
    LATIN_GIVEN_NAMES.has(latinLetters(text)) || card.mailbox.includes(latinLetters(text));
  for (const first of large) {
    const second = continuations(first, large).find((line) => distance(first, line) < 0.4);
    if (second && [first, second].some(isPersonal)) return withJoined(lines, first, second);
  }
  return lines;
}
