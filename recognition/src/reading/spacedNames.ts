import { boxAround, cornersOf, elongation, offsetFrom, partOf, type Box } from '../geometry/boxes';
import { contains } from '../geometry/points';
import { STRIP_HEIGHT } from '../networks/reader';
import type { Raster } from '../photo/raster';
import { bestOf, sumOf } from '../statistics';
import { isHangul, isLetterOrDigit, legibility, textOf } from './glyph';
import { placeOf, sampleInk } from './ink';
import type { LineReader, LineReading } from './lineReader';
import { separateMixedSizes } from './mixedSizes';

/** The widest gap between the syllables of one word, in line heights. */
const REACH = 2.5;
const LONGEST_FRAGMENT = 3;
const SIMILAR_HEIGHT = 1.45;
const ONE_CHARACTER = 1.6;
const MOST_TRIES = 24;
const CLEAR = 0.75;

/**
 * The detector finds widely spaced syllables one by one, or misses some. This grows each short piece
 * of Korean over the pieces and the unclaimed ink beside it, for as long as that reads as more Korean.
 */
export async function completeSpacedNames(
  read: LineReader,
  card: Raster,
  lines: LineReading[],
): Promise<LineReading[]> {
  const current = new Set(lines.toSorted((a, b) => b.box.height - a.box.height));
  let tries = 0;
  // A set's iterator also visits what is added on the way, so a grown piece gets to grow again.
  for (const seed of current) {
    if (!isFragment(seed) || syllablesIn(seed) === 0) continue;
    if (++tries > MOST_TRIES) break;
    for (const direction of [1, -1]) {
      const growth = growthOf(seed, direction, [...current], card);
      if (!growth) continue;
      const grown = await read(growth.box);
      const pieces = await separateMixedSizes(read, grown);
      const [name] = pieces as [LineReading];
      if (!isKorean(name) || legibility(name.glyphs) < CLEAR || sumOf(pieces, syllablesIn) < growth.syllables)
        continue;

      for (const part of growth.parts) current.delete(part);
      for (const piece of pieces) current.add(piece);
      break;
    }
  }
  return [...current];
}

function syllablesIn({ glyphs }: LineReading): number {
  return glyphs.filter((glyph) => isHangul(glyph) && glyph.confidence > 0.5).length;
}

function isKorean({ glyphs }: LineReading): boolean {
  return glyphs.every((glyph) => isHangul(glyph) || !isLetterOrDigit(glyph) || glyph.confidence < CLEAR);
}

function isFragment(line: LineReading): boolean {
  return (
    elongation(line.box) < ONE_CHARACTER ||
    (isKorean(line) && line.glyphs.filter(isHangul).length <= LONGEST_FRAGMENT)
  );
}

interface Growth {
  box: Box;
  parts: LineReading[];
  /** How many syllables the new box must hold to be worth more than its parts. */
  syllables: number;
}

function growthOf(
  seed: LineReading,
  direction: number,
  lines: LineReading[],
  card: Raster,
): Growth | undefined {
  const { box } = seed;
  const gapTo = ({ box: other }: LineReading): number =>
    direction * offsetFrom(box, other).along - (box.width + other.width) / 2;
  const beside = lines.filter((line) => {
    const other = line.box;
    const { along, down } = offsetFrom(box, other);
    return (
      !isScrap(line, seed) && direction * along > 0 && Math.abs(down) < 0.3 * (box.height + other.height)
    );
  });
  const neighbour = bestOf(beside, (line) => -gapTo(line));
  const gap = neighbour ? gapTo(neighbour) : Infinity;

  if (neighbour && belongTogether(seed, neighbour, gap)) {
    const joined = boxAround([box, neighbour.box].flatMap(cornersOf), box.angle);
    return {
      box: { ...joined, width: joined.width + box.height / 4 },
      parts: [seed, neighbour],
      syllables: syllablesIn(seed) + Math.max(1, syllablesIn(neighbour)),
    };
  }
  const inked = overUnclaimedInk(
    card,
    box,
    direction * Math.max(0, Math.min(gap, (REACH + 0.5) * box.height)),
  );
  if (!inked) return undefined;
  const scraps = lines.filter((line) => isScrap(line, seed) && contains(cornersOf(inked), line.box));
  return { box: inked, parts: [seed, ...scraps], syllables: syllablesIn(seed) + 1 };
}

/** A box over nothing, or over a part of one syllable. */
function isScrap({ box, glyphs }: LineReading, seed: LineReading): boolean {
  const isSmall = box.width < 1.1 * seed.box.height && box.height * SIMILAR_HEIGHT < seed.box.height;
  return glyphs.length === 0 || (isSmall && (glyphs.length === 1 || legibility(glyphs) < CLEAR));
}

function belongTogether(seed: LineReading, other: LineReading, gap: number): boolean {
  const { along, down } = offsetFrom(seed.box, other.box);
  const ratio = other.box.height / seed.box.height;
  if (ratio < 1 / SIMILAR_HEIGHT || ratio > SIMILAR_HEIGHT || Math.abs(down) > seed.box.height / 4)
    return false;
  if (isFragment(other) && Math.min(syllablesIn(seed), syllablesIn(other)) <= 1)
    return gap < REACH * seed.box.height;
  // One syllable of a name may have gone to the box of the title beside it.
  const stray = along > 0 ? /^[가-힣](?![가-힣])/ : /(?<![가-힣])[가-힣]$/;
  return gap < seed.box.height && syllablesIn(seed) < LONGEST_FRAGMENT && stray.test(textOf(other.glyphs));
}

/** The box, lengthened over any ink within `room` of its end (or of its start, if negative). */
function overUnclaimedInk(card: Raster, box: Box, room: number): Box | undefined {
  const searched = partOf(box, Math.min(0, room) - box.width / 2, Math.max(0, room) + box.width / 2);
  const ink = sampleInk(card, searched);
  const { isInked, width } = ink;
  const own = Math.round((width * box.width) / searched.width);
  const beyond = room > 0 ? isInked.slice(own) : isInked.slice(0, width - own);
  if (beyond.filter(Boolean).length < STRIP_HEIGHT / 3) return undefined;
  return partOf(
    searched,
    placeOf(ink, isInked.indexOf(true)) - box.height / 4,
    placeOf(ink, isInked.lastIndexOf(true)) + box.height / 4,
  );
}
