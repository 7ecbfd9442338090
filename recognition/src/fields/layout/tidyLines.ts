import { plain } from '@inyeon/contract';
import { joinFragments } from './joinFragments';
import { inReadingOrder, wideGaps } from './neighbours';
import { type Piece, replaceIn, splitAt } from './pieces';

const LETTER_SPACED =
  /(?<![가-힣\d])[가-힣](?: [가-힣])+(?![가-힣])|(?<![一-鿿])[一-鿿](?: [一-鿿])+(?![一-鿿])|(?<![A-Za-z\d&.'-])[A-Za-z](?: [A-Za-z]){2,}(?![A-Za-z])/g;

/** The detector sometimes runs two columns together. */
const COLUMN_GAP = 2.6;

const MISREADS: [RegExp, (match: string) => string][] = [
  // An upright rule between two Korean words.
  [/\u1175|(?<=[가-힣] ?)[Il](?= |[가-힣]{2})/g, () => '|'],
  // The same read as a digit, unless it numbers a team or a road.
  [
    /(?<=[팀부실과장표] ?)1(?= ?[가-힣]{2})(?! ?(?:[팀부과실국층호번]|본부|센터|파트|그룹|사업|공장|지[점사구]|.?[동로길가])(?!장$))/g,
    () => '|',
  ],
  [/(?<=\d)이(?=[\d호])|(?<![가-힣])이(?=0\W{0,2}\d{4})/g, () => '01'],
  // The dots of a telephone number.
  [/(?<![\d-])0\d{1,2}[.,] ?\d{3,4}[.,] ?\d{4}/g, (number) => number.replaceAll(',', '.')],
  // An icon between two telephone numbers, read as a digit.
  [/(?<=\d{3}[-. ]\d{4}[ /|]* )\d(?= 0\d{1,2}[-. )]\d{3})/g, () => '|'],
  // A lost space after a telephone number, or between a house number and its street.
  [/(?<=\d{3}[-. ]\d{3})\d(?=0\d{1,2}[-.)]\d|[a-z]{3})|\d(?=[A-Z][a-z]{3})/g, (digit) => `${digit} `],
];

function withPlainCharacters(line: Piece): Piece {
  const replaced = replaceIn(line, /[^ -~가-힣]/g, (character) => plain(character) || ' ');
  return replaceIn(replaced, /^ +| (?= |$)/g, () => '');
}

function closeLetterSpacing(line: Piece): Piece {
  const marked = replaceIn(line, LETTER_SPACED, (run) => run.replaceAll(' ', '\t'));
  return replaceIn(marked, /\t/g, () => '');
}

/** Lines in reading order and plain characters, with letter-spaced words (대 표, T E L) closed up. */
export function tidyLines(lines: Piece[]): Piece[] {
  return joinFragments(lines.map(withPlainCharacters))
    .map(closeLetterSpacing)
    .map((line) => MISREADS.reduce((repaired, [misread, meant]) => replaceIn(repaired, misread, meant), line))
    .flatMap((line) => splitAt(line, wideGaps(line, COLUMN_GAP)))
    .sort(inReadingOrder);
}
