import { useTranslation } from 'react-i18next';
import { pickPhotos } from '../../services/files/pickFiles';
import { useSnack } from '../../ui/useSnack';
import type { Run } from './useRun';

/** Opens the system's picker, which needs no permission, and hands the chosen photos to the run. */
export function useGallery(run: Run): () => Promise<unknown> {
  const { t } = useTranslation();
  const snack = useSnack();
  return () =>
    pickPhotos(run.room).then(
      (photos) =>
        run.take(
          photos.map(({ uri }) => uri),
          'gallery',
        ),
      () =>
        snack.show({
          kind: 'bad',
          title: t('capture.camera.galleryFailed'),
          text: t('capture.camera.galleryFailedHint'),
        }),
    );
}
