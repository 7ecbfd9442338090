import { onOneRow } from './neighbours';
import { bottomOf, type Piece, rightOf, slice, weakestReading } from './pieces';

/** Between two boxes, in line heights. */
const WORD_GAP = 0.18;
const LETTER_SPACING = 1.5;
const SAME_SIZE = 1.18;
/** The box of a single syllable has less margin. */
const SAME_SIZE_ALONE = 1.45;
const SPACED_WORD = /^[가-힣](?:(?: [가-힣]){1,3}| [가-힣]{2}|[가-힣] [가-힣])$/;
const SPLIT_NUMBER = /(?<![\d.-])0\d{1,2}(?:\W{0,2}\n\W?\d{3,4}\W{1,3}|\W{1,3}\d{3,4}\W?\n\W?)\d{4}(?!\d)/;
const NOT_AN_ICON = 0.8;

function carriesOn(line: Piece, next: Piece): boolean {
  const [smaller = 0, larger = 0] = [line.box.height, next.box.height].sort((a, b) => a - b);
  const isLetterSpaced =
    SPACED_WORD.test(`${line.text} ${next.text}`) && weakestReading([line, next]) > NOT_AN_ICON;
  const gap = next.box.left - rightOf(line.box);
  if (isLetterSpaced || SPLIT_NUMBER.test(`${line.text}\n${next.text}`))
    return larger < smaller * SAME_SIZE_ALONE && gap < larger * LETTER_SPACING;
  // A character on its own is more often an icon or an emblem than part of a word.
  return (
    larger < smaller * SAME_SIZE &&
    gap < larger * WORD_GAP &&
    ![line, next].some(({ text }) => /^[^&/|,:]$/.test(text))
  );
}

function joined(line: Piece, next: Piece): Piece {
  const top = Math.min(line.box.top, next.box.top);
  const left = Math.min(line.box.left, next.box.left);
  const width = Math.max(rightOf(line.box), rightOf(next.box)) - left;
  const height = Math.max(bottomOf(line.box), bottomOf(next.box)) - top;
  return {
    text: `${line.text} ${next.text}`,
    confidences: [...line.confidences, 1, ...next.confidences],
    centres: [...line.centres, (rightOf(line.box) + next.box.left) / 2, ...next.centres],
    box: { left, top, width, height },
  };
}

/** The lines, with `second` carried on from `first` as one line. */
export function withJoined(lines: Piece[], first: Piece, second: Piece): Piece[] {
  return lines
    .filter((line) => line !== second)
    .map((line) => (line === first ? joined(first, second) : line));
}

/** Where two boxes overlap, the last character of one is read again as the first of the next. */
function withoutEcho(line: Piece, next: Piece): [Piece, Piece] {
  const apart = Math.abs((next.centres[0] ?? 0) - (line.centres.at(-1) ?? 0));
  if (!line.text.endsWith(next.text.charAt(0)) || apart > line.box.height / 2) return [line, next];
  return / .$/.test(line.text) ? [slice(line, 0, line.text.length - 1), next] : [line, slice(next, 1)];
}

/** Joins the parts of a printed line that were detected apart. */
export function joinFragments(fragments: Piece[]): Piece[] {
  const lines: Piece[] = [];
  for (const fragment of fragments.toSorted((a, b) => a.box.left - b.box.left)) {
    const at = lines.findLastIndex(
      (line) => onOneRow(line, fragment) && rightOf(line.box) < fragment.box.left + fragment.box.height,
    );
    const [before] = at < 0 ? [] : lines.splice(at, 1);
    const pair = before && withoutEcho(before, fragment);
    lines.push(...(pair && carriesOn(...pair) ? [joined(...pair)] : (pair ?? [fragment])));
  }
  return lines;
}
