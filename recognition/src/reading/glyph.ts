import { KINDS, UNREADABLE } from '../networks/alphabet';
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
  return /[\p{L}\d]/u.test(character) || character === KINDS[UNREADABLE];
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

/** The word that loses such a character is left in doubt, so that its field is marked. */
export function withoutUnreadable(glyphs: Glyph[]): Glyph[] {
  const isUnreadable = (index: number): boolean => glyphs[index]?.character === KINDS[UNREADABLE];
  return glyphs.flatMap((glyph, index) => {
    if (isUnreadable(index)) return [];
    return isUnreadable(index - 1) || isUnreadable(index + 1)
      ? { ...glyph, confidence: glyph.confidence / 2 }
      : glyph;
  });
}
