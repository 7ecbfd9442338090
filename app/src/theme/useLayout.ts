import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { WIDTHS } from './tokens';

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const useAtLeast = (width: number): boolean =>
  useSyncExternalStore(onResize, () => Dimensions.get('window').width >= width);

/** Side navigation and dialogs, in place of tabs and sheets. The class prefix is `wide:`. */
export const useIsWide = (): boolean => useAtLeast(WIDTHS.wide);

/** Room for a table with a pane beside it. The class prefix is `desk:`. */
export const useIsDesk = (): boolean => useAtLeast(WIDTHS.desk);
