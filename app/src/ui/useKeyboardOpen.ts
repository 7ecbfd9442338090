import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { isSheetOpen, useOverlayStore } from './overlays/overlayStore';

function onToggle(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * Whether a phone's keyboard is up for a field of the page. Always false in a browser.
 * A sheet's keyboard does not count: on iOS, hiding a part of the page would take its open sheet with it.
 */
export function useKeyboardOpen(): boolean {
  const overlays = useOverlayStore();
  return useSyncExternalStore(onToggle, () => Keyboard.isVisible() && !isSheetOpen(overlays));
}
