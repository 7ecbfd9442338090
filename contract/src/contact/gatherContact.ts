import type { ContactFields, PhoneField } from './fields';
import { parsePhone } from './phone';
import { tidy } from './plainText';

export interface LabelledValue {
  value: string;
  /** In any spelling that address books use: "cell", "workFax", "TYPE=HOME,PREF", "휴대전화". */
  label?: string | null;
}

/** A person as an address book holds them, with any number of each kind of value. */
export interface AddressBookEntry extends Pick<ContactFields, 'name' | 'companyName' | 'dept' | 'title'> {
  phones?: LabelledValue[];
  emails?: LabelledValue[];
  addresses?: LabelledValue[];
  webs?: LabelledValue[];
  note?: string | null;
}

export interface GatheredContact {
  /** As written: they have not passed `correctContact`. Empty fields are left out. */
  fields: ContactFields;
  /** The note, then every value that found no field, one to a line. */
  memo: string;
}

export type PostalAddress = Partial<
  Record<'street' | 'city' | 'region' | 'postcode' | 'country', string | null>
>;

/** An address on one line, from the province down if it is Korean and from the street up if not. */
export function joinAddress({ street, city, region, postcode, country }: PostalAddress): string {
  const isKorean = /[가-힣]/.test(`${street}${city}${region}`);
  const parts = isKorean
    ? [postcode, country, region, city, street]
    : [street, city, region, postcode, country];
  const lines = parts.flatMap((part) => part?.split('\n') ?? []).map((line) => tidy(line).replace(/,$/, ''));
  return lines.filter(Boolean).join(isKorean ? ' ' : ', ');
}

function priorityOf({ label }: LabelledValue): number {
  const says = (pattern: RegExp): number => Number(pattern.test(label ?? ''));
  return 2 * says(/work|직장|회사/i) + says(/pref/i) - says(/pager/i);
}

const workFirst = (values: LabelledValue[] = []): LabelledValue[] =>
  values.filter(({ value }) => value.trim()).sort((a, b) => priorityOf(b) - priorityOf(a));

/** Phones label every new number "mobile", so the number's own type outranks that label. */
function fieldFor({ value, label }: LabelledValue): PhoneField {
  const saysMobile = /cell|mobile|iphone|휴대/i.test(label ?? '');
  if (/fax|팩스/i.test(label ?? '')) return 'fax';
  // Parsing is the slow part of a large import, and no Korean mobile number begins like this.
  if (/^0[2-8]/.test(value) && !saysMobile) return 'phone';
  const phone = parsePhone(value);
  const typeIsKnown = phone && (phone.kind !== 'other' || phone.e164.startsWith('+82'));
  const isMobile = typeIsKnown ? phone.kind === 'mobile' : saysMobile;
  return isMobile ? 'mobile' : 'phone';
}

/** Sorts an address book's entry into a card's fields. Nothing is dropped: the rest goes to the memo. */
export function gatherContact(entry: AddressBookEntry): GatheredContact {
  const fields: ContactFields = {};
  const spare = new Set<string>();
  const offer = (field: keyof ContactFields, text: string | null | undefined): void => {
    const value = text?.trim();
    if (value && (fields[field] ??= value) !== value) spare.add(value);
  };

  for (const field of ['name', 'companyName', 'dept', 'title'] as const) offer(field, entry[field]);
  for (const phone of workFirst(entry.phones)) offer(fieldFor(phone), phone.value);
  for (const { value } of workFirst(entry.emails)) offer('email', value);
  for (const { value } of workFirst(entry.addresses)) offer('address', value);
  for (const { value } of workFirst(entry.webs)) offer('web', value);
  return { fields, memo: [entry.note?.trim(), ...spare].filter(Boolean).join('\n') };
}
