import { type CountryCode, type ParsedPhone, parsePhone, repairDigits } from '@inyeon/contract';
import type { Finding } from '../evidence';
import { leftNeighbour } from '../layout/neighbours';
import { type Match, type Piece, type Search, slice, takeAll } from '../layout/pieces';
import { BEFORE_OTHER_NUMBER } from '../vocabulary/decoys';
import type { NumberLabel } from '../vocabulary/labels';
import { areaCodeOf, countryOf } from './country';
import { labelsAfter, labelsBefore } from './labels';

export interface PrintedNumber extends Finding {
  kind: ParsedPhone['kind'];
  labels: NumberLabel[];
  /** The number with its label, and with any extension or range. */
  whole: Piece;
  /** Whether it has an extension or a range, which the value leaves out. */
  hasTail: boolean;
}

interface Dialling {
  country: CountryCode;
  areaCode: string | undefined;
}

interface Setting {
  isLabelled: boolean;
  /** Nothing but an icon comes before it on its line. */
  standsAlone: boolean;
}

type Reading = Pick<PrintedNumber, 'value' | 'kind' | 'unsure'> & { length: number };

/** Some countries' shortest numbers would make one of every postcode. */
const FEWEST_DIGITS = 8;
const NUMBER_START = /(?<!\d|\d\d[-.]|\+)\(?(?:\+ ?\(?)?\d/g;
const LOCAL_NUMBER = /^[2-9]\d{2,3}[ .-]{1,3}\d{4}(?![\d-])/;
const SHAPED_LIKE_A_NUMBER =
  /^(?:\(?0\d{1,3}[). -]{1,3}\d{2,5}[. -]{1,3}\d{3,5}|1[568]\d\d[.-]\d{4}|\+[\d ().-]{8,18}\d)(?![\d-])/;
const ANY_DIGITS = /^\(?\d(?:[ ().-]{0,3}\d){6,13}/;
const TAIL =
  /^(?: ?[~,/-] ?\d{1,4}(?![\d.)-]| \d{3}| ?[층호]|F\b)| ?\(\d{1,4}\)(?![ -]?\d)|[ ,]*\(?(?:내선|교환?|구내|ext|x)(?:번호)?[ .:]*\d{1,5}번?\)?| ?\(?[代대]\)| ?번(?![가-힣]))+/i;

/** The number with which the text begins. `added` characters at its start are not on the card. */
function readValid(text: string, country: CountryCode, added = 0): Reading | undefined {
  const phone = parsePhone(text, country);
  if (!phone || !text.endsWith(phone.rest)) return undefined;
  const printed = text.slice(0, text.length - phone.rest.length).replace(/\D+$/, '');
  if (printed.replace(/\D/g, '').length < FEWEST_DIGITS) return undefined;
  return { value: phone.e164, kind: phone.kind, unsure: added !== 0, length: printed.length - added };
}

function readAsPrinted(text: string, isLabelled: boolean): Reading | undefined {
  const [value] = SHAPED_LIKE_A_NUMBER.exec(text) ?? (isLabelled ? ANY_DIGITS.exec(text) : null) ?? [];
  if (!value) return undefined;
  return {
    value,
    kind: /^(?:\+82\D*0?|0)10/.test(value) ? 'mobile' : 'other',
    unsure: true,
    length: value.length,
  };
}

function read(
  text: string,
  { isLabelled, standsAlone }: Setting,
  { country, areaCode }: Dialling,
): Reading | undefined {
  const valid = readValid(text, country);
  if (valid) return valid;
  if (areaCode && (isLabelled || standsAlone) && LOCAL_NUMBER.test(text)) {
    return readValid(`${areaCode}-${text}`, country, areaCode.length + 1);
  }
  // An icon or a plus sign may have been read as one more digit.
  const withoutIcon = /^\d(?:0\d{1,2}(?!(?:-\d+){3})|82)\D/.test(text)
    ? readValid(text.slice(1), country, -1)
    : undefined;
  return withoutIcon ?? readAsPrinted(text, isLabelled);
}

function labelsOf(before: NumberLabel[], after: NumberLabel[], textBefore: string): NumberLabel[] {
  const labels = before.includes('fax') ? before : [...before, ...after];
  // Any other word, such as 긴급출동, names some further line, which is no fax.
  return labels.length === 0 && /(?:[가-힣]{2}|[a-z]{4})[ :.]*$/.test(textBefore) ? ['switchboard'] : labels;
}

function firstNumber(piece: Piece, dialling: Dialling): Match<PrintedNumber> | undefined {
  const text = repairDigits(piece.text);
  for (const { index } of text.matchAll(NUMBER_START)) {
    const before = labelsBefore(piece.text.slice(0, index));
    // A single letter before a number may as well belong to an address.
    const isLabelled = before.length > 2 || (before.length > 0 && before.length === index);
    const reading = read(text.slice(index), { isLabelled, standsAlone: index <= 2 }, dialling);
    if (!reading || BEFORE_OTHER_NUMBER.test(text.slice(0, index))) continue;

    const { length, ...number } = reading;
    const numberEnd = index + length;
    const tail = TAIL.exec(text.slice(numberEnd))?.[0] ?? '';
    const after = labelsAfter(text.slice(numberEnd + tail.length), before);
    const [start, end] = [index - before.length, numberEnd + tail.length + after.length];
    const found = {
      ...number,
      pieces: [slice(piece, index, numberEnd)],
      corrected: !piece.text.startsWith(text.slice(index, numberEnd), index),
      labels: labelsOf(before.labels, after.labels, text.slice(0, index)),
      whole: slice(piece, start, end),
      hasTail: /\d/.test(tail),
    };
    return { found, start, end };
  }
  return undefined;
}

/** Every telephone number in the pieces. `print` is all the card's text, which tells how they are dialled. */
export function findNumbers(pieces: Piece[], print: string): Search<PrintedNumber> {
  const dialling = { country: countryOf(print), areaCode: areaCodeOf(print) };
  const { found, rest } = takeAll(pieces, (piece) => firstNumber(piece, dialling));

  // Labels set in a column of their own are read as separate lines.
  const looseLabels = rest.filter(({ text }) => labelsBefore(text).length === text.length);
  const used = new Set<Piece>();
  const labelled = found.map((number) => {
    const label = leftNeighbour(number.whole, [...looseLabels, ...found.map(({ whole }) => whole)]);
    if (number.labels.length > 0 || !label || !looseLabels.includes(label)) return number;
    used.add(label);
    return { ...number, labels: labelsBefore(label.text).labels };
  });
  return { found: labelled, rest: rest.filter((piece) => !used.has(piece)) };
}
