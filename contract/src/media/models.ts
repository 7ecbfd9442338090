import { z } from 'zod';
import { API_PATH } from '../api/route';
import { Id } from '../api/values';

export const MediaKey = Id;

export const MediaFile = z.object({
  key: MediaKey,
  name: z.string(),
  sizeBytes: z.int(),
  isImage: z.boolean(),
});
export type MediaFile = z.infer<typeof MediaFile>;

export const MediaSize = z.enum(['full', 'thumbnail']);
export type MediaSize = z.infer<typeof MediaSize>;

/** A file's address from the server's root, which is the form that `logoUrl`, `bgUrl` and `iconUrl` take. */
export const mediaPath = (key: string, size: MediaSize = 'full'): string =>
  `${API_PATH}/media/${key}${size === 'full' ? '' : `?size=${size}`}`;
