import { useRouter } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../services/session/useMe';
import { OptionRow } from '../../ui/OptionRow';

export function PointsRow(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { points } = useMe().user;
  return (
    <OptionRow
      icon={Coins}
      label={t('points.title')}
      value={t('home.points', { points })}
      onPress={() => router.push('/points')}
    />
  );
}
