import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../ui/BlankSlate';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { PageTitle } from './PageTitle';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <PageTitle title={t('navigation.notFound')} />
      <BlankSlate title={t('navigation.notFound')} text={t('navigation.notFoundHint')}>
        <Button label={t('navigation.goHome')} onPress={() => router.replace('/')} />
      </BlankSlate>
    </Screen>
  );
}
