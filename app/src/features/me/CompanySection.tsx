import { formatBizNo, isAdmin } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../services/session/useMe';
import { OptionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { usePendingUserCount } from '../admin/users/userCounts';
import { PointsRow } from '../points/PointsRow';

export function CompanySection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { user, company } = useMe();
  const waiting = usePendingUserCount();
  return (
    <Section title={t('me.company')}>
      {isAdmin(user) && (
        <OptionRow
          icon={Building}
          label={t('navigation.admin')}
          count={waiting}
          onPress={() => router.push('/admin')}
        />
      )}
      <PointsRow />
      <OptionRow icon={BadgeCheck} label={t('entry.company.bizNo')} value={formatBizNo(company.bizNo)} />
    </Section>
  );
}
