import type { CountryCode } from '@inyeon/contract';
import { bestOf } from '../../statistics';
import { weigh } from '../evidence';
import {
  COUNTRIES,
  POSTCODE_SHAPES,
  PROVINCES_BY_AREA_CODE,
  SEOUL_DISTRICT_WORDS,
} from '../vocabulary/places';
import { anyOf } from '../vocabulary/words';

const SIGNS = COUNTRIES.map(({ code, callingCode, domain, places }) => ({
  code,
  number: new RegExp(`\\+ ?\\(?${callingCode}`),
  host: new RegExp(`[a-z]{2}\\.${domain}(?![\\w.@])`),
  place: new RegExp(`\\b${places}\\b`, 'i'),
}));

/** The country in which the card's numbers are dialled as they are printed. */
export function countryOf(print: string): CountryCode {
  const koreanWords = print.match(/[가-힣]{3}/g)?.length ?? 0;
  const likeliest = bestOf(SIGNS, ({ code, number, host, place }) =>
    weigh([
      [number.test(print), 3],
      [place.test(print), 2],
      [host.test(print), 1.5],
      [POSTCODE_SHAPES[code]?.test(print) ?? false, 2.2],
      [code === 'US' && /(?<![\d-])\(?[2-9]\d\d[). -]+\d{3}[. -]\d{4}/.test(print), 1],
      [code === 'DE' && /GmbH|\b(?:KG|Telefon|Fon|Mobil)\b|stra[ßB]e/.test(print), 1.2],
      [code === 'IN' && /\bPvt\b|\bGSTIN\b/i.test(print), 2],
      [code === 'JP' && /[〒ぁ-ヿ]|株式会社|東京/.test(print), 2],
      [code === 'CN' && /有限公司|手机/.test(print), 2],
      [code === 'KR' && /\b010\D{0,3}\d{4}\D{0,3}\d{4}/.test(print), 2],
      [code === 'KR', 0.5 + Math.min(koreanWords, 4) * 1.6],
    ]),
  );
  return likeliest?.code ?? 'KR';
}

const PROVINCES = Object.entries(PROVINCES_BY_AREA_CODE).map(([areaCode, names]) => ({
  areaCode,
  pattern: new RegExp(`${anyOf(names)} ?[가-힣]{1,4}[시군구]`),
}));

const AREAS = [...PROVINCES, { areaCode: '02', pattern: new RegExp(anyOf(SEOUL_DISTRICT_WORDS)) }];

/** The area code that a local shop leaves off: that of its other numbers, or else of its address. */
export function areaCodeOf(print: string): string | undefined {
  const printed = /(?<![\d-])(02|0[3-6][1-5])[). -]+\d{3,4}[. -]+\d{4}/.exec(print);
  return printed?.[1] ?? AREAS.find(({ pattern }) => pattern.test(print))?.areaCode;
}
