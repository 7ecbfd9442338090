import type { z } from 'zod';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PersistStorage } from 'zustand/middleware';
import type { DeviceStorage } from './deviceStorage';

/** Declares an object that is kept on the device. */
export interface Stored<State> {
  key: string;
  schema: z.ZodType<State>;
  initial: NoInfer<State>;
}

function persistIn<State>(storage: DeviceStorage, schema: z.ZodType<State>): PersistStorage<State> {
  return {
    getItem(key) {
      const state = storage.read(key, schema);
      return state === undefined ? null : { state };
    },
    setItem: (key, { state }) => storage.write(key, state),
    removeItem: storage.remove,
  };
}

/** A zustand store that starts from the device's copy and writes every change back. */
export function createStoredState<State extends object>(
  storage: DeviceStorage,
  { key, schema, initial }: Stored<State>,
): StoreApi<State> {
  return createStore<State>()(persist(() => initial, { name: key, storage: persistIn(storage, schema) }));
}
