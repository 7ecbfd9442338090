import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { LEGAL_PAGES, LegalText } from './LegalText';

export function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const page = LEGAL_PAGES.find((name) => name === params.page);
  if (!page) return <NotFoundScreen />;
  return (
    <Screen header={<TopBar title={t(`me.legal.${page}`)} />}>
      <LegalText page={page} />
    </Screen>
  );
}
