import { launchImageLibraryAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../ui/useSnack';
import type { Run } from './useRun';

/** Opens the system's picker, which needs no permission, and hands the chosen photos to the run. */
export function useGallery(run: Run): () => Promise<void> {
  const { t } = useTranslation();
  const snack = useSnack();
  return () =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: run.room,
    }).then(
      ({ assets }) => run.take(assets?.map(({ uri }) => uri) ?? [], 'gallery'),
      () =>
        snack.show({
          kind: 'bad',
          title: t('capture.camera.galleryFailed'),
          text: t('capture.camera.galleryFailedHint'),
        }),
    );
}
