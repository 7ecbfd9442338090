import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import type { ContactsPermissionResponse } from 'expo-contacts';
import { isSamePerson, toRecord, withMemo } from './contactRecord';
import { fromRecord } from './importedContact';
import type { ContactDetails, ContactsAccess, PhoneContact, PhoneContacts } from './phoneContacts';

const FIELDS = [
  ContactField.MIDDLE_NAME,
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.DEPARTMENT,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
  ContactField.URL_ADDRESSES,
] as const;

function accessOf({
  granted,
  status,
  canAskAgain,
  accessPrivileges,
}: ContactsPermissionResponse): ContactsAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'refused' : 'blocked';
}

/** Turns one expected refusal of the native module into null. */
const nullOn =
  (code: string) =>
  (error: { code?: string }): null => {
    if (error.code === code) return null;
    throw error;
  };

async function write(
  details: ContactDetails,
  picture: { image?: string },
  earlier?: PhoneContact,
): Promise<Contact> {
  if (earlier) {
    const contact = new Contact(earlier.id);
    const stored = await contact.getDetails(FIELDS).catch(nullOn('ERR_CONTACT_NOT_FOUND'));
    if (stored && isSamePerson(stored, earlier)) {
      await contact.patch({ ...toRecord(details, stored, earlier), ...picture });
      return contact;
    }
  }
  return Contact.create({ ...toRecord(details), ...picture });
}

export const deviceContacts: PhoneContacts = {
  access: async () => accessOf(await getPermissionsAsync()),
  requestAccess: async () => accessOf(await requestPermissionsAsync()),
  async save(details, image, earlier) {
    const contact = await write(details, image ? { image: image.uri } : {}, earlier);
    // The note goes by itself, because iOS refuses it to a build without Apple's entitlement.
    if (details.memo || earlier?.memo) {
      await contact
        .getNote()
        .then((note) => contact.setNote(withMemo(note, details.memo, earlier?.memo)))
        .catch(nullOn('ERR_CONTACT_NOTES_NOT_ACCESSIBLE'));
    }
    return contact.id;
  },
  addressBook: {
    async list() {
      const options = { sortOrder: ContactsSortOrder.UserDefault };
      return (await Contact.getAllDetails([...FIELDS, ContactField.NOTE] as const, options)).map(fromRecord);
    },
    async allowMore() {
      await Contact.presentAccessPicker();
    },
  },
};
