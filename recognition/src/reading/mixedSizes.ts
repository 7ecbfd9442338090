import { partOf, pointOf, type Box } from '../geometry/boxes';
import { STRIP_HEIGHT } from '../networks/reader';
import { bestOf, sumOf } from '../statistics';
import { isHangul, isPrinted, legibility, textOf, type Glyph } from './glyph';
import { placeOf, type Ink } from './ink';
import type { LineReader, LineReading } from './lineReader';

/** Print of at most this share of the name's height is another size. */
const SMALLER = 0.78;
const NARROWER = 0.85;
const LONGEST_LINE = 30;
const NAME = /^(?=.{1,9}$)([가-힣]|[가-힣]{2}.*|.*[가-힣]{2})$/;
const CLEAR = 0.8;
/** In columns of ink. */
const LEAST = { gap: 9, elongation: 1.6, height: 9 };
const MARGIN = 0.25;
const TOLERATED_LOSS = 0.05;

/** A run of inked columns, and the rows that its ink spans. */
type Mark = Record<'left' | 'right' | 'top' | 'bottom', number>;

/** A large name and the small title beside it often share a box. Each reads better alone. The name comes first. */
export async function separateMixedSizes(read: LineReader, line: LineReading): Promise<LineReading[]> {
  if (line.glyphs.length > LONGEST_LINE || !line.glyphs.some(isHangul)) return [line];
  const parts = await Promise.all(partsOf(line).map((box) => read(box)));
  const glyphs = parts.flatMap((part) => part.glyphs);
  const [large, ...small] = parts;
  if (!large || legibility(glyphs) < legibility(line.glyphs) - TOLERATED_LOSS) return [line];
  // There may be small print on the name's other side too.
  return [...(await separateMixedSizes(read, large)), ...small];
}

function partsOf({ box, ink, glyphs }: LineReading): Box[] {
  const lettersIn = ({ left, right }: Mark): Glyph[] =>
    glyphs.filter(
      (glyph) => isPrinted(glyph) && glyph.last >= placeOf(ink, left) && glyph.first <= placeOf(ink, right),
    );
  // Syllables such as 노 are low in any size, but not narrow.
  const advanceIn = (mark: Mark): number =>
    widthOf(mark) / sumOf(lettersIn(mark), (glyph) => (isHangul(glyph) ? 1 : 0.7));
  const isName = (mark: Mark): boolean => NAME.test(textOf(lettersIn(mark)));
  const marks = marksOf(ink);
  const gaps = marks.slice(1).map((mark, index) => mark.left - marks[index]!.right);
  const isSmaller = (small: Mark, large: Mark): boolean =>
    widthOf(small) >= LEAST.elongation * heightOf(small) &&
    heightOf(small) >= LEAST.height &&
    heightOf(small) <= SMALLER * heightOf(large) &&
    (lettersIn(small).length < 2 ||
      legibility(lettersIn(small)) < CLEAR ||
      advanceIn(small) < NARROWER * advanceIn(large));
  const valid = gaps.flatMap((gap, index) => {
    const [left, right] = [unionOf(marks.slice(0, index + 1)), unionOf(marks.slice(index + 1))];
    const [small, large, gapsInSmall] =
      heightOf(left) < heightOf(right)
        ? [left, right, gaps.slice(0, index)]
        : [right, left, gaps.slice(index + 1)];
    const standsApart = gapsInSmall.length > 0 && gap >= Math.max(LEAST.gap, ...gapsInSmall);
    return standsApart && isSmaller(small, large) && isName(large) ? { small, large } : [];
  });
  const cut = bestOf(valid, ({ small, large }) => widthOf(small) * (heightOf(large) - heightOf(small)));
  return (cut ? [cut.large, cut.small] : []).map((mark) => {
    const height = (heightOf(mark) * box.height) / STRIP_HEIGHT;
    const part = partOf(
      box,
      placeOf(ink, mark.left) - MARGIN * height,
      placeOf(ink, mark.right) + MARGIN * height,
    );
    const down = ((mark.top + mark.bottom) / STRIP_HEIGHT - 1) * (box.height / 2);
    return { ...part, ...pointOf(part, 0, down), height: height * (1 + 2 * MARGIN) };
  });
}

function marksOf({ grey, width, paper, contrast, isInked }: Ink): Mark[] {
  const isInk = (row: number, column: number): boolean =>
    paper[column]! - grey[row * width + column]! > 0.35 * contrast[column]!;
  // Ink beyond a bare row near the top or the bottom belongs to another line.
  const isBare = Array.from(
    { length: STRIP_HEIGHT },
    (_, row) => !isInked.some((_, column) => isInk(row, column)),
  );
  const firstRow = isBare.lastIndexOf(true, STRIP_HEIGHT / 3) + 1;
  const endRow = [...isBare, true].indexOf(true, (2 * STRIP_HEIGHT) / 3);

  const marks: Mark[] = [];
  for (let column = 0; column < width; column++) {
    if (!isInked[column]) continue;
    if (!isInked[column - 1]) marks.push({ left: column, right: column, top: STRIP_HEIGHT, bottom: 0 });
    const mark = marks.at(-1)!;
    mark.right = column + 1;
    for (let row = firstRow; row < endRow; row++) {
      if (!isInk(row, column)) continue;
      mark.top = Math.min(mark.top, row);
      mark.bottom = Math.max(mark.bottom, row + 1);
    }
  }
  return marks;
}

function widthOf({ left, right }: Mark): number {
  return right - left;
}

function unionOf(marks: Mark[]): Mark {
  return marks.reduce((all, { right, top, bottom }) => ({
    left: all.left,
    right,
    top: Math.min(all.top, top),
    bottom: Math.max(all.bottom, bottom),
  }));
}

function heightOf({ top, bottom }: Mark): number {
  return bottom - top;
}
