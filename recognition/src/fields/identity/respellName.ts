import type { Finding } from '../evidence';
import { latinLetters, lettersExplainedBy, spellsName } from '../spelling/romanisedNames';
import { differByOneLetter, jamoOf } from '../spelling/syllables';
import {
  COMMON_GIVEN_SYLLABLES,
  COMMON_SURNAMES,
  LATIN_GIVEN_NAMES,
  OTHER_GIVEN_SYLLABLES,
  OTHER_SURNAMES,
  RARE_SURNAMES,
} from '../vocabulary/names';
import type { NameCandidate } from './nameCandidates';
import { asKoreanName } from './nameShapes';

const SURNAMES = COMMON_SURNAMES + OTHER_SURNAMES;
const GIVEN_SYLLABLES = COMMON_GIVEN_SYLLABLES + OTHER_GIVEN_SYLLABLES;
/** A name that scores less holds a syllable that names seldom have. */
const USUAL_NAME = 3.6;
/** A mailbox has to spell about this much of a name to confirm it, or this much more to overrule it. */
const CONVINCING_LETTERS = 5;
const BEYOND_DOUBT = 0.99;

/** Vowels are romanised too freely to overrule clear print; consonants are not. */
function mayHaveBeen(meant: string, read: string, confidence: number): boolean {
  if (!differByOneLetter(read, meant)) return false;
  const initials = [jamoOf(read)?.[0], jamoOf(meant)?.[0]];
  return confidence < BEYOND_DOUBT || (initials[0] !== initials[1] && !initials.includes('ㅇ'));
}

/** The usual names that differ from this one by one letter. */
function namesLike({ name, piece }: NameCandidate): string[] {
  const confidences = piece.confidences.filter((_, index) => piece.text[index] !== ' ');
  return [...name].flatMap((read, index) =>
    [...(index === 0 ? SURNAMES : GIVEN_SYLLABLES)]
      .filter((syllable) => mayHaveBeen(syllable, read, confidences[index] ?? 0))
      .map((syllable) => name.slice(0, index) + syllable + name.slice(index + 1)),
  );
}

function meantName(
  candidate: NameCandidate,
  latinName: string | undefined,
  mailbox: string,
): string | undefined {
  const { name } = candidate;
  const similar = namesLike(candidate);
  // A syllable that stands far from the others can be missed altogether.
  const longer =
    name.length === 2
      ? [...[...GIVEN_SYLLABLES].map((last) => name + last), ...[...SURNAMES].map((first) => first + name)]
      : [];
  const convincing = Math.max(lettersExplainedBy(name)(mailbox), 1) + CONVINCING_LETTERS;
  const hasSurname = name.length > 3 || (SURNAMES + RARE_SURNAMES).includes(name.charAt(0));
  return (
    (latinName && [...similar, ...longer].find((other) => spellsName(latinName, other))) ||
    similar.find(
      (other) => mailbox.length >= convincing && lettersExplainedBy(other)(mailbox) >= convincing,
    ) ||
    similar.find((other) => !hasSurname && name.length === 3 && COMMON_SURNAMES.includes(other.charAt(0)))
  );
}

/** Puts a misread syllable of a Hangul name right by its Latin spelling, the mailbox, or the list of surnames. */
export function respellName(
  candidate: NameCandidate,
  latinName: string | undefined,
  mailbox: string,
): Finding {
  const { name, script, piece } = candidate;
  const asRead = { value: name, pieces: [piece], unsure: script === 'hanja' };
  if (script !== 'hangul') return asRead;
  if (spellsName(latinName ?? '', name) || spellsName(mailbox, name)) return { ...asRead, confirmed: true };

  // An English first name says nothing of the Korean one.
  const isEnglish = latinName?.split(' ').some((word) => LATIN_GIVEN_NAMES.has(latinLetters(word)));
  const romanised = isEnglish ? undefined : latinName;
  const meant = meantName(candidate, romanised, mailbox);
  if (meant) return { ...asRead, value: meant, corrected: true, unsure: true };
  return {
    ...asRead,
    unsure: romanised !== undefined || name.length === 2 || asKoreanName(name) < USUAL_NAME,
  };
}
