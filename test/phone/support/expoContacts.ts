// A stand-in for expo-contacts' native module, with the records, labels and error codes of its source.

const refusal = (code) => Object.assign(new Error(code), { code });
const BLANK = { phones: [], emails: [], addresses: [], urlAddresses: [], note: null };

export const ALLOWED = { granted: true, status: 'granted', canAskAgain: true };
export const UNASKED = { granted: false, status: 'undetermined', canAskAgain: true };

export const addressBook = {
  entries: new Map(),
  allowsNotes: true,
  add(id, record) {
    this.entries.set(id, { ...BLANK, ...record, id });
  },
};

class Contact {
  constructor(id) {
    this.id = id;
  }

  static async create(record) {
    const id = `contact-${Math.random()}`;
    addressBook.add(id, record);
    return new Contact(id);
  }

  static getAllDetails = async () => [...addressBook.entries.values()];
  static presentAccessPicker = jest.fn();

  async getDetails() {
    if (!addressBook.entries.has(this.id)) throw refusal('ERR_CONTACT_NOT_FOUND');
    return addressBook.entries.get(this.id);
  }

  async patch(changes) {
    if ('note' in changes) await this.getNote();
    Object.assign(await this.getDetails(), changes);
  }

  async getNote() {
    if (!addressBook.allowsNotes) throw refusal('ERR_CONTACT_NOTES_NOT_ACCESSIBLE');
    return (await this.getDetails()).note;
  }

  setNote(note) {
    return this.patch({ note });
  }
}

export const expoContacts = {
  Contact,
  ContactField: {},
  ContactsSortOrder: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};

export function resetContacts() {
  addressBook.entries.clear();
  addressBook.allowsNotes = true;
  expoContacts.getPermissionsAsync.mockResolvedValue(ALLOWED);
}
