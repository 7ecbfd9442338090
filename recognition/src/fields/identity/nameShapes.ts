import { splitName } from '@inyeon/contract';
import { weigh } from '../evidence';
import { latinLetters } from '../spelling/romanisedNames';
import { differByOneLetter } from '../spelling/syllables';
import { SENTENCE } from '../vocabulary/decoys';
import { KOREAN_UNIT, LATIN_LINE_OF_WORK, LATIN_UNIT } from '../vocabulary/departments';
import {
  ALSO_A_NAME,
  COMMON_GIVEN_SYLLABLES,
  COMMON_SURNAMES,
  LATIN_GIVEN_NAMES,
  LATIN_SURNAMES,
  NAME_PARTICLES,
  NOT_NAMES,
  OTHER_GIVEN_SYLLABLES,
  OTHER_SURNAMES,
  RARE_SURNAMES,
  WHOLE_GIVEN_NAMES,
} from '../vocabulary/names';
import { INSTITUTION, LATIN_INSTITUTION, LATIN_TRADE, TRADE } from '../vocabulary/organisations';
import { DISTRICT_WORDS, PROVINCE } from '../vocabulary/places';
import {
  LATIN_TITLE,
  LATIN_TITLE_MODIFIER,
  OCCUPATION,
  RANK,
  TITLE_INITIALS,
  TITLE_MODIFIER,
} from '../vocabulary/titles';
import { anyOf } from '../vocabulary/words';
import { hasLegalForm } from './phrase';

const KNOWN_WORD = new RegExp(
  `^(?:${TITLE_MODIFIER}?${RANK}|${OCCUPATION}|${PROVINCE}|${anyOf(DISTRICT_WORDS)})$`,
);
const BUSINESS_ENDING = new RegExp(`(?:${INSTITUTION}|${TRADE}|${KOREAN_UNIT}|..${RANK})$`);
export const BUSINESS_WORD = new RegExp(
  `\\b(?:${[LATIN_TITLE, LATIN_TITLE_MODIFIER, LATIN_UNIT, LATIN_LINE_OF_WORK, LATIN_INSTITUTION, LATIN_TRADE].join('|')}|the|and|of)\\b`,
  'i',
);
const AMBIGUOUS_WORD = new RegExp(`\\b${ALSO_A_NAME}\\b`, 'i');
const INITIALS_OF_TITLE = new RegExp(`\\b${TITLE_INITIALS}\\b`);

function asGivenSyllable(syllable: string): number {
  if (COMMON_GIVEN_SYLLABLES.includes(syllable)) return 1;
  return OTHER_GIVEN_SYLLABLES.includes(syllable) ? 0.5 : -1;
}

function asGivenName(given: string): number {
  if (WHOLE_GIVEN_NAMES.has(given)) return 3;
  return weigh([
    ...[...given].map((syllable): [number, number] => [asGivenSyllable(syllable), 2 / given.length]),
    [given.length === 2, 1.5],
    [given.length > 2, -1],
  ]);
}

/** How much some Hangul syllables look like a person's name: 5.5 for 김민수, below 0 for most words. */
export function asKoreanName(name: string): number {
  const { family, given } = splitName(name);
  const surnames = COMMON_SURNAMES + OTHER_SURNAMES + RARE_SURNAMES;
  const mayBeMisread =
    !surnames.includes(family) &&
    [...COMMON_SURNAMES.slice(0, 5)].some((surname) => differByOneLetter(family, surname));
  return weigh([
    [family.length === 2 || COMMON_SURNAMES.includes(family), 2],
    [family.length === 1 && OTHER_SURNAMES.includes(family), 1.2],
    [family.length === 1 && !surnames.includes(family), mayBeMisread ? -1 : -2.5],
    [asGivenName(given), 1],
    [name.length === 2, -0.5],
    [NOT_NAMES.has(name), -4],
    [KNOWN_WORD.test(name), -7],
    [BUSINESS_ENDING.test(name), name.length > 3 ? -4 : -2],
  ]);
}

/** The same for a few capitalised words in Latin letters. */
export function asLatinName(name: string): number {
  const parts = name.split(/[ ,]+/).map(latinLetters);
  const hasGivenName = parts.some((part) => LATIN_GIVEN_NAMES.has(part));
  const plainWords = hasGivenName ? name.replace(AMBIGUOUS_WORD, '') : name;
  return weigh([
    [parts.length > 1, 1.5],
    [parts.filter((part) => !NAME_PARTICLES.has(part)).length > 3, -1],
    [parts.some((part) => LATIN_SURNAMES.has(part)), 2],
    [hasGivenName, 2],
    [/^(?:Dr|Prof|Mr|Ms|Mrs)\b| [A-Z]\. /.test(name), 1.5],
    [BUSINESS_WORD.test(plainWords) || INITIALS_OF_TITLE.test(name) || hasLegalForm(name), -7],
    [SENTENCE.test(`${name} `), -3],
  ]);
}
