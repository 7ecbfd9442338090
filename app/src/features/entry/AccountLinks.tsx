import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { useDeleteAccount, useSignOut } from '../me/accountActions';

/** The ways out for someone who has verified their phone but is in no company yet. */
export function AccountLinks(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <View className="-mb-2 mt-2 flex-row flex-wrap justify-center gap-x-3">
      <Button small kind="text" label={t('me.signOut.action')} onPress={signOut} />
      <Button small kind="text" label={t('me.deleteAccount.action')} onPress={deleteAccount.ask} />
    </View>
  );
}
