import { createContext, use } from 'react';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { provided } from '../../services/provided';
import type { Action } from '../Section';

export interface SnackMessage {
  title: string;
  text?: string;
  kind?: 'good' | 'info' | 'bad';
  action?: Action;
}

export interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Overlays {
  snack: SnackMessage | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** The page, then each open sheet. Only the last can show anything above the rest. */
  layers: string[];
}

export const createOverlayStore = (): StoreApi<Overlays> =>
  createStore<Overlays>(() => ({ snack: null, question: null, layers: [] }));

export const isSheetOpen = (store: StoreApi<Overlays>): boolean => store.getState().layers.length > 1;

export const OverlayContext = createContext<StoreApi<Overlays> | null>(null);

export const useOverlayStore = (): StoreApi<Overlays> => provided(use(OverlayContext));
