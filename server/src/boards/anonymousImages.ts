import { ApiError } from '@inyeon/contract';
import sharp from 'sharp';
import type { UserRow } from '../company/tables';
import { storeJpeg } from '../media/library';
import { renditionOf } from '../media/renditions';
import type { MediaRow } from '../media/tables';
import type { Services } from '../services';

const LONG_SIDE = 2000;

/** Copies of the images with nothing but their pixels: a name, a camera's size or its encoder could tell the author. */
export async function anonymousCopies(
  services: Services,
  author: UserRow,
  files: MediaRow[],
): Promise<MediaRow[]> {
  if (files.some((file) => !file.imageType)) throw new ApiError('images_only');
  const copies: MediaRow[] = [];
  for (const file of files) {
    const { path } = await renditionOf(services.files, file, 'full');
    const image = await sharp(path)
      .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer()
      .catch(() => Promise.reject(new ApiError('not_an_image')));
    copies.push(await storeJpeg(services, author, `image-${copies.length + 1}.jpg`, { image }));
  }
  return copies;
}
