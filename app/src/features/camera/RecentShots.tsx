import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Capture } from '../../services/captures/captures';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { dotted } from '../../ui/PersonRow';
import { Picture } from '../../ui/Picture';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';
import { CaptureThumbnail, useCaptureImage } from '../captures/CaptureImage';
import { useLiveCaptures } from '../captures/useCaptures';
import { useHold } from '../captures/useHold';
import type { Run } from './useRun';

const SHOWN = 3;

type Shot = Capture & { label: string };

/** The last few photos of the run. One that could not be read is marked while the card is still at hand. */
export function RecentShots({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const [sheet, showSheet] = useSheet();
  const [opened, setOpened] = useState<Shot>();
  const captures = (useLiveCaptures().data ?? []).filter(({ batchId }) => batchId === run.batchId);
  const shots = captures.slice(-SHOWN).map((capture) => ({
    ...capture,
    label: t('capture.queue.photo', { place: captures.indexOf(capture) + 1 }),
  }));

  function open(shot: Shot): void {
    setOpened(shot);
    showSheet();
  }

  function remove(): void {
    if (opened && sheet.open) run.remove(opened.id);
    sheet.onClose();
  }

  return (
    <View className="flex-1 flex-row items-center gap-2">
      {shots.map((shot) => (
        <Touch
          key={shot.id}
          aria-label={dotted(shot.label, shot.error && t(`capture.failures.${shot.error}`))}
          className="py-1"
          onPress={() => open(shot)}
        >
          <CaptureThumbnail capture={shot} className="h-9 w-14" />
          {shot.error && (
            <View className="absolute inset-x-0 inset-y-1 items-center justify-center rounded border border-bad bg-canvas/70">
              <Icon icon={CircleAlert} tone="bad" bold />
            </View>
          )}
        </Touch>
      ))}
      <UploadStatus unsent={run.taken - captures.filter(({ onDevice }) => !onDevice).length} />
      <Sheet
        {...sheet}
        title={opened?.label ?? ''}
        footer={<Button kind="danger" label={t('capture.camera.remove')} onPress={remove} />}
      >
        {opened && <ShotPreview shot={opened} />}
      </Sheet>
    </View>
  );
}

function UploadStatus({ unsent }: { unsent: number }): ReactNode {
  const { t } = useTranslation();
  const { hold, time } = useHold();
  const statuses = {
    sent: { icon: CloudCheck, text: t('capture.camera.allSent') },
    sending: { icon: CloudUpload, text: t('capture.camera.uploading', { total: unsent }) },
    offline: { icon: CloudOff, text: t('capture.camera.held', { total: unsent }) },
    limit: { icon: Clock, text: t('capture.details.limit', { time }) },
  };
  const { icon, text } = statuses[unsent > 0 ? (hold ?? 'sending') : 'sent'];
  return (
    <View className="flex-1 flex-row items-center justify-end gap-1">
      <Icon icon={icon} size={14} tone="fg-soft" />
      <Text variant="meta" tone="fg-soft" numberOfLines={2} className="shrink">
        {text}
      </Text>
    </View>
  );
}

function ShotPreview({ shot }: { shot: Shot }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Picture
        label={shot.label}
        source={useCaptureImage(shot)}
        cachePolicy="memory"
        contentFit="contain"
        className="aspect-[1.33] w-full rounded bg-well"
      />
      {shot.error && <Notice bad icon={CircleAlert} title={t(`capture.failures.${shot.error}`)} />}
    </>
  );
}
