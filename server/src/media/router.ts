import { download, upload } from '../http/fileRoute';
import type { FileHandlers } from '../http/fileRoute';
import { ANY_FILE } from '../http/upload';
import { findReadableMedia } from './holders';
import type { MediaHolder } from './holders';
import { inspectImage } from './inspectImage';
import { storeUpload, toMediaFile } from './library';
import { renditionOf } from './renditions';

// `no-cache` makes a browser ask each time, so that withdrawn access takes effect at once.
const SENDING = {
  dotfiles: 'allow',
  lastModified: false,
  headers: { 'Cache-Control': 'private, no-cache, no-transform' },
} as const;

export function mediaFileHandlers(
  holders: MediaHolder[],
): Pick<FileHandlers, 'uploadMedia' | 'downloadMedia'> {
  return {
    uploadMedia: upload('uploadMedia', ANY_FILE, async (context, file, { name }) => {
      const row = await storeUpload(
        context,
        context.member,
        { ...file, name: name || file.name },
        await inspectImage(file.path),
      );
      return { ...toMediaFile(row), imageKey: row.key };
    }),

    downloadMedia: download('downloadMedia', async ({ db, files, member, response }, { key, size }) => {
      const row = await findReadableMedia(db, holders, member, key);
      if (!row.imageType)
        return response
          .attachment(row.name)
          .type('application/octet-stream')
          .sendFile(files.pathOf(key), SENDING);
      const { path, type } = await renditionOf(files, row, size);
      response.type(type).sendFile(path, SENDING);
    }),
  };
}
