import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { TopBar } from '../../ui/TopBar';
import { useCardForm } from '../cardForm/useCardForm';
import { NewCardForm } from './NewCardForm';

export function ManualCardScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useCardForm('manual', {});
  const goBack = useGoBack();
  return (
    <NewCardForm
      header={<TopBar title={t('review.manualTitle')} />}
      form={form}
      card={{ source: 'manual' }}
      onDone={goBack}
    />
  );
}
