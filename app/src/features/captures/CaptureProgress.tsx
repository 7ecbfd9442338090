import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnread } from '../../services/captures/captures';
import type { Capture } from '../../services/captures/captures';
import { standingOf } from '../../services/captures/standing';
import { Notice } from '../../ui/Notice';
import { LimitNotice } from './LimitNotice';
import { useHold } from './useHold';
import { useRetryCapture } from './useRetryCapture';

/** Says why a capture has no fields yet; nothing once it has been read. */
export function CaptureProgress({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { retry } = useRetryCapture(capture.id);
  const standing = standingOf(capture, useHold().hold);

  if (capture.error) {
    return (
      <Notice
        bad
        icon={CircleAlert}
        title={`${t(`capture.failures.${capture.error}`)}.`}
        text={t('capture.progress.failed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (!isUnread(capture)) return null;
  if (standing === 'limit') return <LimitNotice />;
  if (standing === 'offline') return <Notice icon={CloudOff} text={t('capture.progress.offline')} />;
  return (
    <Notice icon={ScanText} text={t(`capture.details.${capture.onDevice ? 'uploading' : 'recognising'}`)} />
  );
}
