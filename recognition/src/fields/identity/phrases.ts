import { wideGaps } from '../layout/neighbours';
import { type Piece, slice, splitAt } from '../layout/pieces';
import { ENDORSEMENT, MESSENGER, NOTICE, SENTENCE } from '../vocabulary/decoys';
import { KOREAN_UNIT, LINE_OF_WORK, LOOSE_KOREAN_UNIT } from '../vocabulary/departments';
import { TRADE } from '../vocabulary/organisations';
import { TERRITORY } from '../vocabulary/places';
import { koreanPhrases } from './koreanPhrases';
import { isOneName, latinPhrases } from './latinPhrases';
import type { Phrase } from './phrase';

const SEPARATOR = new RegExp(
  [
    '[|•:]|(?<!\\b[A-Z]{1,2})/|/(?![A-Z]{1,2}\\b)',
    // 인사·총무팀 is one department.
    `·(?!(?<=(?:${LINE_OF_WORK}|${TRADE})·)(?=${LINE_OF_WORK}|${TRADE})[가-힣]{2,6} ?\\d?(?:${KOREAN_UNIT}|${LOOSE_KOREAN_UNIT}(?<!점))(?![가-힣]))`,
    `,(?! ?(?:[Ll][Tt][Dd]|[Il][Nn][Cc]|P?LL[CP]|P\\.C|N\\.A|C[Oo]\\b|${TERRITORY}$))`,
    '\\((?=[^)]{3,}|[^)유]{2}\\))|(?<=\\([^)]{3,}|\\([^)유]{2})\\)',
    '(?<=[가-힣]) ?(?=[一-鿿]{2})|(?<=[가-힣]{2})\\.(?=[가-힣]{2})',
    '(?<=\\b[A-Z][a-z]{5,}|Dept)\\. (?=[A-Z][a-z]{3})',
    // A translation follows on the same line, where an abbreviation (AI 연구팀) would be part of the phrase.
    '(?<=[가-힣]{2}(?<!회사|법인)) (?=[A-Z][A-Za-z.,&-]* ?[A-Za-z .,&-]{3,}$)',
  ].join('|'),
  'g',
);
const PHRASE_GAP = 1.7;

/** Cuts a line at its separators and wide gaps. */
function chunksOf(line: Piece): Piece[] {
  if (isOneName(line.text)) return [line];
  const cuts = [
    ...[...line.text.matchAll(SEPARATOR)].map(({ index }) => index),
    ...wideGaps(line, PHRASE_GAP),
  ];
  return splitAt(line, cuts).map((chunk) => slice(chunk, Number(/^\([^)]*$/.test(chunk.text))));
}

const asRemark = ({ piece }: Phrase): Phrase => ({ kind: 'remark', piece });

function isRemark({ kind, piece: { text } }: Phrase): boolean {
  if (kind === 'other')
    return [SENTENCE, NOTICE, MESSENGER, ENDORSEMENT].some((pattern) => pattern.test(text));
  return kind !== 'dept' && ENDORSEMENT.test(text) && !/accountant|planner/i.test(text);
}

export function phrasesOf(line: Piece): Phrase[] {
  const chunks = chunksOf(line);
  const phrases = chunks
    .flatMap((chunk) => (/[가-힣\p{sc=Han}]/u.test(chunk.text) ? koreanPhrases(chunk) : latinPhrases(chunk)))
    .map((phrase) => (isRemark(phrase) ? asRemark(phrase) : phrase));
  // In 민사 · 형사 · 가사, the one word that could be a title is none.
  const wares = phrases.filter(
    ({ kind, piece }) => (kind === 'other' || kind === 'remark') && /[가-힣]{2}|[a-z]{3}/i.test(piece.text),
  );
  const isList = chunks.length > 2 && wares.length > phrases.length / 2;
  return isList
    ? phrases.map((phrase) =>
        phrase.kind === 'other' || phrase.piece.text.length < 3 ? asRemark(phrase) : phrase,
      )
    : phrases;
}
