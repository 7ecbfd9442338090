import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

const BROWSER_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
export const HEIC_TYPES = ['image/heic', 'image/heif'];

export interface ImageFacts {
  imageType: string;
  clean: boolean;
  pixels: number;
}

/** Reads a raster image's header, whatever the file is called. Anything else, SVG included, gives null. */
export async function inspectImage(path: string): Promise<ImageFacts | null> {
  try {
    const imageType = (await fileTypeFromFile(path))?.mime ?? '';
    if (![...BROWSER_TYPES, ...HEIC_TYPES].includes(imageType)) return null;
    const { width, height, exif, xmp, iptc, comments } = await sharp(path, {
      limitInputPixels: false,
    }).metadata();
    const clean = BROWSER_TYPES.includes(imageType) && !(exif ?? xmp ?? iptc ?? comments);
    return { imageType, clean, pixels: width * height };
  } catch {
    return null;
  }
}
