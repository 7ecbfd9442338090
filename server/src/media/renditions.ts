import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { ApiError, LIMITS } from '@inyeon/contract';
import type { MediaSize } from '@inyeon/contract';
import AsyncLock from 'async-lock';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { TYPESCRIPT_FLAGS } from '../typescriptFlags';
import type { FileStore } from './fileStore';
import { HEIC_TYPES } from './inspectImage';
import type { MediaRow } from './tables';

const THUMBNAIL_PIXELS = 480;
const HEIC_SCRIPT = fileURLToPath(new URL('./heicToJpeg.ts', import.meta.url));

// Each file is opened once, so libvips' cache would only hold memory and descriptors.
sharp.cache(false);

// A decoded photo takes hundreds of megabytes, and a page of thumbnails asks for many at once.
const whenDecoderIsFree = pLimit(2);
const onceForEachPath = new AsyncLock({ maxPending: Infinity });

export interface Rendition {
  path: string;
  type: string;
}

const isHeic = (row: MediaRow): boolean => HEIC_TYPES.includes(row.imageType ?? '');
const formatOf = (row: MediaRow): 'jpeg' | 'png' =>
  row.imageType === 'image/jpeg' || isHeic(row) ? 'jpeg' : 'png';

async function heicToJpeg(path: string): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: LIMITS.fileBytes, timeout: 60_000 } as const;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...TYPESCRIPT_FLAGS, HEIC_SCRIPT, path],
    options,
  );
  return stdout;
}

async function render(files: FileStore, row: MediaRow, size: MediaSize): Promise<Buffer> {
  if (isHeic(row) && size === 'full') return whenDecoderIsFree(heicToJpeg, files.pathOf(row.key));
  const source = isHeic(row) ? (await renditionOf(files, row, 'full')).path : files.pathOf(row.key);
  const image = sharp(source, { autoOrient: true, failOn: 'none' });
  if (size === 'thumbnail')
    image.resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true });
  return (formatOf(row) === 'jpeg' ? image.jpeg({ quality: 88 }) : image.png()).toBuffer();
}

/** An image as it may be shown: upright, without metadata, in a format that browsers open. Made on first use. */
export async function renditionOf(files: FileStore, row: MediaRow, size: MediaSize): Promise<Rendition> {
  if (!row.imageType) throw new ApiError('not_an_image');
  if (row.clean && size === 'full') return { path: files.pathOf(row.key), type: row.imageType };

  const path = files.pathOf(row.key, size);
  await onceForEachPath.acquire(path, async () => {
    if (existsSync(path)) return;
    const bytes = await render(files, row, size).catch(() => Promise.reject(new ApiError('not_an_image')));
    await files.write(bytes, row.key, size);
  });
  return { path, type: `image/${formatOf(row)}` };
}
