import { ApiError } from '@inyeon/contract';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { JPEG_QUALITY, storedSize } from './photoStore';
import type { PhotoStore } from './photoStore';

function loadImage(file: Blob): Promise<HTMLImageElement> {
  const uri = URL.createObjectURL(file);
  return new Promise<HTMLImageElement>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new ApiError('not_an_image'));
    image.src = uri;
  }).finally(() => URL.revokeObjectURL(uri));
}

async function toJpeg(uri: string): Promise<Blob> {
  const original = await (await fetch(uri)).blob();
  const image = await loadImage(original);
  const { width, height } = storedSize(image);
  if (original.type === 'image/jpeg' && width === image.width) return original;

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would put dark print on black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export function openPhotoStore(userId: string): PhotoStore {
  const store = createStore(`inyeon-captures-${userId}`, 'photos');
  const addresses = new Map<string, string>();

  return {
    async keep(id, uri) {
      const jpeg = await toJpeg(uri);
      await set(id, jpeg, store);
      addresses.set(id, URL.createObjectURL(jpeg));
    },
    async uriOf(id) {
      const stored = addresses.has(id) ? undefined : await get<Blob>(id, store);
      if (stored && !addresses.has(id)) addresses.set(id, URL.createObjectURL(stored));
      return addresses.get(id) ?? null;
    },
    ids: () => keys<string>(store),
    async remove(id) {
      URL.revokeObjectURL(addresses.get(id) ?? '');
      addresses.delete(id);
      await del(id, store);
    },
  };
}
