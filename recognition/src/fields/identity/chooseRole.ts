import { best, type Finding, weigh } from '../evidence';
import { closeness, distance, inReadingOrder, onOneRow } from '../layout/neighbours';
import { hasHangul, type Piece } from '../layout/pieces';
import { ENDORSEMENT, NOTICE, SENTENCE } from '../vocabulary/decoys';
import { LATIN_LINE_OF_WORK, LINE_OF_WORK, LOOSE_KOREAN_UNIT } from '../vocabulary/departments';
import { hasLegalForm, type Phrase } from './phrase';

/** How the names of jobs end, for those that no list holds. */
const LIKE_A_TITLE =
  /^[가-힣 ]{1,9}(?:[사장관원가인자터너저러]|스트)$|^[A-Za-z ]{3,30}(?:er|or|ist|ant|ian)$/;
const LIKE_A_DEPT = new RegExp(
  `..${LOOSE_KOREAN_UNIT}$|${LINE_OF_WORK}(?: ?담당| ?총괄)?$|\\b${LATIN_LINE_OF_WORK}$`,
  'i',
);

const isRemark = (text: string): boolean =>
  ENDORSEMENT.test(text) || NOTICE.test(text) || SENTENCE.test(text);
const nearAny = (piece: Piece, anchors: Piece[]): number =>
  Math.max(0, ...anchors.map((anchor) => closeness(piece, anchor)));

/** The chosen phrase with those that continue it, in the same script. */
function withNeighbours(
  chosen: Phrase,
  phrases: Phrase[],
  belongs: (a: Piece, b: Piece) => boolean,
): Piece[] {
  const group = [chosen.piece];
  const alike = phrases
    .map(({ piece }) => piece)
    .filter(({ text }) => hasHangul(text) === hasHangul(chosen.piece.text));
  for (const member of group) {
    group.push(...alike.filter((piece) => !group.includes(piece) && belongs(member, piece)));
  }
  return group.sort(inReadingOrder);
}

/** `person` is where the name is printed, if it was found. */
export function chooseTitle(phrases: Phrase[], person: Piece[], isKorean: boolean): Finding | undefined {
  const asTitle = ({ kind, piece }: Phrase): number =>
    weigh([
      [kind === 'title', 4],
      [kind === 'credential', 1.5],
      [kind === 'other' && LIKE_A_TITLE.test(piece.text) && !isRemark(piece.text), 0.8],
      [nearAny(piece, person), 2.5],
      [person.some((name) => onOneRow(name, piece)), 0.2],
      [hasHangul(piece.text) === isKorean, 1.2],
    ]);
  const chosen = best(phrases, asTitle, 4);
  if (!chosen) return undefined;

  const titles = phrases.filter(({ kind }) => kind === 'title');
  const pieces = withNeighbours(chosen, titles, (a, b) => onOneRow(a, b) && distance(a, b) < 0.6);
  const unsure = chosen.kind !== 'title' || nearAny(chosen.piece, person) === 0;
  return { value: pieces.map(({ text }) => text).join(' / '), pieces, unsure };
}

/** `person` is where the name and the title are printed. */
export function chooseDept(phrases: Phrase[], person: Piece[], isKorean: boolean): Finding | undefined {
  const looksLikeOne = ({ kind, piece: { text } }: Phrase): boolean =>
    kind === 'dept'
      ? !/^(?:고객|콜|상담|A\/?S) ?센터$/.test(text)
      : kind !== 'title' && LIKE_A_DEPT.test(text) && !isRemark(text) && !hasLegalForm(text);
  const possible = phrases.filter(looksLikeOne);
  const asDept = ({ kind, piece }: Phrase): number =>
    weigh([
      [kind === 'dept', 3],
      [nearAny(piece, person), 2.5],
      [hasHangul(piece.text) === isKorean, 1.2],
    ]);
  const chosen = best(possible, asDept, 3.4);
  if (!chosen) return undefined;

  const pieces = withNeighbours(chosen, possible, (a, b) => distance(a, b) < 0.6);
  const unsure = chosen.kind !== 'dept' || nearAny(chosen.piece, person) === 0;
  return { value: pieces.map(({ text }) => text).join(' '), pieces, unsure };
}
