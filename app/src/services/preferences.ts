import { getLocales } from 'expo-localization';
import { createContext, use } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { provided } from './provided';
import type { DeviceStorage } from './storage/deviceStorage';
import { createStoredState } from './storage/storedState';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['ko', 'en'] as const;

const Preferences = z.object({ appearance: z.enum(APPEARANCES), language: z.enum(LANGUAGES) });
export type Preferences = z.infer<typeof Preferences>;

export function createPreferences(storage: DeviceStorage): StoreApi<Preferences> {
  const language = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
  return createStoredState(storage, {
    key: 'preferences',
    schema: Preferences,
    initial: { appearance: 'system', language },
  });
}

export const PreferencesContext = createContext<StoreApi<Preferences> | null>(null);

/** Choices that belong to the device, whoever is signed in. */
export function usePreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const store = provided(use(PreferencesContext));
  return [useStore(store), store.setState];
}
