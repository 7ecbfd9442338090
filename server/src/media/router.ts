import type { MediaSize } from '@inyeon/contract';
import { download, upload } from '../http/fileRoute';
import type { FileContext, FileHandlers } from '../http/fileRoute';
import { ANY_FILE } from '../http/upload';
import { findReadableMedia } from './holders';
import type { MediaHolder } from './holders';
import { inspectImage } from './inspectImage';
import { storeUpload, toMediaFile } from './library';
import { renditionOf } from './renditions';
import type { MediaRow } from './tables';

// `no-cache` makes a browser ask each time, so that withdrawn access takes effect at once.
const SENDING = {
  dotfiles: 'allow',
  lastModified: false,
  headers: { 'Cache-Control': 'private, no-cache, no-transform' },
} as const;

export async function sendMedia(
  { files, response }: FileContext,
  row: MediaRow,
  size: MediaSize,
): Promise<void> {
  if (!row.imageType)
    return response
      .attachment(row.name)
      .type('application/octet-stream')
      .sendFile(files.pathOf(row.key), SENDING);
  const { path, type } = await renditionOf(files, row, size);
  response.type(type).sendFile(path, SENDING);
}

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

    downloadMedia: download('downloadMedia', async (context, { key, size }) =>
      sendMedia(context, await findReadableMedia(context.db, holders, context.member, key), size),
    ),
  };
}
