import { partOf } from '../geometry/boxes';
import { PADDLE_FRAME_WIDTH } from '../networks/paddleReader';
import { STRIP_HEIGHT } from '../networks/reader';
import { clamp, sumOf } from '../statistics';
import { align, type Pair } from './align';
import { doubtfulPassages, type Passage } from './doubts';
import { isHangul, isPrinted, legibility, textOf, type Glyph } from './glyph';
import type { LineReader, LineReading } from './lineReader';

const ILLEGIBLE = 0.4;
/** A syllable read with less confidence may be Hanja, or Latin letters. */
const SURELY_HANGUL = 0.5;
/** The columns that each glyph gets in the second reading. */
const PITCH = { usual: 18, thinLetters: 24 };
const THIN_LETTERS = /[ijl1][ijl1.].*@|^j.*@/i;
const WIDENING = { least: 1.2, most: 2 };
/** Leaves room for descenders and underscores. */
const HEIGHTENING = 1.06;
/** The most that one card reads again, in line heights. */
const BUDGET = 28;

/** Reads doubtful words again at another size, with Paddle's help. Agreement raises a character's confidence, and a dispute lowers it. */
export async function takeSecondLook(read: LineReader, lines: LineReading[]): Promise<LineReading[]> {
  let spent = 0;
  const passages = lines
    .filter(({ glyphs }) => glyphs.length > 1)
    .sort((a, b) => urgency(b) - urgency(a))
    .flatMap(doubtfulPassages)
    .filter(({ line, start, end }) => (spent += (end - start) / line.box.height) < BUDGET);
  const revisions = await Promise.all(
    passages.map(async (passage) => ({ ...passage, glyphs: await reread(read, passage) })),
  );
  return lines.map((line) => ({
    ...line,
    glyphs: revisions
      .filter((revision) => revision.line === line)
      .reduceRight((all, { from, to, glyphs }) => all.toSpliced(from, to - from, ...glyphs), line.glyphs),
  }));
}

/** E-mail addresses first, then phone numbers, then the rest from the largest type down, and the illegible last. */
function urgency({ glyphs, box }: LineReading): number {
  const text = textOf(glyphs);
  if (legibility(glyphs) < ILLEGIBLE) return -1 - 1 / box.height;
  return (text.includes('@') ? 2 : Number(/\d{3}\D{1,3}\d{3}/.test(text))) - 1 / box.height;
}

async function reread(read: LineReader, { line, from, to, start, end }: Passage): Promise<Glyph[]> {
  const { box } = line;
  const first = line.glyphs.slice(from, to);
  const pitch = THIN_LETTERS.test(textOf(first)) ? PITCH.thinLetters : PITCH.usual;
  const widening = HEIGHTENING * clamp(pitch / line.pitch, WIDENING.least, WIDENING.most);
  const passage = { ...partOf(box, start, end), height: box.height * HEIGHTENING };
  const { glyphs } = await read(passage, { widening, asksPaddle: first.some(mayBeKnownToPaddle) });
  const middle = (start + end) / 2;
  const second = glyphs.map((glyph) => ({
    ...glyph,
    first: glyph.first + middle,
    last: glyph.last + middle,
  }));

  const frame = (box.height * PADDLE_FRAME_WIDTH) / STRIP_HEIGHT;
  const pairs = align(first.filter(isPrinted), second.filter(isPrinted), isSameLetter, frame);
  const fuller = substance(second) > substance(first) + 0.5 ? second : first;
  const settled = pairs.flatMap((pair) => {
    const space = fuller.find((glyph, index) => !isPrinted(glyph) && pair.includes(fuller[index - 1]));
    return [...settle(pair), ...(space ? [space] : [])];
  });
  return settled.some(isPrinted)
    ? settled.slice(settled.findIndex(isPrinted), settled.findLastIndex(isPrinted) + 1)
    : first;
}

function mayBeKnownToPaddle(glyph: Glyph): boolean {
  return isPrinted(glyph) && (!isHangul(glyph) || glyph.confidence < SURELY_HANGUL);
}

/** How many characters are likely to be right. */
function substance(glyphs: Glyph[]): number {
  return sumOf(glyphs.filter(isPrinted), (glyph) => glyph.confidence);
}

function isSameLetter(a: Glyph, b: Glyph): boolean {
  return a.character.toLowerCase() === b.character.toLowerCase();
}

function settle([first, second]: Pair<Glyph>): Glyph[] {
  if (!first || !second) {
    // Characters are lost far more often than they are invented, above all by the narrower reading.
    const only = (first ?? second)!;
    return only.confidence > (first ? 0.7 : 0.5)
      ? [{ ...only, confidence: only.confidence * (first ? 0.75 : 0.9) }]
      : [];
  }
  const [winner, loser] = first.confidence > second.confidence ? [first, second] : [second, first];
  if (isSameLetter(first, second)) return [winner];
  const odds =
    (winner.confidence * (1.01 - loser.confidence)) / (loser.confidence * (1.01 - winner.confidence));
  return [{ ...winner, confidence: winner.confidence / (1 + 1 / Math.sqrt(odds)) }];
}
