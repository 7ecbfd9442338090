import { plain } from '@inyeon/contract';
import { inReadingOrder, wideGaps } from './neighbours';
import { mapCharacters, type Piece, replaceIn, splitAt } from './pieces';

const LETTER_SPACED =
  /(?<![가-힣\d])[가-힣](?: [가-힣])+(?![가-힣])|(?<![一-鿿])[一-鿿](?: [一-鿿])+(?![一-鿿])|(?<![A-Za-z\d&.'-])[A-Za-z](?: [A-Za-z]){2,}(?![A-Za-z])/g;

/** The detector sometimes runs two columns together. */
const COLUMN_GAP = 2.6;
/** An upright rule between two Korean words. A 1 that numbers a team or a road is left alone. */
const RULE_READ_AS_LETTER =
  /\u1175|(?<=[가-힣] ?)[Il](?= |[가-힣]{2})|(?<=[팀부실과장표] ?)1(?= ?[가-힣]{2})(?! ?(?:[팀부과실국]|본부|센터|파트|그룹|사업|공장|지[점사구]|.?[동로길가])(?!장$))/g;

const DIGITS_READ_AS_HANGUL = /(?<=\d)이(?=[\d호])|(?<![가-힣])이(?=0\W{0,2}\d{4})/g;

function withPlainCharacters(line: Piece): Piece {
  const replaced = mapCharacters(line, (character) => plain(character) || ' ');
  return mapCharacters(replaced, (character, index) =>
    character === ' ' && /^ ?$/.test(replaced.text.charAt(index + 1)) ? '' : character,
  );
}

function closeLetterSpacing(line: Piece): Piece {
  const marked = line.text.replace(LETTER_SPACED, (run) => run.replaceAll(' ', '\0'));
  return mapCharacters(line, (character, index) => (marked[index] === '\0' ? '' : character));
}

/** Lines in reading order and plain characters, with letter-spaced words (대 표, T E L) closed up. */
export function tidyLines(lines: Piece[]): Piece[] {
  return lines
    .map(withPlainCharacters)
    .map(closeLetterSpacing)
    .map((line) => replaceIn(line, RULE_READ_AS_LETTER, () => '|'))
    .map((line) => replaceIn(line, DIGITS_READ_AS_HANGUL, () => '01'))
    .flatMap((line) => splitAt(line, wideGaps(line, COLUMN_GAP)))
    .sort(inReadingOrder);
}
