import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tally } from '../../services/captures/standing';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Touch } from '../../ui/Touch';
import { LimitNotice } from '../captures/LimitNotice';
import { useLiveCaptures } from '../captures/useCaptures';
import { useRefused } from '../offline/hooks';
import { QueueSummary } from './QueueSummary';

/** Home's way to the queue, for as long as a capture from any device or a refused save waits there. */
export function UnfinishedCaptures(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const counts = tally(useLiveCaptures().data ?? []);
  const refused = useRefused().length;
  const unfinished = counts.review + counts.failed + counts.left;
  const open = (): void => router.push('/queue');
  if (unfinished + refused === 0) return null;

  return (
    <Section
      title={t('capture.queue.unfinished')}
      count={unfinished + refused}
      action={{ label: t('capture.queue.title'), onPress: open }}
    >
      {refused > 0 && (
        <Notice
          bad
          icon={CircleAlert}
          title={t('capture.outbox.notSaved', { count: refused })}
          action={{ label: t('capture.outbox.resolve'), onPress: open }}
        />
      )}
      {unfinished > 0 && (
        <Touch onPress={open}>
          <QueueSummary counts={counts} />
        </Touch>
      )}
      <LimitNotice />
    </Section>
  );
}
