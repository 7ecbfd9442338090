import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { plain } from './plainText';

export type { CountryCode };

export interface ParsedPhone {
  e164: string;
  kind: 'mobile' | 'fixed' | 'other';
  /** What stood beside the number and has no field: an extension, a range, a second number or a remark. */
  rest: string;
}

const NUMBER = /\(?(?:\+ ?\(?)?\d(?:[ ().\-·•/]{0,4}\d){0,19}/;
const LABEL = /^(?:[tmfp]|tel|phone|mobile|cell|fax|[hc][.·]?p|전화|휴대폰|휴대전화|핸드폰|팩스)?[ .:)]*$/i;
const BUSINESS_NUMBER = /^[1-9]\d\d-\d\d-\d{5}$/;
/** Without its leading 0, a local number such as 2345-6789 would be taken for 02-345-6789. */
const DIALLED_IN_KOREA = /^\(?(?:[+0]|82|1[568]\d\d\D*\d{4}$|10(?:\D*\d){8}$|\d\d?\D+\d{3,4}\D+\d{4}$)/;
/** libphonenumber also accepts short codes, and 010 numbers that have lost a digit. */
const WHOLE_KOREAN_NUMBER = /^(?:10\d{8}|(?!10)\d{8,})$/;
/** New 010 ranges are handed out before libphonenumber lists them. */
const KOREAN_MOBILE = /^(?:\+82|0)10([1-9]\d{3})(\d{4})$/;
const KINDS: Record<string, ParsedPhone['kind']> = { MOBILE: 'mobile', FIXED_LINE: 'fixed' };

function readWhole(text: string, country: CountryCode): Omit<ParsedPhone, 'rest'> | null {
  const digits = text.replace(/[^\d+]/g, '');
  if (KOREAN_MOBILE.test(digits) && (country === 'KR' || digits.startsWith('+'))) {
    return { e164: digits.replace(/^0/, '+82'), kind: 'mobile' };
  }
  const phone = BUSINESS_NUMBER.test(text) ? undefined : parsePhoneNumberFromString(digits, country);
  // Only a valid number has a type.
  const type = phone?.getType();
  if (!phone || !type) return null;
  const isWhole =
    phone.countryCallingCode !== '82' ||
    (DIALLED_IN_KOREA.test(text) && WHOLE_KOREAN_NUMBER.test(phone.nationalNumber));
  return isWhole ? { e164: phone.number, kind: KINDS[type] ?? 'other' } : null;
}

/** Where the first number of a run of digits may end, likeliest first. */
function possibleEnds(run: string, country: CountryCode): number[] {
  const ends = [...run.matchAll(/\d+/g)].map((group) => group.index + group[0].length).reverse();
  const isKorean = run.includes('+') ? /\+\D*82/.test(run) : country === 'KR';
  // Joined up, 02-345-6789(1) would be another valid number.
  const beforeTail = (isKorean ? /^.{5,}\d{4}(?= ?[-/(] ?\d{1,2}$)/ : /^.{7,}\d(?= ?\(\d+$)/).exec(run);
  return beforeTail ? [beforeTail[0].length, ...ends] : ends;
}

/** Reads the first telephone number of a text, written as it is dialled from `country`. */
export function parsePhone(text: string, country: CountryCode = 'KR'): ParsedPhone | null {
  const line = plain(text);
  const run = NUMBER.exec(line);
  if (!run) return null;

  for (const end of possibleEnds(run[0], country)) {
    const phone = readWhole(run[0].slice(0, end), country);
    if (!phone) continue;
    const before = line.slice(0, run.index).replace(LABEL, '');
    const after = line.slice(run.index + end).replace(/^[ ),./;|]+/, '');
    return { ...phone, rest: `${before.trim()} ${after}`.trim() };
  }
  return null;
}

/** A stored number as people write it: national for Korea, international elsewhere, else as it was printed. */
export function formatPhone(value: string): string {
  if (KOREAN_MOBILE.test(value)) return value.replace(KOREAN_MOBILE, '010-$1-$2');
  const phone = /^\+\d+$/.test(value) ? parsePhoneNumberFromString(value) : undefined;
  if (!phone?.isValid()) return value;
  if (phone.countryCallingCode !== '82') return phone.formatInternational();
  const personal = /^(50\d)(\d{3,4})(\d{4})$/.exec(phone.nationalNumber);
  return personal ? `0${personal.slice(1).join('-')}` : phone.formatNational();
}
