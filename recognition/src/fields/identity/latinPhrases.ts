import { hasWords, type Piece, slice } from '../layout/pieces';
import { LATIN_UNIT } from '../vocabulary/departments';
import { LATIN_INSTITUTION } from '../vocabulary/organisations';
import { LATIN_CREDENTIAL, LATIN_TITLE, TITLE_INITIALS } from '../vocabulary/titles';
import { hasLegalForm, type Phrase } from './phrase';

const TITLE_WORD = new RegExp(`\\b${LATIN_TITLE}\\b`, 'i');
const INITIALS = new RegExp(`\\b${TITLE_INITIALS}\\b`);
const IS_CREDENTIAL = new RegExp(`^${LATIN_CREDENTIAL}\\.?$`, 'i');
const IS_DEPT = new RegExp(`. ${LATIN_UNIT}\\.?(?: ?\\d)?$|^(?:${LATIN_UNIT}|school|college)\\.? of `, 'i');
const IS_INSTITUTION = new RegExp(`\\b${LATIN_INSTITUTION}\\b`, 'i');
const BOAST =
  /\b(?:your|our|we|best|trusted|no\.? ?1)\b|\b(?:global|world) (?:leader|partner)\b|^the |head office/i;
const TITLE_THEN_DEPT = new RegExp(
  `^.*\\b${LATIN_TITLE}\\.? (?!of |for |in |&)(?=\\S+.* ${LATIN_UNIT}\\.?$)`,
  'i',
);
const DEPT_THEN_TITLE = new RegExp(`^.+ ${LATIN_UNIT}\\.? (?!lead|head)(?=.*\\b${LATIN_TITLE}$)`, 'i');

function kindOf(printed: string): Phrase['kind'] {
  // The reader sometimes loses the space between two words.
  const text = printed.replace(/(?<=[a-z]{2})(?=[A-Z][a-z])/g, ' ');
  if (hasLegalForm(printed)) return 'organisation';
  if (IS_CREDENTIAL.test(text)) return 'credential';
  if (BOAST.test(text) && !IS_INSTITUTION.test(text)) return 'other';
  if (TITLE_WORD.test(text) || INITIALS.test(text)) return 'title';
  if (IS_DEPT.test(text)) return 'dept';
  return IS_INSTITUTION.test(text) ? 'organisation' : 'other';
}

export function latinPhrases(piece: Piece): Phrase[] {
  const cut = (TITLE_THEN_DEPT.exec(piece.text) ?? DEPT_THEN_TITLE.exec(piece.text))?.[0].length;
  const parts = cut ? [slice(piece, 0, cut), slice(piece, cut)] : [piece];
  return parts.filter(hasWords).map((part) => ({ kind: kindOf(part.text), piece: part }));
}
