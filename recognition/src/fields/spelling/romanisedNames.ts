import { splitName, withoutAccents } from '@inyeon/contract';
import { SURNAME_SPELLINGS } from '../vocabulary/names';
import { jamoOf } from './syllables';

// People spell their names by ear, so each letter has all the spellings in common use.
const spellings = (table: string): Map<string, string> =>
  new Map(
    table
      .trim()
      .split(/\s+/)
      .map((entry) => entry.split('=') as [string, string]),
  );

const INITIALS = spellings(`
  ㄱ=g|k ㄲ=kk|gg|k ㄴ=n ㄷ=d|t ㄸ=tt|dd ㄹ=r|l ㅁ=m ㅂ=b|p|v ㅃ=pp|bb ㅅ=sh|s ㅆ=ss ㅈ=j|ch|z ㅉ=jj ㅊ=ch|c ㅋ=k ㅌ=t ㅍ=ph|p|f ㅎ=h
`);
const VOWELS = spellings(`
  ㅏ=ah|a ㅐ=ae|ai|ay|e ㅑ=ya ㅒ=yae ㅓ=eo|uh|ou|u|o|eu ㅔ=e|ae|eh ㅕ=yeo|you|yoo|yu|yo|eo ㅖ=yeh|yea|ye|ae|ea|e
  ㅗ=oh|o ㅗㅏ=wa|oa ㅗㅐ=wae ㅗㅣ=oe|oi|we ㅛ=yo ㅜ=woo|oo|ou|wu|u ㅜㅓ=weo|wo ㅜㅔ=we ㅜㅣ=wee|wi|ui ㅠ=yoo|you|yu
  ㅡ=eu|u|e ㅡㅣ=eui|ui|ee|ie|i|e ㅣ=ee|yi|i|y
`);
const FINALS = spellings('ㄱ=ck|k|g|c ㄴ=n ㄹ=l|r ㅁ=m ㅂ=p|b ㅅ=t|s ㅇ=ng ㅊ=t|ch');

function patternOf(syllable: string): string {
  const [initial = '', vowel = '', final = ''] = jamoOf(syllable) ?? [];
  return [INITIALS.get(initial), VOWELS.get(vowel), FINALS.get(final)]
    .map((part) => `(?:${part ?? ''})`)
    .join('');
}

function firstLetters(syllable: string, otherSpellings = ''): string {
  const [initial = '', vowel = ''] = jamoOf(syllable) ?? [];
  const starts = `${INITIALS.get(initial) ?? VOWELS.get(vowel)}|${otherSpellings}`.split('|');
  return `[${starts.map((spelling) => spelling.charAt(0)).join('')}]`;
}

export const latinLetters = (text: string): string =>
  withoutAccents(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** Patterns for a name's parts as they may appear in lower-case Latin letters. */
interface NamePatterns {
  family: string;
  given: string;
  familyInitial: string;
  givenInitials: string;
}

function patternsOf(name: string): NamePatterns {
  const { family, given } = splitName(name);
  if (!/^[가-힣]+$/.test(name)) {
    const pattern = (part: string): string => latinLetters(part).replace(/[aou]/g, '$&e?') || '(?!)';
    const initial = (part: string): string => `[${latinLetters(part).charAt(0)}]`;
    return {
      family: pattern(family),
      given: pattern(given.replace(/ \w\.$/, '')),
      familyInitial: initial(family),
      givenInitials: initial(given),
    };
  }
  return {
    family: `(?:${SURNAME_SPELLINGS[family] ?? '(?!)'}|${[...family].map(patternOf).join('') || '(?!)'})`,
    given: [...given].map(patternOf).join(''),
    familyInitial: firstLetters(family.charAt(0), SURNAME_SPELLINGS[family]),
    givenInitials: [...given].map((syllable) => firstLetters(syllable)).join(''),
  };
}

/** Whether `latin` is the whole of this Hangul name, in either order. */
export function spellsName(latin: string, name: string): boolean {
  const { family, given } = patternsOf(name);
  return new RegExp(`^(?:${family}${given}|${given}${family})$`).test(latinLetters(latin));
}

/** Measures mailboxes by how many of their letters a name accounts for: 11 for gildong.hong, 3 for hgd77. */
export function lettersExplainedBy(name: string): (mailbox: string) => number {
  const { family, given, familyInitial, givenInitials } = patternsOf(name);
  const forms = [
    `${family}${given}|${given}${family}`,
    `${familyInitial}?${given}${familyInitial}?`,
    `${givenInitials}${family}|${family}${givenInitials}`,
    `\\b(?:${familyInitial}${givenInitials}|${givenInitials}${familyInitial})|\\b${family}|${family}\\b`,
  ].map((form) => new RegExp(form));
  return (mailbox) => {
    const letters = mailbox.replace(/[._-]/g, '').replace(/\d/g, ' ');
    const longest = Math.max(...forms.map((form) => form.exec(letters)?.[0].length ?? 0));
    return longest > 2 ? longest : 0;
  };
}
