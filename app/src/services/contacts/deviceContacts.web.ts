import { toVCard } from '@inyeon/contract';
import { deviceTransport } from '../api/deviceTransport';
import type { PhoneContacts } from './phoneContacts';

/** A browser has no address book, so a contact leaves as a .vcf file for the user's own to open. */
export const deviceContacts: PhoneContacts = {
  access: async () => 'granted',
  requestAccess: async () => 'granted',
  async save(details, image) {
    const file = deviceTransport.save(`${details.name || details.companyName}.vcf`, 'text/vcard');
    file.write(new TextEncoder().encode(toVCard(details, { photo: image?.base64, note: details.memo })));
    await file.finish();
    return null;
  },
  addressBook: null,
};
