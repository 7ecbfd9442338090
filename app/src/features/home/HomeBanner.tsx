import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../services/session/useMe';
import { IconButton } from '../../ui/IconButton';
import { dotted } from '../../ui/PersonRow';
import { CompanyBanner } from '../company/CompanyBanner';

export function HomeBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { user, company, team } = useMe();
  const usesPoints = company.pointsPerNewCard > 0 || user.points !== 0;
  return (
    <CompanyBanner
      company={company}
      detail={dotted(team?.name, user.name, usesPoints && t('home.points', { points: user.points }))}
    >
      <IconButton icon={Search} label={t('home.search')} onPress={() => router.navigate('/cards')} />
    </CompanyBanner>
  );
}
