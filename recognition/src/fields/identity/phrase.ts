import { lettersAndDigits, withoutLegalForm } from '@inyeon/contract';
import type { Piece } from '../layout/pieces';

/** A stretch of print with one meaning, as far as its words alone can tell. */
export interface Phrase {
  kind: 'title' | 'credential' | 'dept' | 'organisation' | 'other';
  piece: Piece;
}

export function hasLegalForm(text: string): boolean {
  return lettersAndDigits(withoutLegalForm(text)) !== lettersAndDigits(text);
}
