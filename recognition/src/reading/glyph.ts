/** One character, and the frames in which it was seen. */
export interface Glyph {
  character: string;
  confidence: number;
  first: number;
  last: number;
}

export function isHangul({ character }: Pick<Glyph, 'character'>): boolean {
  return character >= '가' && character <= '힣';
}

export function isLetterOrDigit({ character }: Pick<Glyph, 'character'>): boolean {
  return /[\p{L}\d]/u.test(character);
}

export function textOf(glyphs: Pick<Glyph, 'character'>[]): string {
  return glyphs.map((glyph) => glyph.character).join('');
}
