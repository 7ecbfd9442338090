import { plain } from '@inyeon/contract';
import { inReadingOrder } from './neighbours';
import { hasWords, mapCharacters, type Piece } from './pieces';

const LETTER_SPACED =
  /(?<![가-힣\d])[가-힣](?: [가-힣])+(?![가-힣])|(?<![一-鿿])[一-鿿](?: [一-鿿])+(?![一-鿿])|(?<![A-Za-z\d&.'-])[A-Za-z](?: [A-Za-z]){2,}(?![A-Za-z])/g;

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
  return lines.map(withPlainCharacters).map(closeLetterSpacing).filter(hasWords).sort(inReadingOrder);
}
