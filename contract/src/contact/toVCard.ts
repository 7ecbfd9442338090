import { VCard } from 'vcard-creator';
import { type ContactField, type ContactFields, PHONE_FIELDS } from './fields';
import { splitName } from './personName';
import { tidy } from './plainText';

export interface VCardExtras {
  /** A JPEG, in base64. */
  photo?: string | null;
  note?: string | null;
}

const PHONE_TYPES = { mobile: ['cell'], phone: ['work', 'voice'], fax: ['work', 'fax'] } as const;

/** A contact as a vCard 3.0. */
export function toVCard(fields: ContactFields, { photo, note }: VCardExtras = {}): string {
  // The library leaves line breaks in numbers and addresses alone, where they would start a new property.
  const text = (field: ContactField): string => tidy(fields[field] ?? '');
  const { family, given } = splitName(text('name'));
  const card = new VCard()
    .addFullName(text('name') || text('companyName'))
    .addName({ familyName: family, givenName: given });

  if (text('companyName') || text('dept'))
    card.addCompany({ name: text('companyName'), department: text('dept') });
  if (text('title')) card.addJobtitle(text('title'));
  for (const field of PHONE_FIELDS.filter(text)) {
    card.addPhoneNumber({ number: text(field), type: [...PHONE_TYPES[field]] });
  }
  if (text('email')) card.addEmail({ address: text('email'), type: ['work'] });
  if (text('address')) card.addAddress({ street: text('address'), type: ['work'] });
  if (text('web')) card.addUrl({ url: text('web') });
  if (note)
    card.addNote(
      note
        .split(/\r\n?|\n/)
        .map(tidy)
        .join('\n'),
    );
  if (photo) card.addPhoto({ image: photo, mime: 'jpeg' });
  return card.toString();
}
