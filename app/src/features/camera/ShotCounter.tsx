import { LIMITS } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { OutOf } from '../captures/OutOf';

export function ShotCounter({ taken }: { taken: number }): ReactNode {
  const { t } = useTranslation();
  const limit = LIMITS.batchPhotos;
  return (
    <View className="min-w-36 overflow-hidden rounded bg-canvas">
      <OutOf value={taken} total={limit} className="px-4 py-2 text-center" />
      <ProgressBar thin label={t('capture.camera.counter', { taken, limit })} value={taken} total={limit} />
    </View>
  );
}
