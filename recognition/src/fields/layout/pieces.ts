import type { Region } from '@inyeon/contract';
import { clamp } from '../../statistics';
import type { CardText, TextLine } from '../../types';

/** A line, or a stretch of one, that still knows where each character sits and how well it was read. */
export type Piece = TextLine;
export type Box = Piece['box'];

export const rightOf = (box: Box): number => box.left + box.width;
export const bottomOf = (box: Box): number => box.top + box.height;

export const hasHangul = (text: string): boolean => /[가-힣]/.test(text);
export const hasWords = (piece: Piece): boolean => /[\p{L}\p{N}]/u.test(piece.text);

const LOOSE_START = /^[\s|/·•,.:;_~*=>)\]-]*/;
const LOOSE_END = /[\s|/·•,:;_*=<([-]*$/;
/** Half a character's width, in line heights. */
const HALF_CHARACTER = 0.4;

/** The characters from `start` to `end`, without separators at either end. */
export function slice(piece: Piece, start: number, end = piece.text.length): Piece {
  const from = start + (LOOSE_START.exec(piece.text.slice(start, end))?.[0].length ?? 0);
  const text = piece.text.slice(from, end).replace(LOOSE_END, '');
  const to = from + text.length;
  const centres = piece.centres.slice(from, to);
  const margin = piece.box.height * HALF_CHARACTER;
  const left = from === 0 ? piece.box.left : Math.max(piece.box.left, (centres[0] ?? 0) - margin);
  const right = to === piece.text.length ? rightOf(piece.box) : (centres.at(-1) ?? left) + margin;
  return {
    text,
    centres,
    confidences: piece.confidences.slice(from, to),
    box: { ...piece.box, left, width: right - left },
  };
}

/** What is left on either side when the characters from `start` to `end` are taken out. */
export function around(piece: Piece, start: number, end: number): Piece[] {
  return [slice(piece, 0, start), slice(piece, end)].filter(hasWords);
}

export function splitAt(piece: Piece, cuts: number[]): Piece[] {
  if (cuts.length === 0) return [piece].filter(hasWords);
  const starts = [0, ...cuts.toSorted((a, b) => a - b)];
  return starts.map((start, index) => slice(piece, start, starts[index + 1])).filter(hasWords);
}

/** Replaces each character by any number of others, which inherit its place and confidence. */
function mapCharacters(piece: Piece, replace: (character: string, index: number) => string): Piece {
  const replaced = piece.text.split('').map(replace);
  const spread = (values: number[]): number[] =>
    replaced.flatMap((text, index) => Array<number>(text.length).fill(values[index] ?? 0));
  return {
    ...piece,
    text: replaced.join(''),
    confidences: spread(piece.confidences),
    centres: spread(piece.centres),
  };
}

/** Like `replace` on its text. New characters take the places of the old ones, and then that of the last. */
export function replaceIn(piece: Piece, pattern: RegExp, replace: (match: string) => string): Piece {
  const changes = new Map<number, string>();
  for (const { 0: old, index } of piece.text.matchAll(pattern)) {
    const text = replace(old);
    for (let at = 0; at < old.length && text !== old; at++) {
      changes.set(index + at, text.slice(at, at === old.length - 1 ? undefined : at + 1));
    }
  }
  return changes.size > 0
    ? mapCharacters(piece, (character, index) => changes.get(index) ?? character)
    : piece;
}

/** What one search took from the card, and the print that it left for the next. */
export interface Search<Found> {
  found: Found[];
  rest: Piece[];
}

export interface Match<Found> {
  found: Found;
  /** The stretch that is used up, with its label. */
  start: number;
  end: number;
}

/** Takes every match out of the pieces, going through each from left to right. */
export function takeAll<Found>(
  pieces: Piece[],
  firstIn: (piece: Piece) => Match<Found> | undefined,
): Search<Found> {
  const search: Search<Found> = { found: [], rest: [] };
  for (let piece of pieces) {
    for (let match = firstIn(piece); match; match = firstIn(piece)) {
      search.found.push(match.found);
      search.rest.push(slice(piece, 0, match.start));
      piece = slice(piece, match.end);
    }
    search.rest.push(piece);
  }
  return { ...search, rest: search.rest.filter(hasWords) };
}

/** The confidence of the worst-read letter or digit. */
export function weakestReading(pieces: Piece[]): number {
  const confidences = pieces.flatMap(({ text, confidences }) =>
    confidences.filter((_, index) => /[\p{L}\p{N}]/u.test(text.charAt(index))),
  );
  return Math.min(1, ...confidences);
}

export function regionOf(pieces: Piece[], card: Pick<CardText, 'width' | 'height'>): Region {
  const share = (pixels: number, whole: number): number => Number(clamp(pixels / whole, 0, 1).toFixed(4));
  const boxes = pieces.map((piece) => piece.box);
  const left = share(Math.min(...boxes.map((box) => box.left)), card.width);
  const right = share(Math.max(...boxes.map(rightOf)), card.width);
  const top = share(Math.min(...boxes.map((box) => box.top)), card.height);
  const bottom = share(Math.max(...boxes.map(bottomOf)), card.height);
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}
