import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { isAllowed } from '../../services/contacts/phoneContacts';
import type { ContactsAccess } from '../../services/contacts/phoneContacts';
import { useServices } from '../../services/services';
import type { Action } from '../../ui/Section';

const KEY = ['contactsAccess'];

/** Settings is the only way on from a request that the system fails to answer. */
const blocked = (): ContactsAccess => 'blocked';

interface AccessControl {
  /** Undefined for the moment that the system takes to say. */
  access: ContactsAccess | undefined;
  isDenied: boolean;
  /** Shows the system's prompt if there is still one to show, and says whether access is allowed. */
  ask(): Promise<boolean>;
  /** What the user can do about having no access. */
  remedy: Action;
}

/** The contacts permission, looked at again whenever the app comes back, as from Settings. */
export function useContactsAccess(): AccessControl {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const queryClient = useQueryClient();
  const { data: access } = useQuery({ queryKey: KEY, queryFn: () => contacts.access().catch(blocked) });

  async function ask(): Promise<boolean> {
    const known = await contacts.access().catch(blocked);
    const answer = isAllowed(known) ? known : await contacts.requestAccess().catch(blocked);
    queryClient.setQueryData(KEY, answer);
    return isAllowed(answer);
  }

  return {
    access,
    isDenied: access === 'refused' || access === 'blocked',
    ask,
    remedy:
      access === 'blocked'
        ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
        : { label: t('contacts.allow'), onPress: () => void ask() },
  };
}
