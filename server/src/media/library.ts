import { LIMITS } from '@inyeon/contract';
import type { MediaFile } from '@inyeon/contract';
import type { Queries } from '../db/database';
import { found, isAnyOf } from '../db/queries';
import type { Upload } from '../http/upload';
import type { FileStore } from './fileStore';
import type { ImageFacts } from './inspectImage';
import { media } from './tables';
import type { MediaRow } from './tables';

interface Storage {
  db: Queries;
  files: FileStore;
}

interface Uploader {
  id: string;
  companyId: string;
}

// The row comes before its file, so that a crash between the two leaves nothing that the sweep cannot find.
async function register(
  db: Queries,
  uploader: Uploader,
  facts: Pick<MediaRow, 'name' | 'sizeBytes'> & Partial<MediaRow>,
): Promise<MediaRow> {
  return found(
    await db
      .insert(media)
      .values({ ...facts, companyId: uploader.companyId, uploadedBy: uploader.id })
      .returning(),
  );
}

/** An image too large to open safely is kept as a plain file. */
export async function storeUpload(
  { db, files }: Storage,
  uploader: Uploader,
  { path, name, sizeBytes }: Upload,
  image: ImageFacts | null,
): Promise<MediaRow> {
  const row = await register(db, uploader, {
    name,
    sizeBytes,
    ...(image && image.pixels <= LIMITS.photoPixels && image),
  });
  await files.adopt(path, row.key);
  return row;
}

/** Stores a JPEG of our own making, which carries no metadata. */
export async function storeJpeg(
  { db, files }: Storage,
  uploader: Uploader,
  name: string,
  { image, thumbnail }: { image: Uint8Array; thumbnail?: Uint8Array },
): Promise<MediaRow> {
  const row = await register(db, uploader, {
    name,
    sizeBytes: image.length,
    imageType: 'image/jpeg',
    clean: true,
    attached: true,
  });
  await Promise.all([files.write(image, row.key), thumbnail && files.write(thumbnail, row.key, 'thumbnail')]);
  return row;
}

export async function eraseMedia({ db, files }: Storage, keys: string[]): Promise<void> {
  for (const key of keys) await files.remove(key);
  await db.delete(media).where(isAnyOf(media.key, keys));
}

export function toMediaFile({ key, name, sizeBytes, imageType }: MediaRow): MediaFile {
  return { key, name, sizeBytes, isImage: imageType !== null };
}
