import { useRouter } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import type { Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import type { TouchProps } from '../../ui/Touch';
import { SampleCards } from './SampleCards';
import { useGallery } from './useGallery';
import type { Run } from './useRun';

export function ShutterBar({
  run,
  ready,
  onShoot,
}: {
  run: Run;
  ready: boolean;
  onShoot: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openGallery = useGallery(run);
  const full = run.room === 0;
  return (
    <View className="flex-row items-center gap-3 self-stretch pt-2">
      <View className="flex-1 flex-row justify-center">
        <Source icon={Images} label={t('capture.camera.gallery')} disabled={full} onPress={openGallery} />
        <SampleCards run={run}>
          {(open) => (
            <Source icon={IdCard} label={t('capture.camera.samples')} disabled={full} onPress={open} />
          )}
        </SampleCards>
      </View>
      <Touch
        aria-label={t('capture.camera.shutter')}
        disabled={full || !ready}
        onPress={onShoot}
        className="h-[76px] w-[76px] rounded-full border-2 border-solid p-1"
      >
        <View className="flex-1 rounded-full bg-solid" />
      </Touch>
      <View className="flex-1 items-center">
        {run.taken > 0 && (
          <Button
            kind={full ? 'solid' : 'outline'}
            label={t('common.done')}
            className="min-w-20"
            onPress={() => router.dismissTo('/queue')}
          />
        )}
      </View>
    </View>
  );
}

function Source({ icon, label, ...rest }: TouchProps & { icon: Glyph; label: string }): ReactNode {
  return (
    <Touch className="min-h-12 min-w-14 shrink items-center justify-center gap-1" {...rest}>
      <Icon icon={icon} size={22} />
      <Text variant="meta" numberOfLines={1}>
        {label}
      </Text>
    </Touch>
  );
}
