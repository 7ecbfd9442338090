import { isLetterOrDigit, isPrinted, textOf } from './glyph';
import { columnAt, placeOf, widestGap } from './ink';
import type { LineReading } from './lineReader';

/** No spelling or format gives away a slip in a mailbox's name, so it has to be read more surely. */
const SURE = { word: 0.9, mailbox: 0.96 };
/** A word, where the user's part of an e-mail address counts as a word of its own. */
const WORD = /[^\s@]+@?/g;

/** Glyphs `from` up to `to` of a line, which lie between `start` and `end` along its box. */
export interface Passage {
  line: LineReading;
  from: number;
  to: number;
  start: number;
  end: number;
}

/** The runs of words that deserve a second look. */
export function doubtfulPassages(line: LineReading): Passage[] {
  const passages: Passage[] = [];
  for (const { 0: text, index: from } of textOf(line.glyphs).matchAll(WORD)) {
    const to = from + text.length;
    const word = { line, from, to, start: cutBefore(line, from), end: cutBefore(line, to) };
    if (word.end <= word.start || !isDoubtful(word)) continue;
    const previous = passages.at(-1);
    if (previous && from - previous.to <= 1) Object.assign(previous, { to, end: word.end });
    else passages.push(word);
  }
  return passages;
}

function isDoubtful({ line, from, to }: Passage): boolean {
  const word = line.glyphs.slice(from, to);
  return textOf(word).endsWith('@')
    ? word.some((glyph) => glyph.confidence < SURE.mailbox)
    : word.some((glyph) => glyph.confidence < SURE.word && isLetterOrDigit(glyph));
}

/** Where to cut a line before the glyph at this index, so that no letter is halved. */
function cutBefore({ box, ink, glyphs }: LineReading, index: number): number {
  const before = glyphs.slice(0, index).findLast(isPrinted);
  const after = glyphs.slice(index).find(isPrinted);
  if (!after) return box.width / 2 + box.height / 4;
  // An icon before the first word is left out.
  const from = before?.last ?? after.first - 0.7 * box.height;
  if (from < -box.width / 2) return -box.width / 2 - box.height / 4;
  const gap = widestGap(ink, columnAt(ink, from), columnAt(ink, after.first));
  return placeOf(ink, gap.middle);
}
