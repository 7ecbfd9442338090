import { correctField, formatPhone, PHONE_FIELDS, splitName } from '@inyeon/contract';
import type { ContactField } from '@inyeon/contract';
import type { ContactDetails as Stored, CreateContactRecord } from 'expo-contacts';
import type { ContactDetails } from './phoneContacts';

export type StoredLists = Pick<Stored, 'phones' | 'emails' | 'addresses' | 'urlAddresses'>;
type StoredContact = StoredLists & Pick<Stored, 'givenName' | 'familyName' | 'company'>;

const NO_LISTS: StoredLists = { phones: [], emails: [], addresses: [], urlAddresses: [] };
const PHONE_LABELS = { mobile: 'mobile', phone: 'work', fax: 'faxWork' };

const isSame = (field: ContactField, one?: string | null, other?: string | null): boolean =>
  !!one && !!other && correctField(field, one).value === correctField(field, other).value;

/**
 * A card as expo-contacts takes it. A patch replaces whole lists, so the entries of `stored` that came from
 * neither this save nor the `earlier` one, which are the user's own, are carried over.
 */
export function toRecord(
  details: ContactDetails,
  stored = NO_LISTS,
  earlier: ContactDetails = {},
): CreateContactRecord {
  const isOwn = (fields: readonly ContactField[], value?: string): boolean =>
    !fields.some((field) => isSame(field, value, details[field]) || isSame(field, value, earlier[field]));
  const { family, given } = splitName(details.name ?? '');
  const { email, address, web } = details;
  return {
    familyName: family,
    givenName: given,
    company: details.companyName ?? '',
    department: details.dept ?? '',
    jobTitle: details.title ?? '',
    phones: [
      ...PHONE_FIELDS.flatMap((field) => {
        const number = details[field];
        return number ? { label: PHONE_LABELS[field], number: formatPhone(number) } : [];
      }),
      ...stored.phones.filter((entry) => isOwn(PHONE_FIELDS, entry.number)),
    ],
    emails: [
      ...(email ? [{ label: 'work', address: email }] : []),
      ...stored.emails.filter((entry) => isOwn(['email'], entry.address)),
    ],
    addresses: [
      ...(address ? [{ label: 'work', street: address }] : []),
      ...stored.addresses.filter((entry) => isOwn(['address'], entry.street)),
    ],
    urlAddresses: [
      ...(web ? [{ label: 'work', url: web }] : []),
      ...stored.urlAddresses.filter((entry) => isOwn(['web'], entry.url)),
    ],
  };
}

/** On a restored phone a remembered id can be somebody else's, whose contact must not be overwritten. */
export function isSamePerson(stored: StoredContact, earlier: ContactDetails): boolean {
  const written = toRecord(earlier);
  return (
    stored.phones.some((entry) => isSame('mobile', entry.number, earlier.mobile)) ||
    stored.emails.some((entry) => isSame('email', entry.address, earlier.email)) ||
    (['familyName', 'givenName', 'company'] as const).every((part) => (stored[part] ?? '') === written[part])
  );
}

/** The contact's note with the card's memo in place of the one that was saved before. */
export function withMemo(note: string | null, memo?: string | null, earlierMemo?: string | null): string {
  const own = (note ?? '').replace(earlierMemo ?? '', '').trim();
  return own.includes(memo ?? '') ? own : `${own}\n${memo}`.trim();
}
