import { useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRequestCount } from '../../services/cards/counts';
import { OptionRow } from '../../ui/OptionRow';

/** On Home, while colleagues wait for my answer. */
export function OpenRequestsNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useOpenRequestCount();
  return (
    count > 0 && (
      <OptionRow
        icon={Inbox}
        label={t('shareRequests.waiting')}
        count={count}
        onPress={() => router.push('/share-requests')}
      />
    )
  );
}
