import { CONTACT_FIELDS, type ContactField, correctField, LIMITS } from '@inyeon/contract';
import { median } from '../statistics';
import type { CardReading, CardText } from '../types';
import type { Finding } from './evidence';
import { inReadingOrder } from './layout/neighbours';
import { type Piece, regionOf, weakestReading } from './layout/pieces';

export type Findings = Partial<Record<ContactField, Finding>>;

/** A field is unsure when one of its characters was read with less confidence than this. */
const SURE_READING: Record<ContactField, number> = {
  name: 0.9,
  companyName: 0.8,
  dept: 0.7,
  title: 0.5,
  mobile: 0.8,
  phone: 0.8,
  fax: 0.8,
  email: 0.8,
  web: 0.7,
  address: 0.7,
};
const LEGIBLE = 0.8;

/** Icons and ornaments come out as a character or two, or as faint nonsense. */
function isWorthKeeping({ text, confidences }: Piece): boolean {
  return /[가-힣]{2}|[\p{L}\p{N}]{3}/u.test(text) && median(confidences) >= LEGIBLE;
}

export function toReading(findings: Findings, unused: Piece[], card: CardText): CardReading {
  const unusedLines = unused
    .filter(isWorthKeeping)
    .sort(inReadingOrder)
    .map((piece) => ({ text: piece.text, region: regionOf([piece], card) }));
  const reading: CardReading = { fields: {}, unsure: [], corrected: [], regions: {}, unusedLines };

  for (const field of CONTACT_FIELDS) {
    const finding = findings[field];
    if (!finding?.value) continue;
    const isFaint = !finding.confirmed && weakestReading(finding.pieces) < SURE_READING[field];
    const { value, valid } = correctField(field, finding.value.slice(0, LIMITS.fieldLength));
    reading.fields[field] = value;
    if (finding.unsure || isFaint || !valid) reading.unsure.push(field);
    if (finding.corrected) reading.corrected.push(field);
    if (finding.pieces.length > 0) reading.regions[field] = regionOf(finding.pieces, card);
  }
  return reading;
}
