import { isHangul, isLetterOrDigit, isPrinted, textOf } from './glyph';
import { columnAt, countMarks, placeOf, widestGap } from './ink';
import type { LineReading } from './lineReader';

const SURE = 0.92;
/** With fewer frames than this for each glyph, a doubled one can lose its twin. */
const CRAMPED = 1.75;
const ROOMY = 2.2;
const MOST_LOST = 2;
/** A word, where the user's part of an e-mail address counts as a word of its own. */
const WORD = /[^\s@]+@?/g;
/** How far the ink must thin out to part two marks. Letters have thin joints of their own, and digits do not. */
const PARTING = { letters: 0.45, digits: 0.6 };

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

/** Thin or doubled characters can vanish without lowering any confidence, so the ink is counted too. */
function isDoubtful({ line: { glyphs, ink, pitch }, from, to, start, end }: Passage): boolean {
  const word = glyphs.slice(from, to);
  const text = textOf(word);
  if (text.endsWith('@') || word.some((glyph) => glyph.confidence < SURE && isLetterOrDigit(glyph)))
    return true;
  if (word.some(isHangul)) return /111|\b1[층호]/.test(text);
  if (pitch < CRAMPED && /\d\d/.test(text)) return true;
  const parting = /[a-z]/i.test(text) ? PARTING.letters : PARTING.digits;
  const surplus = countMarks(ink, columnAt(ink, start), columnAt(ink, end), parting) - word.length;
  // A large surplus comes from a typeface with hairlines, whose letters fall into several marks each.
  return surplus > 0 && surplus <= (pitch < ROOMY || /[1il]/.test(text) ? MOST_LOST : 0);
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
