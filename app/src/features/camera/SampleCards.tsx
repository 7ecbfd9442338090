import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services';
import { Picture } from '../../ui/Picture';
import { Sheet } from '../../ui/Sheet';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';
import type { Run } from './useRun';

/** The photos that the entry point handed in, if any. `children` draws the control that opens them. */
export function SampleCards({
  run,
  children,
}: {
  run: Run;
  children: (open: () => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { sampleCards } = useServices();
  const [sheet, open] = useSheet();
  if (sampleCards.length === 0) return null;

  function choose(uri: string): void {
    sheet.onClose();
    void run.take([uri], 'gallery');
  }

  return (
    <>
      {children(open)}
      <Sheet {...sheet} title={t('capture.camera.samples')}>
        <View className="-m-1 flex-row flex-wrap">
          {sampleCards.map(({ name, uri }) => (
            <Touch key={uri} aria-label={name} className="w-1/2 p-1" onPress={() => choose(uri)}>
              <Picture source={{ uri }} className="aspect-[1.5] w-full rounded bg-well" />
            </Touch>
          ))}
        </View>
      </Sheet>
    </>
  );
}
