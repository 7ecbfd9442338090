import { getChoseong } from 'es-hangul';
import { type ContactFields, PHONE_FIELDS } from './fields';
import { withoutLegalForm } from './legalForms';
import { plain, withoutAccents } from './plainText';

export type SearchableCard = ContactFields & { memo?: string | null; tags?: readonly string[] };

export interface SearchText {
  /** The name and company with their Hangul initials: all that a locked card may match. */
  open: string;
  full: string;
}

const SEPARATORS = /[\s\-.,·/()[\]'"‘’“”:;|]/g;
const SYLLABLES = /[가-힣]+/g;
const INITIALS = /[ㄱ-ㅎ]+/;

/** NFKC would turn typed initials (ㅎㄱㄷ) into other code points, so they are kept out of it. */
const aroundInitials = (text: string, change: (run: string) => string): string =>
  text.replace(/[^ㄱ-ㅣ]+/g, change);

/** Text as it is searched: width, case, accents, spacing and separators make no difference. */
export function searchKey(text: string): string {
  return aroundInitials(text, (run) => withoutAccents(plain(run).toLowerCase().replace(SEPARATORS, '')));
}

const initialsOf = (key: string): string => key.replace(SYLLABLES, (syllables) => getChoseong(syllables));
const joined = (keys: string[]): string => [...new Set(keys)].filter(Boolean).join(' ');
const keysOf = (values: (string | null | undefined)[]): string[] =>
  values.map((value) => searchKey(value ?? ''));

/** The text that `searchTerms` are looked for in. Values stand apart, so no term matches across two. */
export function searchTextOf(card: SearchableCard): SearchText {
  const names = keysOf([card.name, card.companyName]);
  const open = [...names, ...names.map(initialsOf)];
  const numbers = PHONE_FIELDS.flatMap((field) => [card[field], card[field]?.replace(/^\+82/, '0')]);
  const details = keysOf([card.title, card.dept, card.email, ...numbers, ...(card.tags ?? []), card.memo]);
  return { open: joined(open), full: joined([...open, ...details]) };
}

/** A card matches when its text includes every term. Terms may hold `%`, `_` and `\`: escape them for LIKE. */
export function searchTerms(query: string): string[] {
  const words = query.split(/\s+/);
  const bare = keysOf(words.map((word) => aroundInitials(word, withoutLegalForm)));
  const keys = bare.some(Boolean) ? bare : keysOf(words);
  // Half-typed Hangul such as 홍길ㄷ has to match both as syllables (홍길) and as initials (ㅎㄱㄷ).
  const terms = keys.flatMap((key) => (INITIALS.test(key) ? [...key.split(INITIALS), initialsOf(key)] : key));
  return [...new Set(terms)].filter(Boolean);
}
