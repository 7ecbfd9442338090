import { ApiError } from '@inyeon/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, storedSize } from './photoStore';
import type { PhotoStore } from './photoStore';

const EXTENSION = '.jpg';

async function toJpeg(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo is some 50 MB, so a run of 100 cannot wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const whole = await context
      .renderAsync()
      .catch((cause: unknown) => Promise.reject(new ApiError('not_an_image', { cause })));
    held.push(whole);
    const small = await context.resize(storedSize(whole)).renderAsync();
    held.push(small);
    return new File((await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
  } finally {
    for (const each of held) each.release();
  }
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

/** Files in the documents folder, which the system never clears. Its path changes with each iOS update, so none is stored. */
export function openPhotoStore(userId: string): PhotoStore {
  const folder = new Directory(Paths.document, 'captures', userId);
  const fileOf = (id: string): File => new File(folder, id + EXTENSION);

  return {
    async keep(id, uri) {
      const jpeg = await toJpeg(uri);
      folder.create({ intermediates: true, idempotent: true });
      await jpeg.move(fileOf(id));
      // The camera and the picker leave their full-size copy behind.
      if (uri.startsWith(Paths.cache.uri)) deleteIfThere(new File(uri));
    },
    uriOf: async (id) => (fileOf(id).exists ? fileOf(id).uri : null),
    ids: async () => (folder.exists ? folder.list().map(({ name }) => name.replace(EXTENSION, '')) : []),
    remove: async (id) => deleteIfThere(fileOf(id)),
  };
}
