import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItemAsync,
} from 'expo-secure-store';

export interface TokenStore {
  load(): string | null;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  load: () => getItem(KEY, OPTIONS),
  save: (token) => setItemAsync(KEY, token, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
