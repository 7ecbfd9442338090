import {
  CONTACT_FIELDS,
  type ContactFields,
  correctContact,
  gatherContact,
  joinName,
  type LabelledValue,
  lettersAndDigits,
  PHONE_FIELDS,
} from '@inyeon/contract';
import { readVCards } from '@inyeon/contract/vcard';
import { distance } from 'fastest-levenshtein';
import type { Finding } from './evidence';
import { hasHangul, type Piece } from './layout/pieces';
import type { Findings } from './reading';

function readMecard(code: string): ContactFields {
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
  }).fields;
}

function contactIn(code: string): ContactFields {
  return /^MECARD:/i.test(code) ? readMecard(code) : ([...readVCards(code)][0]?.fields ?? {});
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

/** Lets a vCard or MECARD QR code settle the fields that it holds. Print that says something else is handed back. */
export function settleByCodes(
  printed: Findings,
  codes: string[],
): { findings: Findings; displaced: Piece[] } {
  const { fields, invalid } = correctContact(Object.assign({}, ...codes.map(contactIn)));
  const findings = { ...printed };
  const displaced: Piece[] = [];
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
    if (findings[field].pieces !== pieces) displaced.push(...pieces);
  }
  return { findings, displaced };
}
