import { openSettings } from 'expo-linking';
import { useRouter } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useSnack } from '../../ui/useSnack';
import { SampleCards } from './SampleCards';
import type { CameraAccess } from './useCameraAccess';
import { useGallery } from './useGallery';
import { useRun } from './useRun';

interface WithoutCameraProps {
  access: Exclude<CameraAccess, 'granted'>;
  onAsk: () => void;
}

export function WithoutCamera({ access, onAsk }: WithoutCameraProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const snack = useSnack();
  const run = useRun(false);
  const openGallery = useGallery(run);
  const remedies = {
    refused: { label: t('capture.access.allow'), onPress: onAsk },
    blocked: { label: t('common.openSettings'), onPress: () => openSettings().catch(snack.error) },
    broken: { label: t('common.retry'), onPress: onAsk },
  };

  return (
    <Screen header={<TopBar close title={t('capture.camera.title')} />}>
      {access !== 'unknown' && (
        <BlankSlate
          icon={CameraOff}
          title={t(`capture.access.${access}.title`)}
          text={t(`capture.access.${access}.hint`)}
        >
          <Button {...remedies[access]} />
          <Button
            kind="outline"
            icon={Images}
            label={t('capture.access.fromGallery')}
            onPress={openGallery}
          />
          <SampleCards run={run}>
            {(open) => (
              <Button kind="outline" icon={IdCard} label={t('capture.camera.samples')} onPress={open} />
            )}
          </SampleCards>
          <Button
            kind="outline"
            icon={SquarePen}
            label={t('home.byHand')}
            onPress={() => router.replace('/cards/new')}
          />
        </BlankSlate>
      )}
    </Screen>
  );
}
