import { Directory, File, Paths } from 'expo-file-system';
import type { ImageFiles } from './cardCache';

// The cache folder is left out of backups, so no copy of a card outlives the access to it.
const folder = (): Directory => new Directory(Paths.cache, 'card-images');
const nameOf = (key: string): string => `${key}.jpg`;

export const imageFiles: ImageFiles = {
  async open(key, download) {
    const file = new File(folder(), nameOf(key));
    if (!file.exists) {
      const bytes = new Uint8Array(await (await download()).arrayBuffer());
      folder().create({ idempotent: true });
      file.write(bytes);
    }
    return file.uri;
  },

  async keepOnly(keys) {
    const kept = new Set(keys.map(nameOf));
    const files = folder().exists ? folder().list() : [];
    for (const file of files) if (!kept.has(file.name)) file.delete();
  },
};
