import type { Finding } from '../evidence';
import { lettersExplainedBy, spellsName } from '../spelling/romanisedNames';
import { differByOneLetter } from '../spelling/syllables';
import {
  COMMON_GIVEN_SYLLABLES,
  COMMON_SURNAMES,
  OTHER_GIVEN_SYLLABLES,
  OTHER_SURNAMES,
  RARE_SURNAMES,
} from '../vocabulary/names';
import type { NameCandidate } from './nameCandidates';
import { asKoreanName } from './nameShapes';

const SURNAMES = COMMON_SURNAMES + OTHER_SURNAMES;
const GIVEN_SYLLABLES = COMMON_GIVEN_SYLLABLES + OTHER_GIVEN_SYLLABLES;
/** A name that scores less holds a syllable that names seldom have. */
const USUAL_NAME = 2.6;
/** A mailbox has to spell about this much more of a name to overrule its print. */
const CONVINCING_LETTERS = 4;
const BEYOND_DOUBT = 0.995;

/** The usual names that differ from this one by one letter of a syllable that may have been misread. */
function namesLike({ name, piece }: NameCandidate): string[] {
  const confidences = piece.confidences.filter((_, index) => piece.text[index] !== ' ');
  return [...name].flatMap((read, index) =>
    (confidences[index] ?? 0) >= BEYOND_DOUBT
      ? []
      : [...(index === 0 ? SURNAMES : GIVEN_SYLLABLES)]
          .filter((syllable) => differByOneLetter(read, syllable))
          .map((syllable) => name.slice(0, index) + syllable + name.slice(index + 1)),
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
  if (latinName && spellsName(latinName, name)) return { ...asRead, confirmed: true };

  const explained = lettersExplainedBy(name)(mailbox);
  const similar = namesLike(candidate);
  const hasSurname = name.length > 3 || (SURNAMES + RARE_SURNAMES).includes(name.charAt(0));
  const meant =
    similar.find((other) => latinName && spellsName(latinName, other)) ??
    similar.find(
      (other) => mailbox && lettersExplainedBy(other)(mailbox) >= Math.max(explained, 2) + CONVINCING_LETTERS,
    ) ??
    similar.find((other) => !hasSurname && COMMON_SURNAMES.includes(other.charAt(0)));
  if (meant) return { ...asRead, value: meant, corrected: true, unsure: true };
  return { ...asRead, unsure: name.length < 4 && asKoreanName(name) < USUAL_NAME };
}
