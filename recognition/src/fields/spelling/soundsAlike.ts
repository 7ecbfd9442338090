import { romanize } from 'es-hangul';
import { distance } from 'fastest-levenshtein';
import { hasHangul } from '../layout/pieces';
import { latinLetters } from './romanisedNames';

/** Hangul keeps a borrowed word's consonants, roughly, and little of its vowels. */
const SOUND_CLASSES: [RegExp, string][] = [
  [/tech/g, 'tek'],
  [/ph|[bfv]/g, 'p'],
  [/ch|z/g, 'j'],
  [/c(?=[eiy])|t(?=ion)/g, 's'],
  [/x/g, 'ks'],
  [/ng/g, 'n'],
  [/[cgq]/g, 'k'],
  [/d/g, 't'],
  [/r(?![aeiouy])/g, ''],
  [/r/g, 'l'],
  [/[aeiouywh]/g, ''],
  [/(.)\1+/g, '$1'],
];

/** The library is slow, and there are only so many syllables. */
const romanised = new Map<string, string>();

function romanise(syllable: string): string {
  const latin = romanised.get(syllable) ?? romanize(syllable);
  romanised.set(syllable, latin);
  return latin;
}

const inLatin = (text: string): string => latinLetters(text.replace(/[가-힣]/g, romanise));
const consonantsOf = (latin: string): string =>
  SOUND_CLASSES.reduce((sounds, [letters, sound]) => sounds.replace(letters, sound), latin);

function startAlike(a: string, b: string, fewest: number): boolean {
  const length = Math.min(a.length, b.length);
  return length >= fewest && distance(a.slice(0, length), b.slice(0, length)) <= Math.floor(length / 6);
}

/** Whether one name begins like the other, in either script: 에코라움랩스 and ecoraum. */
export function soundsAlike(a: string, b: string): boolean {
  const [first, second] = [inLatin(a), inLatin(b)];
  if (startAlike(first, second, first === second ? 2 : 3)) return true;
  return hasHangul(a) !== hasHangul(b) && startAlike(consonantsOf(first), consonantsOf(second), 3);
}
