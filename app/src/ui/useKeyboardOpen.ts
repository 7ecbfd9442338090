import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onToggle(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether a phone's keyboard takes up part of the screen. Always false in a browser. */
export const useKeyboardOpen = (): boolean => useSyncExternalStore(onToggle, () => Keyboard.isVisible());
