import { LIMITS } from '@inyeon/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAllowed } from '../../services/contacts/phoneContacts';
import type { AddressBook } from '../../services/contacts/phoneContacts';
import { newId } from '../../services/newId';
import { useServices } from '../../services/services';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { useSnack } from '../../ui/useSnack';
import { useContactsAccess } from '../contacts/useContactsAccess';
import type { ShareChoice } from '../sharing/shareChoice';
import { ShareSelector } from '../sharing/ShareSelector';
import { AddressBookView } from './AddressBookView';
import { ContactChooser } from './ContactChooser';
import { planImport } from './importPlan';
import type { Import } from './useImport';

interface ImportSourcesProps {
  sharing: ShareChoice;
  onSharingChange: (sharing: ShareChoice) => void;
  /** Why the last file was refused. */
  error: unknown;
  onStart: Import['start'];
}

/** The phone's contacts or, with `?from=file` and wherever there are none, a .vcf file. */
export function ImportSources({ sharing, onSharingChange, error, onStart }: ImportSourcesProps): ReactNode {
  const { t } = useTranslation();
  const { addressBook } = useServices().contacts;
  const { from } = useLocalSearchParams<{ from?: string }>();
  const scope = (
    <>
      <ShareSelector value={sharing} onChange={onSharingChange} />
      <Text variant="meta" tone="fg-soft">
        {t('importContacts.notice')}
      </Text>
    </>
  );
  if (!addressBook || from === 'file') return <FromFile scope={scope} error={error} onStart={onStart} />;
  return <FromAddressBook addressBook={addressBook} scope={scope} onStart={onStart} />;
}

interface SourceProps {
  scope: ReactNode;
  onStart: Import['start'];
}

function FromFile({ scope, error, onStart }: SourceProps & { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const snack = useSnack();

  async function pick(): Promise<void> {
    // Of any type, as phones and mail apps do not agree on that of a .vcf file.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (file) onStart(file);
  }

  const footer = (
    <>
      {scope}
      <Button label={t('importContacts.file.pick')} onPress={() => void pick().catch(snack.error)} />
    </>
  );
  return (
    <Screen header={<TopBar title={t('importContacts.title')} />} footer={footer}>
      <ErrorNotice error={error} />
      <BlankSlate title={t('importContacts.file.title')} text={t('importContacts.file.body')} />
    </Screen>
  );
}

function FromAddressBook({
  addressBook,
  scope,
  onStart,
}: SourceProps & { addressBook: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { access } = useContactsAccess();
  const listing = useQuery({
    queryKey: ['addressBook', access],
    queryFn: isAllowed(access) ? () => addressBook.list() : skipToken,
    structuralSharing: false,
    gcTime: 0,
  });
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = listing.data?.filter(({ id }) => ids.has(id)) ?? [];
  const tooMany =
    chosen.length > LIMITS.importContacts && t('importContacts.tooMany', { limit: LIMITS.importContacts });
  const obstacle = chosen.length === 0 ? t('importContacts.chooseFirst') : tooMany;

  const header = (
    <TopBar title={t('importContacts.title')}>
      <Button
        kind="text"
        small
        label={t('importContacts.file.short')}
        onPress={() => router.setParams({ from: 'file' })}
      />
    </TopBar>
  );
  const footer = !!listing.data?.length && (
    <>
      {scope}
      <Button
        label={obstacle || t('importContacts.start', { count: chosen.length })}
        disabled={!!obstacle}
        onPress={() => onStart(planImport(chosen, newId))}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} scroll={false} className="gap-2">
      <AddressBookView addressBook={addressBook} listing={listing}>
        {(contacts) => <ContactChooser contacts={contacts} chosen={ids} onChange={setIds} />}
      </AddressBookView>
    </Screen>
  );
}
