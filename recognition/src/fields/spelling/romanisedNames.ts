import { splitName, withoutAccents } from '@inyeon/contract';
import { LATIN_SURNAMES, SURNAME_SPELLINGS } from '../vocabulary/names';
import { words } from '../vocabulary/words';
import { jamoOf } from './syllables';

/** For each sound in turn, the ways to write it. */
type Sounds = string[][];

function spellings(table: string): Map<string, string[]> {
  return new Map(
    words(table).map((entry) => [entry.replace(/=.*/, ''), entry.replace(/.*=/, '').split('|')]),
  );
}

// People spell their names by ear, so each letter has all the spellings in common use.
const INITIALS = spellings(`
  ㄱ=g|k ㄲ=kk|gg|k ㄴ=n ㄷ=d|t ㄸ=tt|dd ㄹ=r|l ㅁ=m ㅂ=b|p|v ㅃ=pp|bb ㅅ=sh|s ㅆ=ss ㅈ=j|ch|z ㅉ=jj ㅊ=ch|c
  ㅋ=k ㅌ=t ㅍ=ph|p|f ㅎ=h
`);
const VOWELS = spellings(`
  ㅏ=ah|a ㅐ=ae|ai|ay|ea|e ㅑ=ya ㅒ=yae ㅓ=eo|uh|ou|u|o|eu ㅔ=e|ae|eh|ei ㅕ=yeo|you|yoo|yeu|yu|yo|eo
  ㅖ=yeh|yea|yae|ye|ae|ea|e ㅗ=oh|o ㅗㅏ=wa|oa ㅗㅐ=wae ㅗㅣ=oe|oi|we ㅛ=yo|you ㅜ=woo|oo|ou|wu|u ㅜㅓ=weo|wo
  ㅜㅔ=we ㅜㅣ=wee|wi|ui ㅠ=yoo|you|yu ㅡ=eu|ue|u|e ㅡㅣ=eui|ui|ee|ie|i|e ㅣ=ee|yi|i|y
`);
const FINALS = spellings('ㄱ=ck|k|g|c ㄴ=n|ne ㄹ=l|r ㅁ=m ㅂ=p|b ㅅ=t|s ㅇ=ng ㅊ=t|ch ㅍ=p');

export const latinLetters = (text: string): string =>
  withoutAccents(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');

function soundsOfSyllable(syllable: string): Sounds {
  const [initial = '', vowel = '', final = ''] = jamoOf(syllable) ?? [];
  return [INITIALS.get(initial), VOWELS.get(vowel), FINALS.get(final)].filter((ways) => ways !== undefined);
}

const soundsOfLatin = (word: string): Sounds =>
  [...latinLetters(word)].map((letter) => ('aou'.includes(letter) ? [letter, `${letter}e`] : [letter]));
const initialOf = (sounds: Sounds): string[] => sounds[0]?.map((way) => way.charAt(0)) ?? [];
const spelledOut = (sounds: Sounds): string[] =>
  sounds.reduce((starts, ways) => starts.flatMap((start) => ways.map((way) => start + way)), ['']);

/** The given name comes syllable by syllable, or word by word. */
function soundsOf(name: string): { family: Sounds; givenParts: Sounds[] } {
  const bare = name.replace(/\b(?:Dr|Prof|Mrs?|Ms|[A-Z])\. /g, '');
  const isSurname = bare.split(' ').map((word) => LATIN_SURNAMES.has(latinLetters(word)));
  const { family, given } = splitName(isSurname[0] && !isSurname.at(-1) ? bare.replace(' ', ', ') : bare);
  if (!/^[가-힣]+$/.test(name))
    return { family: soundsOfLatin(family), givenParts: given.split(/[ -]/).map(soundsOfLatin) };
  const surname = [
    ...spelledOut([...family].flatMap(soundsOfSyllable)),
    ...(SURNAME_SPELLINGS[family]?.split('|') ?? []),
  ];
  return { family: [surname], givenParts: [...given].map(soundsOfSyllable) };
}

/** The length of the longest spelling of the sounds that begins at `start`; negative if none does. */
function lengthSpelt(sounds: Sounds, text: string, start: number, sound = 0): number {
  const ways = sounds[sound];
  if (!ways) return 0;
  let longest = -Infinity;
  for (const way of ways) {
    if (!text.startsWith(way, start)) continue;
    longest = Math.max(longest, way.length + lengthSpelt(sounds, text, start + way.length, sound + 1));
  }
  return longest;
}

/** Whether `latin` is the whole of this Hangul name, in either order. */
export function spellsName(latin: string, name: string): boolean {
  const letters = latinLetters(latin);
  if (!letters) return false;
  const { family, givenParts } = soundsOf(name);
  const orders = [
    [family, ...givenParts],
    [...givenParts, family],
  ];
  return orders.some((order) => lengthSpelt(order.flat(), letters, 0) === letters.length);
}

/** Measures mailboxes by how many of their letters a name accounts for: 11 for gildong.hong, 3 for hgd77. */
export function lettersExplainedBy(name: string): (mailbox: string) => number {
  const { family, givenParts } = soundsOf(name);
  const forms = [givenParts.flat(), givenParts.map(initialOf), []].flatMap((given) =>
    [family, [initialOf(family)], []].flatMap((surname) => [
      [...given, ...surname],
      [...surname, ...given],
    ]),
  );
  return (mailbox) => {
    const letters = mailbox.replace(/[._-]/g, '');
    const lengths = forms.flatMap((form) =>
      [...letters].map((_, start) => lengthSpelt(form, letters, start)),
    );
    const longest = Math.max(0, ...lengths);
    return longest > 2 ? longest : 0;
  };
}
