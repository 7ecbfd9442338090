import { LIMITS } from '@inyeon/contract';
import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useStoredState } from '../../services/storage/hooks';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { TopBar } from '../../ui/TopBar';
import { haptic } from '../../ui/haptics';
import { useSnack } from '../../ui/useSnack';
import { CardGuide } from './CardGuide';
import { RecentShots } from './RecentShots';
import { ShotCounter } from './ShotCounter';
import { ShutterBar } from './ShutterBar';
import { useRun } from './useRun';

const MODES = ['single', 'batch'] as const;
const LAST_MODE = {
  key: 'captureMode',
  schema: z.object({ mode: z.enum(MODES) }),
  initial: { mode: MODES[0] },
};

// Unzoomed, a card fills the guide at 10 cm, and an iPhone Pro focuses only from 20. iOS raises its greatest
// zoom to this power, which gives about 2×. Android multiplies instead, so no one value suits its phones.
const ZOOM = Platform.select({ ios: 0.15 });

export function LiveCamera({ onBroken }: { onBroken: () => void }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const snack = useSnack();
  const [{ mode }, remember] = useStoredState(LAST_MODE);
  const run = useRun(mode === 'batch');
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState(false);
  const camera = useRef<CameraView>(null);
  const shooting = useRef(false);

  /** A still preview shows that the shot is taken, and leaves the processor to the photo. */
  async function takeWithStillPreview(uri: string): Promise<void> {
    await camera.current?.pausePreview();
    if (!(await run.take([uri], 'camera'))) await camera.current?.resumePreview();
  }

  async function shoot(): Promise<void> {
    // The camera refuses a second shot until the first is out; storing and sending it hold up nothing.
    if (shooting.current || !camera.current) return;
    shooting.current = true;
    haptic('press');
    try {
      const { uri } = await camera.current.takePictureAsync({ imageType: 'jpg', quality: 0.9 });
      await (mode === 'single' ? takeWithStillPreview(uri) : run.take([uri], 'camera'));
    } catch {
      snack.show({
        kind: 'bad',
        title: t('capture.camera.shotFailed'),
        text: t('capture.camera.shotFailedHint'),
      });
    }
    shooting.current = false;
  }

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Column>
        <TopBar close title={t('capture.camera.title')}>
          <IconButton
            role="switch"
            aria-checked={torch}
            feel="choice"
            icon={torch ? Zap : ZapOff}
            tone={torch ? 'caution' : 'fg'}
            label={t('capture.camera.torch')}
            onPress={() => setTorch(!torch)}
          />
        </TopBar>
      </Column>
      <View className="flex-1 overflow-hidden bg-black">
        {focused && (
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            zoom={ZOOM}
            enableTorch={torch}
            onCameraReady={() => setReady(true)}
            onMountError={onBroken}
          />
        )}
        <CardGuide
          hint={t(`capture.camera.hints.${run.room > 0 ? mode : 'full'}`, { limit: LIMITS.batchPhotos })}
        >
          {mode === 'batch' && <ShotCounter taken={run.taken} />}
        </CardGuide>
      </View>
      <Column className="items-center gap-3 pb-4 pt-1.5">
        <View className="h-11 self-stretch">{run.taken > 0 && <RecentShots run={run} />}</View>
        <Segments
          label={t('capture.camera.mode')}
          options={MODES.map((value) => ({ value, label: t(`capture.camera.${value}`) }))}
          value={mode}
          onChange={(chosen) => remember({ mode: chosen })}
        />
        <ShutterBar run={run} ready={ready} onShoot={shoot} />
      </Column>
    </View>
  );
}
