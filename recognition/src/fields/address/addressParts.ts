import { HEAD_OFFICE, OTHER_OFFICE } from '../vocabulary/labels';
import {
  COUNTRIES,
  DISTRICT_WORDS,
  KOREAN_BUILDING,
  LATIN_BUILDING,
  LATIN_ESTATE,
  LATIN_STREET,
  POSTCODE_SHAPES,
  PROVINCE,
} from '../vocabulary/places';
import { anyOf } from '../vocabulary/words';

export type AddressPart = 'postcode' | 'region' | 'district' | 'street' | 'unit';

const DISTRICT = anyOf(DISTRICT_WORDS);
const POSTCODE = '(?<![\\d-])(?:\\d{5}|\\d{3}-\\d{3})(?![\\d-])';
/** Swedish and Polish postcodes. */
export const SPLIT_POSTCODE = '(?:\\d{3} \\d\\d|\\d\\d-\\d{3})';
const REGION = `${PROVINCE}(?= |$|[가-힣]{1,4}[시군구])`;

const KOREAN: Record<AddressPart, RegExp> = {
  postcode: new RegExp(`(?:^|[([우호)] ?:? ?)${POSTCODE}|${POSTCODE}\\W*${PROVINCE}`),
  region: new RegExp(REGION),
  district: new RegExp(`${DISTRICT}|${PROVINCE} ?[가-힣]{1,4}[시군구]|(?:^| )[가-힣]{1,3}[시군구읍면] `),
  street:
    /[가-힣\d][로길] ?(?:지하 ?)?\d+(?![\d,]*[년%만원세팀])|[가-힣]\d?[동리가] ?산? ?\d+(?:-\d|번지|$|[ ,(])|\d번지|사서함 ?\d/,
  unit: new RegExp(
    `(?<!제 ?[\\d-]*)\\d ?(?:층|호(?![점선])|F\\b)|\\b[A-Z\\d]+동| [A-Z]-\\d{3,4}$|\\d ?(?:BL?|블[록럭])[ -]?\\d+ ?(?:L|[로롯]트)|${KOREAN_BUILDING}(?![가-힣]{2})|\\([가-힣\\d]+[동가리][,.)]`,
  ),
};

const LATIN: Record<AddressPart, RegExp> = {
  postcode: new RegExp(
    [
      ...Object.values(POSTCODE_SHAPES).map(({ source }) => source),
      '(?<![\\d-])(?:\\d{5,6}|\\d{3}-\\d{3}|(?<![가-힣] )\\d{3}-\\d{4})(?![\\d-])|(?:^|[,-] ?)\\d{4}(?: ?[A-Z]{2})? [A-Z][^ ]+$',
      '\\b[A-Z]{1,2}-\\d{4,5} [A-Z]|[a-z] ?- ?\\d{3} ?\\d{3}\\b',
      `(?:^|[,\\d] |SE-)${SPLIT_POSTCODE} [A-Z]\\D+$`,
    ].join('|'),
  ),
  region: new RegExp(`\\b(?:${COUNTRIES.map(({ places }) => places).join('|')})\\b|[都道府県省市]`, 'i'),
  district:
    /[a-z]- ?(?:gu|si|do|gun|eup|myeon|ku|shi)\b|\b(?:district|city)\b|[区區]|^[a-z .]+, [a-z]{2} \d{5}/i,
  street: new RegExp(
    [
      `\\d.*[a-z].*\\b${LATIN_STREET}\\b|\\b${LATIN_STREET}\\b.*\\d|\\b(?:street|road|avenue)\\b`,
      `\\b${LATIN_ESTATE}\\b|\\b(?:plot|lot|sector)\\b[^,]{0,6}\\d|[a-z] lane\\b|\\b\\d-\\d\\d?-\\d\\d?,? [a-z]{3}`,
      `^${anyOf('one two three four five six seven eight nine ten')} .+ ${LATIN_STREET}\\b`,
      '- ?(?:ro|daero|gil|dong|ri|chome)\\b|[a-z]daero\\b',
      '(?:stra(?:ss|ß|b)e|str\\.?|weg|platz|allee|gasse|ring|damm|ufer|straat|laan|gracht|gatan) ?\\d',
      '\\d(?:丁目|号)',
      `[a-z]{3} \\d{1,4},? ${SPLIT_POSTCODE} [a-z]`,
      '^\\d{1,4}[a-z]?,? [a-z]{3,} [a-z]{2}|^\\d{5} [a-z]{3,} [a-z]{3,}[,.] .* [a-z]{2}\\b|[a-z]{3}\\.? \\d{1,4} ?[a-z]?(?:-\\d+)?[, |·]+(?:[a-z]{1,2}-)?\\d{4,5} [a-z]',
    ].join('|'),
    'i',
  ),
  unit: new RegExp(`\\b${LATIN_BUILDING}\\b|\\b\\d+ ?/?F\\b|#\\d`, 'i'),
};

const isKorean = (text: string): boolean => /[가-힣]{2}|\d[층호동]/.test(text);

/** Which parts of a postal address a line holds. */
export function addressParts(text: string): AddressPart[] {
  const patterns = isKorean(text) ? KOREAN : LATIN;
  return (Object.keys(patterns) as AddressPart[]).filter((part) => patterns[part].test(text));
}

const KOREAN_START = new RegExp(
  `[([]?(?:우편번호|우)?[ .:)]*[([]?${POSTCODE}[ ,.)\\]|]*[가-힣]{2}|${REGION}(?! ?${OTHER_OFFICE}| ?${HEAD_OFFICE})|(?:[가-힣]{2,6}[시도] ?)?${DISTRICT}`,
);

/** Where a Korean address begins, past a label, an icon or a company's name. */
export function koreanAddressStart(text: string): number | undefined {
  const start = KOREAN_START.exec(text)?.index;
  return start !== undefined && !KOREAN.street.test(text.slice(0, start)) ? start : undefined;
}
