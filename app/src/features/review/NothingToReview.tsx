import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';

/** For the address of a card that has been saved or discarded since. */
export function NothingToReview(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <BlankSlate title={t('review.finished.title')} text={t('review.finished.body')}>
      <Button label={t('review.finished.action')} onPress={() => router.dismissTo('/cards')} />
    </BlankSlate>
  );
}
