import { hasWords, type Piece, slice } from '../layout/pieces';
import { LATIN_UNIT } from '../vocabulary/departments';
import { LATIN_INSTITUTION } from '../vocabulary/organisations';
import { LATIN_CREDENTIAL, LATIN_TITLE, LATIN_TITLE_ENDING, TITLE_INITIALS } from '../vocabulary/titles';
import { hasLegalForm, type Phrase } from './phrase';

const TITLE_WORD = new RegExp(`(?:\\b${LATIN_TITLE}|${LATIN_TITLE_ENDING})(?!\\w)`, 'i');
const INITIALS = new RegExp(`\\b${TITLE_INITIALS}\\b`);
const IS_CREDENTIAL = new RegExp(`^${LATIN_CREDENTIAL}\\.?$`, 'i');
const IS_DEPT = new RegExp(
  `. ${LATIN_UNIT}\\.?$|\\b${LATIN_UNIT}\\.?(?: ?(?:No\\. ?|#)?\\d| I+)$|^(?:${LATIN_UNIT}|school|college)\\.? of `,
  'i',
);
const IS_INSTITUTION = new RegExp(`\\b${LATIN_INSTITUTION}\\b`, 'i');
const PUBLIC_BODY =
  /^(?:city|county|town|state) of |^cent(?:er|re) for |. (?:police|fire) department$|. medical cent(?:er|re)$/i;
const BOAST =
  /\b(?:your|our|we|best|trusted|no\.? ?1)\b|\b(?:global|world) (?:leader|partner)\b|^the |head office/i;
const TITLE_THEN_DEPT = new RegExp(
  `^.*\\b${LATIN_TITLE}\\.? (?!of |for |in |&)(?=\\S+.* ${LATIN_UNIT}\\.?$)`,
  'i',
);
const TITLE_AT_FIRM = new RegExp(
  ` (?:at|@) (?<=\\b(?:${LATIN_TITLE}|${TITLE_INITIALS}) \\S+ )(?!law\\b|large\\b)(?=\\w)`,
  'i',
);
const DEPT_THEN_TITLE = new RegExp(
  `^.+(?<!front|back|box|data|call) ${LATIN_UNIT}\\.? (?!lead|head)(?=.*\\b${LATIN_TITLE}$)`,
  'i',
);

const isTitle = (text: string): boolean => TITLE_WORD.test(text) || INITIALS.test(text);

function kindOf(printed: string): Phrase['kind'] {
  // The reader sometimes loses the space between two words.
  const text = printed.replace(/(?<=[a-z]{2})(?=[A-Z][a-z])/g, ' ');
  if (hasLegalForm(printed) || PUBLIC_BODY.test(text)) return 'organisation';
  if (IS_CREDENTIAL.test(text)) return 'credential';
  if (BOAST.test(text) && !IS_INSTITUTION.test(text)) return 'other';
  if (isTitle(text)) return 'title';
  if (IS_DEPT.test(text)) return 'dept';
  return IS_INSTITUTION.test(text) ? 'organisation' : 'other';
}

const PARTNERS = /^(?:[\p{sc=Latin}']+, ?)+[\p{sc=Latin}']+,? ?(?:&|and )/iu;
const OF_SEVERAL_FIELDS =
  /^(?:ministry|department|college|school|faculty|institute) (?:of|for) [a-z ]+(?:, [a-z]+)+,? (?:and|&) [a-z ]+$/i;
const SUBSIDIARY = /^[\w &.-]+\([A-Za-z .]+\)[A-Za-z .,]+$/;

/** The signs in "Marsh, Okoro & Lind LLP" and "Hanbit (Thailand) Co., Ltd." part nothing. */
export function isOneName(text: string): boolean {
  if (OF_SEVERAL_FIELDS.test(text)) return true;
  return (PARTNERS.test(text) || SUBSIDIARY.test(text)) && hasLegalForm(text) && !isTitle(text);
}

export function latinPhrases(piece: Piece): Phrase[] {
  const at = TITLE_AT_FIRM.exec(piece.text);
  if (at) {
    return [
      { kind: 'title', piece: slice(piece, 0, at.index) },
      { kind: 'organisation', piece: slice(piece, at.index + at[0].length) },
    ];
  }
  const cut = (TITLE_THEN_DEPT.exec(piece.text) ?? DEPT_THEN_TITLE.exec(piece.text))?.[0].length;
  const parts = cut ? [slice(piece, 0, cut), slice(piece, cut)] : [piece];
  return parts.filter(hasWords).map((part) => ({ kind: kindOf(part.text), piece: part }));
}
