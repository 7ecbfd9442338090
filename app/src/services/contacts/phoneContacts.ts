import { ContactInput } from '@inyeon/contract';
import { z } from 'zod';

/** `limited` is iOS's access to chosen contacts only. After `blocked`, only Settings can allow access. */
export type ContactsAccess = 'granted' | 'limited' | 'unasked' | 'refused' | 'blocked';

export const isAllowed = (access?: ContactsAccess): boolean => access === 'granted' || access === 'limited';

/** An entry of the phone's address book, under the id that it has there. */
export const PhoneContact = ContactInput.extend({ id: z.string(), memo: z.string().nullish() });
export type PhoneContact = z.infer<typeof PhoneContact>;

export type ContactDetails = Omit<PhoneContact, 'id'>;

/** A JPEG on the device. */
export interface ContactImage {
  uri: string;
  base64?: string;
}

export interface AddressBook {
  list(): Promise<PhoneContact[]>;
  /** Under limited access, lets the user open more contacts to the app. */
  allowMore(): Promise<void>;
}

export interface PhoneContacts {
  access(): Promise<ContactsAccess>;
  requestAccess(): Promise<ContactsAccess>;
  /**
   * Updates the contact that `earlier` was saved as if it is still there, and otherwise adds one.
   * Gives the contact's id, or null where it leaves as a file.
   */
  save(details: ContactDetails, image: ContactImage | null, earlier?: PhoneContact): Promise<string | null>;
  /** Null where contacts come and go only as .vcf files. */
  addressBook: AddressBook | null;
}
