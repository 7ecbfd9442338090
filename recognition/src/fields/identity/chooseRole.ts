import { bestAbove, type Finding, weigh } from '../evidence';
import { closeness, distance, inReadingOrder, onOneRow } from '../layout/neighbours';
import { hasHangul, type Piece, weakestReading } from '../layout/pieces';
import { LATIN_LINE_OF_WORK, LINE_OF_WORK, LOOSE_KOREAN_UNIT } from '../vocabulary/departments';
import { hasLegalForm, type Phrase } from './phrase';
import { endingOf } from './wrappedLines';

/** How the names of jobs end, for those that no list holds. */
const LIKE_A_TITLE =
  /^[가-힣 ]{1,9}(?:[사장관원가인자터너저러]|스트)$|^[A-Za-z ]{3,30}(?:er|or|ist|ant|ian)$/;
const LIKE_A_DEPT = new RegExp(
  `..(?:${LOOSE_KOREAN_UNIT}|위원회|현장| institute)$|^cent(?:er|re) for |${LINE_OF_WORK}(?: ?담당| ?총괄)?$|\\b${LATIN_LINE_OF_WORK}$`,
  'i',
);
const HELP_DESK = /^(?:고객|고객상담|콜|상담|A\/?S) ?센터$/;
/** A name in Hanja beside the title is read as faint Hangul. */
const NOT_HANJA = 0.8;

const nearAny = (piece: Piece, anchors: Piece[]): number =>
  Math.max(0, ...anchors.map((anchor) => closeness(piece, anchor)));
const standsBeside = (a: Piece, b: Piece): boolean => a !== b && onOneRow(a, b) && distance(a, b) < 0.7;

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

/** `name` is where the name is printed, if it was found. */
export function chooseTitle(phrases: Phrase[], name: Piece[], isKorean: boolean): Finding | undefined {
  const asTitle = ({ kind, piece }: Phrase): number =>
    weigh([
      [kind === 'title', 4],
      [kind === 'credential', 1.5],
      [kind === 'other' && LIKE_A_TITLE.test(piece.text), 0.8],
      [kind === 'title' && name.some((printed) => onOneRow(printed, piece)), 0.6],
      // A merchandiser in Korea is a doctor elsewhere.
      [!isKorean && piece.text === 'MD', -2],
      [nearAny(piece, name), 2.5],
      [hasHangul(piece.text) === isKorean, 1.2],
    ]);
  const chosen = bestAbove(phrases, asTitle, 4);
  if (!chosen) return undefined;

  const unsure = chosen.kind !== 'title' || nearAny(chosen.piece, name) === 0;
  const ending = endingOf(chosen, phrases)?.piece;
  if (ending) return { value: `${chosen.piece.text} ${ending.text}`, pieces: [chosen.piece, ending], unsure };
  const pieces = withNeighbours(
    chosen,
    phrases.filter(({ kind }) => kind === 'title'),
    standsBeside,
  );
  return { value: pieces.map(({ text }) => text).join(' / '), pieces, unsure };
}

/** `name` and `title` are where those are printed. */
export function chooseDept(
  phrases: Phrase[],
  name: Piece[],
  title: Piece[],
  isKorean: boolean,
): Finding | undefined {
  const person = [...name, ...title];
  const isBeside = (piece: Piece, wanted: Phrase['kind']): boolean =>
    phrases.some((other) => other.kind === wanted && standsBeside(piece, other.piece));
  const mayBeOne = ({ kind, piece }: Phrase): boolean => {
    // Between another organisation and another title, it belongs to a post held elsewhere.
    if (kind === 'dept')
      return !HELP_DESK.test(piece.text) && !(isBeside(piece, 'organisation') && isBeside(piece, 'title'));
    if (kind === 'organisation') return LIKE_A_DEPT.test(piece.text) && !hasLegalForm(piece.text);
    const sharesLineWithTitle =
      /[가-힣]{3}|[a-z]{4}/.test(piece.text) &&
      weakestReading([piece]) > NOT_HANJA &&
      title.some(({ box }) => box.top === piece.box.top);
    return kind === 'other' && (LIKE_A_DEPT.test(piece.text) || sharesLineWithTitle);
  };
  const asDept = ({ kind, piece }: Phrase): number =>
    weigh([
      [kind === 'dept', 3],
      [nearAny(piece, person), 2.5],
      [person.some((printed) => standsBeside(printed, piece)), 1],
      [hasHangul(piece.text) === isKorean, 1.2],
    ]);
  const possible = phrases.filter(mayBeOne);
  const chosen = bestAbove(possible, asDept, 3.4);
  if (!chosen) return undefined;

  const certain = possible.filter(({ kind }) => kind === 'dept').map(({ piece }) => piece);
  // Small print beside a large name stands further from the line above it.
  const reachOf = (piece: Piece): number => (certain.includes(piece) ? 1 : 0.6);
  const pieces = withNeighbours(chosen, possible, (a, b) => distance(a, b) < reachOf(b));
  const unsure = chosen.kind !== 'dept' || nearAny(chosen.piece, person) === 0;
  return { value: pieces.map(({ text }) => text).join(' '), pieces, unsure };
}
