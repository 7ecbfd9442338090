import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { isAllowed } from '../../services/contacts/phoneContacts';
import type { AddressBook, PhoneContact } from '../../services/contacts/phoneContacts';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Loading } from '../../ui/Spinner';
import { useContactsAccess } from '../contacts/useContactsAccess';

interface AddressBookViewProps {
  addressBook: AddressBook;
  listing: UseQueryResult<PhoneContact[]>;
  children: (contacts: PhoneContact[]) => ReactNode;
}

/** The phone's contacts once they may and can be read, and until then what stands in the way. */
export function AddressBookView({ addressBook, listing, children }: AddressBookViewProps): ReactNode {
  const { t } = useTranslation();
  const { access, remedy } = useContactsAccess();
  const readAgain = (): void => void listing.refetch();
  const allowMore = (): void => void addressBook.allowMore().then(readAgain, () => Linking.openSettings());

  if (access && !isAllowed(access)) {
    return (
      <BlankSlate title={t('importContacts.access.title')} text={t('importContacts.access.body')}>
        <Button {...remedy} />
      </BlankSlate>
    );
  }
  if (listing.isError) {
    return (
      <BlankSlate
        icon={CircleAlert}
        title={t('importContacts.unreadable.title')}
        text={t('importContacts.unreadable.body')}
      >
        <Button kind="outline" label={t('common.retry')} onPress={readAgain} />
      </BlankSlate>
    );
  }
  if (!listing.data) return <Loading />;
  return (
    <>
      {access === 'limited' && (
        <Notice
          text={t('importContacts.limited')}
          action={{ label: t('importContacts.allowMore'), onPress: allowMore }}
        />
      )}
      {listing.data.length > 0 ? (
        children(listing.data)
      ) : (
        <BlankSlate title={t('importContacts.empty.title')} text={t('importContacts.empty.body')} />
      )}
    </>
  );
}
