import { SPACE } from '../networks/alphabet';
import type { Frame } from '../networks/reader';
import { clamp, median, sumOf } from '../statistics';
import { isHangul, middleOf, type Glyph } from './glyph';

const ENOUGH_EVIDENCE = 0.7;
/** In columns beyond the line's usual gap: where a gap starts to suggest a space, and where it proves one. */
const GAP = { suggestive: 6, certain: 16 };

/** Puts a space where the two networks and the gap in the ink together speak for one. */
export function withSpaces(
  glyphs: Glyph[],
  frames: Frame[],
  gapBetween: (fromFrame: number, toFrame: number) => number,
): Glyph[] {
  const gaps = glyphs.slice(1).map((next, index) => gapBetween(middleOf(glyphs[index]!), middleOf(next)));
  const usualGap = median(gaps);
  return glyphs.flatMap((glyph, index) => {
    const next = glyphs[index + 1];
    if (!next) return [glyph];
    const between = frames.slice(glyph.last, next.first + 1);
    const byOwn = sumOf(between, (frame) => frame.own[SPACE]!);
    const byPaddle =
      isHangul(glyph) || isHangul(next) ? byOwn / 5 : sumOf(between, (frame) => frame.paddle[SPACE]!);
    const byInk = clamp((gaps[index]! - usualGap - GAP.suggestive) / (GAP.certain - GAP.suggestive), -0.5, 2);
    // A comma is often seen a little late, in the gap that follows it.
    const inkWeight = /[,.]/.test(next.character) || next.first - glyph.last < 2 ? 0 : ENOUGH_EVIDENCE;
    const evidence = byOwn + 2 * byPaddle + inkWeight * byInk + byHabit(glyph.character + next.character);
    if (evidence < ENOUGH_EVIDENCE) return [glyph];
    const confidence = Math.min(1, evidence / (2 * ENOUGH_EVIDENCE));
    return [glyph, { character: ' ', confidence, first: glyph.last, last: next.first }];
  });
}

/** Where writers usually put a space, and where they do not. */
function byHabit(pair: string): number {
  if (/.[,.@]|@./.test(pair)) return -0.6;
  return /,.|[a-z][A-Z]/.test(pair) ? 0.4 : 0;
}
