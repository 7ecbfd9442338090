import type { CardText, TextLine } from '../types';

const widthOf = (character: string): number =>
  character === ' ' ? 0.2 : /[가-힣一-鿿]/.test(character) ? 0.68 : 0.38;

/** A line as the reader would give it. A character before `¿` is read with little confidence. */
export function printedLine(marked: string, { left = 40, top = 40, height = 36 } = {}): TextLine {
  const text = marked.replaceAll('¿', '');
  const confidences = (marked.match(/[^¿]¿?/g) ?? []).map((character) => (character.length > 1 ? 0.4 : 1));
  let right = left;
  const centres = text
    .split('')
    .map((character) => (right += widthOf(character) * height) - (widthOf(character) * height) / 2);
  return { text, confidences, centres, box: { left, top, width: right - left, height } };
}

/**
 * Lays out a card for a test. Rows are parted by ` ¶ ` and an empty one is a gap; `#` makes print large,
 * ` ¦ ` starts a separate line on the same row, and ` » ` starts one in the card's right half.
 */
export function printedCard(sketch: string, codes: string[] = []): CardText {
  const lines: TextLine[] = [];
  let top = 40;
  for (const row of sketch.split('¶')) {
    const rowHeight = /(?:^|[¦»]) *#\D/.test(row) ? 64 : 36;
    let left = 40;
    for (const cell of row
      .split(/¦|(?=»)/)
      .map((text) => text.trim())
      .filter(Boolean)) {
      const text = cell.replace(/^» */, '');
      const height = /^#\D/.test(text) ? 64 : 36;
      if (cell.startsWith('»')) left = Math.max(left, 760);
      const line = printedLine(text.replace(/^#(?=\D)/, ''), { left, top: top + rowHeight - height, height });
      lines.push(line);
      left += line.box.width + 20;
    }
    top += row.trim() ? rowHeight + 6 : 90;
  }
  return { width: 1280, height: Math.max(710, top), lines, codes };
}
