import { LIMITS } from '@inyeon/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { useHold } from './useHold';

export function LimitNotice(): ReactNode {
  const { t } = useTranslation();
  const { hold, time } = useHold();
  if (hold !== 'limit') return null;
  return (
    <Notice
      icon={Clock}
      title={t('capture.limit.title', { time })}
      text={t('capture.limit.text', { limit: LIMITS.recognitionsPerHour })}
    />
  );
}
