import { isAdmin } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../services/session/useMe';
import { Notice } from '../../../ui/Notice';
import { usePendingUserCount } from './userCounts';

/** On an admin's Home, since those who wait can do nothing until they are answered. */
export function PendingUsersNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const count = usePendingUserCount();
  if (!isAdmin(useMe().user) || !count) return null;
  const action = { label: t('admin.users.answer'), onPress: () => router.push('/admin/users') };
  return <Notice icon={UserRoundPlus} text={t('admin.users.waiting', { count })} action={action} />;
}
