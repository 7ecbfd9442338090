import { useEffect, useId } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayStore } from './overlayStore';
import { Snack } from './Snack';

/**
 * Shows the current snack and question, if its layer is the uppermost.
 * A question waits until a `closing` sheet has gone: iOS would dismiss the question and leave the sheet.
 */
export function OverlayOutlet({ closing }: { closing?: boolean }): ReactNode {
  const id = useId();
  const store = useOverlayStore();
  const { snack, question, layers } = useStore(store);

  useEffect(() => {
    store.setState((state) => ({ layers: [...state.layers, id] }));
    return () => store.setState((state) => ({ layers: state.layers.filter((layer) => layer !== id) }));
  }, [store, id]);

  if (layers.at(-1) !== id) return null;
  return (
    <>
      {snack && <Snack message={snack} />}
      {question && !closing && <ConfirmDialog {...question} />}
    </>
  );
}
