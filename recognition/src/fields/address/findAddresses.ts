import { withoutLegalForm } from '@inyeon/contract';
import { type Finding, rank, weigh } from '../evidence';
import { continuations } from '../layout/neighbours';
import { hasHangul, hasWords, type Piece, replaceIn, type Search, slice, splitAt } from '../layout/pieces';
import { dictionaryOf, repairLatinWords } from '../spelling/latinWords';
import { differByOneLetter, respell } from '../spelling/syllables';
import { ENDORSEMENT } from '../vocabulary/decoys';
import { ADDRESS_LABEL, HEAD_OFFICE, OTHER_OFFICE } from '../vocabulary/labels';
import {
  COUNTRIES,
  DISTRICT_WORDS,
  LATIN_BUILDING,
  LATIN_STREET,
  PROVINCE_WORDS,
} from '../vocabulary/places';
import { LATIN_TITLE } from '../vocabulary/titles';
import { anyOf, words } from '../vocabulary/words';
import { addressParts, koreanAddressStart, SPLIT_POSTCODE } from './addressParts';

const OFFICE = `(?:${HEAD_OFFICE}|(?:[가-힣\\d]{1,4} ?|[a-z&]+ )?${OTHER_OFFICE})(?![a-z]|[동관] )`;
/** Here the word is part of the address. In Korea such a number is the building's. */
const NUMBERED_OFFICE = 'office (?:no\\b|#|\\d+,(?! ?\\S+(?:ro|gil)\\b))';
const LABEL = new RegExp(
  `^(?!${NUMBERED_OFFICE})(?:[[(]?(?:${OFFICE}|${ADDRESS_LABEL}(?![a-z]))[ .:)\\]|/·]*)+`,
  'i',
);
const LETTER_OR_ICON =
  /^[^\d\s#([우][ .:)|]+(?!O\.? ?Box)|^A(?=\d{2,} [A-Z가-힣])|^[가-힣](?=[\dA-Z#][^가-힣]*$)/;
const IS_HEAD_OFFICE = new RegExp(`^\\W*${HEAD_OFFICE}`, 'i');
const OTHER_MATTER = new RegExp(`\\b${LATIN_TITLE}\\b|\\d:\\d\\d|계좌|등록번호|사업자|출구`, 'i');
/** A line break inside brackets, before a street number, or after a comma. */
const BROKEN_OFF = /\([^)]*\n[^(]*\)|[로길동-]\n\d+\b|\d,\n[가-힣]\S*$/;
/** Other matter that follows an address on its line. */
const NOTICE_AFTER = /(?<= )\(?(?:사업자|등록번호|계좌|영업시간|대표 ?:)/g;
/** A street need not say that it is one: the postcode on the next line does. */
const NAME_AND_NUMBER =
  /^\p{Lu}[\p{sc=Latin} .'-]{3,} \d{1,4} ?[a-z]?(?:-\d+)?,?$|^[A-Z]?\d{1,5} [A-Z\d][\w .'-]*[a-z]{2}\.?,?$/u;
const POSTCODE_AND_TOWN = new RegExp(
  `^(?:[A-Z]{1,2}-)?(?:\\d{4,5}|${SPLIT_POSTCODE}) \\p{Lu}\\D+$|^[A-Za-z .]+, [A-Z]{2} \\d{5}`,
  'u',
);
const TOWN = /^(?:\p{Lu}[\p{sc=Latin}.'-]+(?:,? |,?$)){1,4}$/u;
/** A village, a town and a county. */
const MOST_TOWN_LINES = 3;
const PROVINCES = words(PROVINCE_WORDS);
const PLACE_NAMES = [...PROVINCES, ...words(DISTRICT_WORDS)];
const BEFORE_DISTRICT = new RegExp(`[가-힣]+(?= ${anyOf(DISTRICT_WORDS)})`, 'g');
const ADDRESS_WORDS = [
  ...PLACE_NAMES.filter((name) => name.length > 2),
  '빌딩',
  '타워',
  '번길',
  '번지',
  '센터',
  '밸리',
  '디지털',
  '테크노',
];

const LATIN_ADDRESS_WORDS = dictionaryOf(
  [LATIN_STREET, LATIN_BUILDING, ...COUNTRIES.map(({ places }) => places), 'republic'].join(),
);

const textOf = (lines: Piece[]): string => lines.map(({ text }) => text).join(' ');

function mayBeAddress({ text }: Piece): boolean {
  const parts = addressParts(text);
  if (parts.includes('street') && parts.length > 1) return true;
  const namesCompany = !/\d/.test(text) && withoutLegalForm(text) !== text.replace(/,$/, '');
  return parts.length > 0 && !namesCompany && !ENDORSEMENT.test(text) && !OTHER_MATTER.test(text);
}

function mayBegin(line: Piece): boolean {
  if (!mayBeAddress(line)) return NAME_AND_NUMBER.test(line.text);
  const parts = addressParts(line.text);
  // Korean addresses run from the province down to the room, others from the room up.
  if (/[가-힣]{2}/.test(line.text))
    return parts.some((part) => part !== 'unit') && /\d|[시군구읍면동로길]$/.test(line.text);
  return /\d/.test(line.text) || parts.includes('street') || parts.includes('unit');
}

function carriesOn(address: Piece[], line: Piece): boolean {
  const text = textOf(address);
  const [has, adds] = [addressParts(text), addressParts(line.text)];
  if (LABEL.test(line.text)) return false;
  if (has.length === 0) return POSTCODE_AND_TOWN.test(line.text) && !adds.includes('street');
  if (BROKEN_OFF.test(`${text}\n${line.text}`)) return true;
  if (!mayBeAddress(line)) return false;
  if (!/[가-힣]{2}/.test(text) && /[a-z]{3}/i.test(text)) {
    const isComplete = has.includes('region') || has.includes('postcode');
    return (
      !/[가-힣]{2}/.test(line.text) && !(isComplete && has.includes('street') && adds.includes('street'))
    );
  }
  return !has.includes('street')
    ? !(has.includes('region') && adds.includes('region'))
    : addsOnlyDetail(adds);
}

function addsOnlyDetail(parts: string[]): boolean {
  const isWholeAddress = parts.includes('street') && (parts.includes('district') || parts.includes('region'));
  return !isWholeAddress && (parts.includes('unit') || parts.includes('postcode'));
}

/** Lines that hold only place names belong to an address if its postcode or country comes after them. */
function throughTowns(address: Piece[], free: Piece[]): Piece[] {
  const has = addressParts(textOf(address));
  if (!has.includes('street') || has.includes('postcode')) return [];
  const towns: Piece[] = [];
  for (let last = address.at(-1); last && towns.length < MOST_TOWN_LINES;) {
    last = continuations(last, free).find(({ text }) => TOWN.test(text) && !LABEL.test(text));
    if (!last) break;
    towns.push(last);
    const end = continuations(last, free).find((line) => carriesOn(address, line));
    if (end) return addressParts(end.text).includes('street') ? [] : [...towns, end];
  }
  return [];
}

function linesFrom(first: Piece, others: Piece[]): Piece[] {
  const address = [first];
  for (;;) {
    const free = others.filter((other) => !address.includes(other));
    const nearby = address.toReversed().flatMap((line) => continuations(line, free));
    const next = nearby.find((line) => carriesOn(address, line));
    const following = next ? [next] : throughTowns(address, free);
    if (following.length === 0) return address;
    address.push(...following);
  }
}

function isAddress(lines: Piece[]): boolean {
  const text = textOf(lines);
  const parts = addressParts(text);
  const isStreetAndTown =
    parts.includes('street') &&
    /^\d+ [^,]+, ?\p{Lu}|^\S+[로길] ?[\d-]+$|[가-힣]\d?[동가리] ?\d+-\d/u.test(text);
  return isStreetAndTown || (/\d/.test(text) && parts.length + Number(LABEL.test(text)) >= 2);
}

/** Before a district there can only be a province, however clearly something else was read. */
function withPlaceNames(line: Piece): Piece {
  return replaceIn(respell(line, ADDRESS_WORDS), BEFORE_DISTRICT, (read) =>
    PLACE_NAMES.includes(read)
      ? read
      : (PROVINCES.find((province) => differByOneLetter(read, province)) ?? read),
  );
}

function repaired(line: Piece): Piece {
  const withFloor = replaceIn(withPlaceNames(line), /(?<=\d)[충총증츰](?![가-힣])/g, () => '층');
  const withGil = replaceIn(withFloor, /(?<=\d|beon)-g[iIl1]{1,2}\b/g, () => '-gil');
  return repairLatinWords(withGil, LATIN_ADDRESS_WORDS);
}

function read([first, ...others]: [Piece, ...Piece[]]): { address: Finding; before: Piece } {
  const labelEnd = (LABEL.exec(first.text) ?? LETTER_OR_ICON.exec(first.text))?.[0].length ?? 0;
  const start = Math.max(labelEnd, koreanAddressStart(withPlaceNames(first).text) ?? 0);
  const pieces = [slice(first, start), ...others];
  const [joint = ''] = /[,-]$/.exec(first.text) ?? [];
  const joined = ([opening, ...lines]: Piece[]): string =>
    `${opening?.text}${joint} ${textOf(lines)}`.replace(/(?<=\d-) |[ ,|/]+$/g, '');
  const value = joined(pieces.map(repaired));
  const parts = addressParts(value);
  const local = parts.filter((part) => part === 'street' || part === 'unit');
  const unsure = local.length === 0 || local.length === parts.length;
  return {
    address: { value, pieces, unsure, corrected: value !== joined(pieces) },
    before: slice(first, labelEnd, start),
  };
}

/** The card's addresses, the one to keep first: in Hangul, and the head office's. */
export function findAddresses(print: Piece[]): Search<Finding> {
  const pieces = print.flatMap((piece) =>
    splitAt(
      piece,
      [...piece.text.matchAll(NOTICE_AFTER)].map(({ index }) => index),
    ),
  );
  const groups: [Piece, ...Piece[]][] = [];
  let rest = pieces;
  for (const first of pieces.filter(mayBegin)) {
    const lines = rest.includes(first) ? linesFrom(first, rest) : [];
    if (!isAddress(lines)) continue;
    groups.push([first, ...lines.slice(1)]);
    rest = rest.filter((piece) => !lines.includes(piece));
  }
  const readings = rank(groups, (lines) =>
    weigh([
      [addressParts(textOf(lines)).includes('street'), 4],
      [hasHangul(textOf(lines).slice(2)), 2],
      [IS_HEAD_OFFICE.test(textOf(lines)), 1],
    ]),
  ).map(({ candidate }) => read(candidate));
  return {
    found: readings.map(({ address }) => address),
    rest: [...rest, ...readings.map(({ before }) => before).filter(hasWords)],
  };
}
