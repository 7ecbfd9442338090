import { tidy } from './plainText';

export interface NameParts {
  family: string;
  given: string;
}

const TWO_SYLLABLE_SURNAMES = ['남궁', '사공', '서문', '선우', '제갈', '황보', '독고', '망절'];
/** These begin too many ordinary names to count as a surname in a name of three syllables. */
const RARE_TWO_SYLLABLE_SURNAMES = ['강전', '동방', '소봉', '어금', '장곡', '황목'];
const PARTICLE = /^(?:van|von|de|del|della|der|di|da|du|la|le|bin|al)$/;

function splitKorean(name: string): NameParts {
  const start = name.slice(0, 2);
  const isLong =
    (name.length > 2 && TWO_SYLLABLE_SURNAMES.includes(start)) ||
    (name.length > 3 && RARE_TWO_SYLLABLE_SURNAMES.includes(start));
  const length = isLong ? 2 : 1;
  return { family: name.slice(0, length), given: name.slice(length) };
}

/** Family and given name, for address books that keep them apart. What cannot be split is all given name. */
export function splitName(name: string): NameParts {
  const whole = tidy(name);
  const unspaced = whole.replace(/ /g, '');
  if (/^[가-힣]{2,4}$/.test(unspaced)) return splitKorean(unspaced);

  const comma = whole.indexOf(',');
  if (comma > 0) return { family: whole.slice(0, comma).trim(), given: whole.slice(comma + 1).trim() };

  const words = whole.split(' ');
  if (words.length === 1 || /[가-힣]/.test(whole)) return { family: '', given: whole };
  const familyStart = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  return { family: words.slice(familyStart).join(' '), given: words.slice(0, familyStart).join(' ') };
}

/** A whole name in its own language's order: 홍길동, but Gildong Hong. */
export function joinName({ family, given }: NameParts): string {
  return tidy(/^[가-힣一-鿿]+$/.test(tidy(family + given)) ? family + given : `${given} ${family}`);
}
