import { gatherContact, joinAddress, joinName } from '@inyeon/contract';
import type { ContactDetails as Stored } from 'expo-contacts';
import type { StoredLists } from './contactRecord';
import type { PhoneContact } from './phoneContacts';

/** An entry from expo-contacts as a card's fields, with whatever has no field in the memo. */
export function fromRecord(entry: StoredLists & Partial<Stored> & { id: string }): PhoneContact {
  const { fields, memo } = gatherContact({
    // Not `fullName`, which Android fills with the number or company of a contact that has no name.
    name: joinName({
      family: entry.familyName ?? '',
      given: [entry.givenName, entry.middleName].filter(Boolean).join(' '),
    }),
    companyName: entry.company,
    dept: entry.department,
    title: entry.jobTitle,
    phones: entry.phones.map(({ label, number }) => ({ label, value: number ?? '' })),
    emails: entry.emails.map(({ label, address }) => ({ label, value: address ?? '' })),
    addresses: entry.addresses.map(({ label, state, region, ...parts }) => ({
      label,
      value: joinAddress({ ...parts, region: region || state }),
    })),
    webs: entry.urlAddresses.map(({ label, url }) => ({ label, value: url ?? '' })),
    note: entry.note,
  });
  return { ...fields, id: entry.id, memo };
}
