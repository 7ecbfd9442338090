import { useCallback } from 'react';
import { useOverlayStore } from './overlays/overlayStore';
import type { Question } from './overlays/overlayStore';

/** `if (await confirm({ title, confirmLabel }))`. Dismissing the dialog answers no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const store = useOverlayStore();
  return useCallback(
    (question) =>
      new Promise((resolve) => {
        function answer(confirmed: boolean): void {
          store.setState({ question: null });
          resolve(confirmed);
        }
        store.getState().question?.answer(false);
        store.setState({ question: { ...question, answer } });
      }),
    [store],
  );
}
