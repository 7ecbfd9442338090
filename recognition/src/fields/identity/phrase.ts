import { lettersAndDigits, withoutLegalForm } from '@inyeon/contract';
import type { Piece } from '../layout/pieces';
import { INSTITUTION, LATIN_TRADE } from '../vocabulary/organisations';

/** A stretch of print with one meaning, as far as its words alone can tell. */
export interface Phrase {
  /** A remark is a slogan, a notice, a certificate or an item in a list of wares. */
  kind: 'title' | 'credential' | 'dept' | 'organisation' | 'remark' | 'other';
  piece: Piece;
}

export function hasLegalForm(text: string): boolean {
  return lettersAndDigits(withoutLegalForm(text)) !== lettersAndDigits(text);
}

const KIND_ALONE = new RegExp(
  `^(?:(?:[가-힣]{2,4}사|치과|정형|성형|동물|한방|요양)? ?(?:${INSTITUTION} ?){1,2}|Co\\W+Ltd\\.?|${LATIN_TRADE})$`,
  'i',
);

/** Says what kind of organisation it is, but not which. */
export const isKindAlone = (text: string): boolean => KIND_ALONE.test(text) || withoutLegalForm(text) === '';
