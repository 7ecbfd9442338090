import { LIMITS } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { OptionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/useSheet';
import { useSignOutWarning } from '../offline/hooks';
import { useDeleteAccount, useSignOut } from './accountActions';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [closing, showClosing] = useSheet();
  const signOut = useSignOut(useSignOutWarning());
  const deletion = useDeleteAccount(showClosing);

  function exportFirst(): void {
    closing.onClose();
    router.push('/admin/cards');
  }

  return (
    <Section title={t('me.account')}>
      <OptionRow icon={LogOut} label={t('me.signOut.action')} trailing={null} onPress={signOut} />
      <OptionRow
        danger
        icon={UserRoundX}
        label={t('me.deleteAccount.action')}
        disabled={deletion.busy}
        onPress={deletion.ask}
      />
      <Sheet
        {...closing}
        title={t('me.closeCompany.title')}
        footer={
          <>
            <Button label={t('me.closeCompany.export')} onPress={exportFirst} />
            <Button
              kind="danger"
              label={t('me.closeCompany.confirm')}
              busy={deletion.busy}
              onPress={deletion.closeCompany}
            />
          </>
        }
      >
        <Text tone="fg-soft">{t('me.closeCompany.text', { days: LIMITS.daysUntilErased })}</Text>
      </Sheet>
    </Section>
  );
}
