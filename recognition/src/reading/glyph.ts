import { meanOf } from '../statistics';

/** One character, and where along its line it was seen. */
export interface Glyph {
  character: string;
  confidence: number;
  first: number;
  last: number;
}

export function isHangul({ character }: Glyph): boolean {
  return character >= '가' && character <= '힣';
}

export function isPrinted({ character }: Glyph): boolean {
  return character !== ' ';
}

export function isLetterOrDigit({ character }: Pick<Glyph, 'character'>): boolean {
  return /[\p{L}\d\ufffd]/u.test(character);
}

export function middleOf({ first, last }: Glyph): number {
  return (first + last) / 2;
}

export function textOf(glyphs: Glyph[]): string {
  return glyphs.map((glyph) => glyph.character).join('');
}

/** The mean confidence of the letters and digits. */
export function legibility(glyphs: Glyph[]): number {
  return meanOf(glyphs.filter(isLetterOrDigit), (glyph) => glyph.confidence);
}
