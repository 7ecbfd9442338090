import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { ImageFiles } from './cardCache';

const store = createStore('inyeon-card-images', 'images');
const urls = new Map<string, string>();

export const imageFiles: ImageFiles = {
  async open(key, download) {
    let image = await get<Blob>(key, store);
    if (!image) {
      image = await (await download()).blob();
      // A full disk costs the offline copy, not the picture on screen.
      await set(key, image, store).catch(() => undefined);
    }
    const url = urls.get(key) ?? URL.createObjectURL(image);
    urls.set(key, url);
    return url;
  },

  async keepOnly(kept) {
    for (const [key, url] of urls) {
      if (kept.includes(key)) continue;
      URL.revokeObjectURL(url);
      urls.delete(key);
    }
    const stored = await keys<string>(store);
    await delMany(
      stored.filter((key) => !kept.includes(key)),
      store,
    );
  },
};
