import {
  CONTACT_FIELDS,
  correctContact,
  gatherContact,
  type GatheredContact,
  joinName,
  type LabelledValue,
  lettersAndDigits,
  PHONE_FIELDS,
} from '@inyeon/contract';
import { readVCards } from '@inyeon/contract/vcard';
import { distance } from 'fastest-levenshtein';
import type { CardText } from '../types';
import type { Finding } from './evidence';
import { hasHangul, type Piece } from './layout/pieces';
import type { Findings } from './reading';

function readMecard(code: string): GatheredContact {
  const entries = [...code.matchAll(/(?<=^MECARD:|;)([A-Z]+):((?:\\.|[^\\;])*)/gi)];
  const every = (wanted: string): LabelledValue[] =>
    entries.flatMap(([, key, value = '']) =>
      key?.toUpperCase() === wanted ? { value: value.replace(/\\(.)/g, '$1') } : [],
    );
  const [family = '', given = ''] = every('N')[0]?.value.split(/, ?/) ?? [];
  return gatherContact({
    name: joinName({ family, given }),
    companyName: every('ORG')[0]?.value,
    phones: every('TEL'),
    emails: every('EMAIL'),
    addresses: every('ADR'),
    webs: every('URL'),
    note: every('NOTE')[0]?.value,
  });
}

function contactsIn(code: string): GatheredContact[] {
  const [contact] = /^MECARD:/i.test(code) ? [readMecard(code)] : readVCards(code);
  return contact ? [contact] : [];
}

/** Up to this share of differing characters, print and code are one value, misread. */
const MISREAD_SHARE = 0.34;

function settled(value: string, read: string, pieces: Piece[]): Finding {
  const differing = distance(lettersAndDigits(value), lettersAndDigits(read));
  const isSame = differing <= (value.startsWith('+') ? 1 : value.length * MISREAD_SHARE);
  return {
    value,
    pieces: isSame ? pieces : [],
    unsure: false,
    confirmed: true,
    corrected: isSame && differing > 0,
  };
}

/** Where a code is printed is not known, so a line from it has the whole card as its place. */
function asPiece(text: string, { width, height }: CardText): Piece {
  const forEachCharacter = (value: number): number[] => Array<number>(text.length).fill(value);
  return {
    text,
    confidences: forEachCharacter(1),
    centres: forEachCharacter(width / 2),
    box: { left: 0, top: 0, width, height },
  };
}

/** A number's last digits are the same however it is dialled. */
const essenceOf = (value: string): string => lettersAndDigits(value).replace(/^\d+(?=\d{7}$)/, '');

function notPrinted(values: string[], card: CardText): Piece[] {
  const print = lettersAndDigits(card.lines.map(({ text }) => text).join());
  return values.filter((value) => !print.includes(essenceOf(value))).map((value) => asPiece(value, card));
}

/**
 * Lets a vCard or MECARD QR code settle the fields that it holds. Print that says something else is handed back, and so are
 * the code's values that have no field.
 */
export function settleByCodes(printed: Findings, card: CardText): { findings: Findings; spare: Piece[] } {
  const contacts = card.codes.flatMap(contactsIn);
  const { fields, invalid } = correctContact(Object.assign({}, ...contacts.map((contact) => contact.fields)));
  const findings = { ...printed };
  const spare = notPrinted(
    contacts.flatMap(({ memo }) => memo.split('\n')),
    card,
  );
  for (const field of CONTACT_FIELDS) {
    const value = fields[field];
    const { value: read = '', pieces = [] } = printed[field] ?? {};
    const isTranslation = hasHangul(read) && !hasHangul(value ?? '');
    // A code seldom says which number is which, and the print does.
    const isPrintedElsewhere = PHONE_FIELDS.some(
      (other) => other !== field && printed[other]?.value === value,
    );
    if (!value || isTranslation || isPrintedElsewhere || invalid.includes(field)) continue;

    findings[field] = settled(value, read, pieces);
    if (findings[field].pieces !== pieces) spare.push(...pieces);
  }
  return { findings, spare };
}
