import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';

/** The format of stored values. A release that changes one raises this and converts older values in `read`. */
const VERSION = 1;
const Envelope = z.object({ version: z.literal(VERSION), value: z.unknown() });

export interface DeviceStorage {
  /** Undefined if nothing is stored or it does not fit the schema; what is stored is then left as it is. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  /** Durable when it returns. Throws if the device has no room. */
  write(key: string, value: unknown): void;
  remove(key: string): void;
  keys(prefix?: string): string[];
  clear(): void;
}

function parseJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

export function openStorage(id: string): DeviceStorage {
  const store = createMMKV({ id });
  return {
    read<Value>(key: string, schema: z.ZodType<Value>) {
      const stored = Envelope.safeParse(parseJson(store.getString(key)));
      return stored.success ? schema.safeParse(stored.data.value).data : undefined;
    },
    write: (key, value) => store.set(key, JSON.stringify({ version: VERSION, value })),
    remove: (key) => store.remove(key),
    keys: (prefix = '') => store.getAllKeys().filter((key) => key.startsWith(prefix)),
    clear: () => store.clearAll(),
  };
}

export interface UserStorage {
  /** What the user made, such as unsent work and drafts. It waits for them until they delete their account. */
  work: DeviceStorage;
  /** Copies of the server's data, cleared when the session ends. */
  cache: DeviceStorage;
}

/** A user id stands for one account in one company. */
export const openUserStorage = (userId: string): UserStorage => ({
  work: openStorage(`work-${userId}`),
  cache: openStorage(`cache-${userId}`),
});
