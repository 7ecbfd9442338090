import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { useContactsAccess } from './useContactsAccess';

/** Stands in for "Save to contacts" while the permission is denied, and is nothing otherwise. */
export function ContactsPrompt(): ReactNode {
  const { t } = useTranslation();
  const { isDenied, remedy } = useContactsAccess();
  return isDenied && <Notice icon={BookUser} text={t('contacts.needsAccess')} action={remedy} />;
}
