import { hasHangul, type Piece, slice, splitAt } from '../layout/pieces';
import { koreanPhrases } from './koreanPhrases';
import { latinPhrases } from './latinPhrases';
import type { Phrase } from './phrase';

const SEPARATOR = new RegExp(
  [
    '[|•:]|(?<!\\b[A-Z]{1,2})/|/(?![A-Z]{1,2}\\b)|·',
    // A rule between two Korean words is read as a letter.
    '(?<=[가-힣] )[Il](?= )|(?<=[가-힣] [Il]) ',
    ',(?! ?(?:[Ll][Tt][Dd]|[Il][Nn][Cc]|LL[CP]|C[Oo]\\b))',
    '\\((?=[^)]{3,}|[^)유]{2}\\))|(?<=\\([^)]{3,}|\\([^)유]{2})\\)',
    // A translation follows on the same line, where an abbreviation (AI 연구팀) would be part of the phrase.
    '(?<=[가-힣]{2}(?<!회사|법인)) (?=[A-Z][A-Za-z.,&-]* ?[A-Za-z .,&-]{3,}$)',
  ].join('|'),
  'g',
);
/** In line heights, from the middle of one character to the middle of the next. */
const COLUMN_GAP = 1.7;

/** Cuts a line at its separators and wide gaps. */
export function chunksOf(line: Piece): Piece[] {
  const { text, centres, box } = line;
  const gaps = [...text.matchAll(/ /g)].filter(
    ({ index }) => (centres[index + 1] ?? 0) - (centres[index - 1] ?? 0) > box.height * COLUMN_GAP,
  );
  const cuts = [...text.matchAll(SEPARATOR), ...gaps].map(({ index }) => index);
  return splitAt(line, cuts).map((chunk) => (/^\([^)]*$/.test(chunk.text) ? slice(chunk, 1) : chunk));
}

export function phrasesOf(line: Piece): Phrase[] {
  return chunksOf(line).flatMap((chunk) =>
    hasHangul(chunk.text) ? koreanPhrases(chunk) : latinPhrases(chunk),
  );
}
