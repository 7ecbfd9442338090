import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCardCache } from '../../services/cards/CardCacheProvider';
import { toContactImage } from '../../services/contacts/contactImage';
import { PhoneContact } from '../../services/contacts/phoneContacts';
import type { ContactDetails, ContactImage } from '../../services/contacts/phoneContacts';
import { useServices } from '../../services/services';
import { useUserStorage } from '../../services/storage/hooks';
import { useSnack } from '../../ui/useSnack';
import { useContactsAccess } from './useContactsAccess';

/** A visible card as it is, or a colleague's details under their user id. */
export interface ContactSubject extends ContactDetails {
  id: string;
  imageKey?: string | null;
  /** For a photo that has not left the device. */
  imageUri?: string | null;
}

interface ContactSaver {
  /** False while the permission is denied: hide the action, and show `ContactsPrompt`. */
  canSave: boolean;
  /** Asks for access if need be, and tells the user the outcome: with `quiet`, only a bad one. Never rejects. */
  save(subject: ContactSubject, options?: { quiet?: boolean }): Promise<boolean>;
}

export function useSaveToContacts(): ContactSaver {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { work } = useUserStorage();
  const { isDenied, ask } = useContactsAccess();
  const cache = useCardCache();
  const snack = useSnack();

  async function imageOf({ imageKey, imageUri }: ContactSubject): Promise<ContactImage | null> {
    const uri = imageUri ?? (imageKey && (await cache.loadImage(imageKey)));
    return uri ? toContactImage(uri) : null;
  }

  const { mutateAsync: write } = useMutation({
    // One at a time, or two quick taps would each add a contact.
    scope: { id: 'contacts' },
    async mutationFn(subject: ContactSubject) {
      const { id, ...details } = PhoneContact.parse(subject);
      const earlier = work.read(`contact:${id}`, PhoneContact);
      const image = await imageOf(subject).catch(() => null);
      const contactId = await contacts.save(details, image, earlier);
      if (contactId) work.write(`contact:${id}`, { ...details, id: contactId });
      const outcome = contactId === earlier?.id ? 'updated' : 'saved';
      return {
        title: t(`contacts.${contactId ? outcome : 'downloaded'}`, {
          name: details.name || details.companyName,
        }),
        text: subject.imageKey && !image ? t('contacts.withoutImage') : undefined,
      };
    },
  });

  return {
    canSave: !isDenied,
    async save(subject, { quiet } = {}) {
      if (!(await ask())) {
        snack.show({ kind: 'info', title: t('contacts.failed'), text: t('contacts.needsAccess') });
        return false;
      }
      try {
        const message = await write(subject);
        if (!quiet) snack.show(message);
        return true;
      } catch {
        snack.show({ kind: 'bad', title: t('contacts.failed'), text: t('contacts.failedHint') });
        return false;
      }
    },
  };
}
