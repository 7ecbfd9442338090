/** Enough to read the smallest print on a card that fills a third of the picture, at a tenth of a camera's bytes. */
export const LONG_SIDE_PIXELS = 2000;
export const JPEG_QUALITY = 0.85;

/** One user's photos that have not been read yet, by capture id. */
export interface PhotoStore {
  /** Stores the image at `uri` as an upright JPEG. Rejects with `not_an_image` if it cannot be decoded. */
  keep(id: string, uri: string): Promise<void>;
  /** An address that can be shown or uploaded until the photo is removed or the app ends. */
  uriOf(id: string): Promise<string | null>;
  ids(): Promise<string[]>;
  remove(id: string): Promise<void>;
}

interface Size {
  width: number;
  height: number;
}

export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONG_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
