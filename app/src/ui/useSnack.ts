import { useMemo } from 'react';
import { useErrorText } from '../i18n/useErrorText';
import { haptic } from './haptics';
import { useOverlayStore } from './overlays/overlayStore';
import type { SnackMessage } from './overlays/overlayStore';

interface Snacks {
  show: (message: SnackMessage) => void;
  /** Words any thrown value; suits a mutation's `onError`. */
  error: (error: unknown) => void;
}

export function useSnack(): Snacks {
  const store = useOverlayStore();
  const describe = useErrorText();
  return useMemo(() => {
    function show(snack: SnackMessage): void {
      if (snack.kind !== 'info') haptic(snack.kind === 'bad' ? 'error' : 'success');
      store.setState({ snack });
    }
    function error(thrown: unknown): void {
      const { title, hint } = describe(thrown);
      show({ kind: 'bad', title, text: hint });
    }
    return { show, error };
  }, [store, describe]);
}
