import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileName } from './deviceFileName';
import type { Transport } from './transport';

const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

export const deviceTransport: Transport = {
  // The token is the only credential: a cookie would outlive signing out.
  fetch: (request, init) => fetch(request, { ...init, credentials: 'omit' }),

  upload: ({ url, file, fields, onProgress, ...rest }) =>
    new File(file.uri).upload(url, {
      ...rest,
      uploadType: UploadType.MULTIPART,
      // A background session would wait for a network instead of failing.
      sessionType: 'foreground',
      mimeType: file.mimeType,
      parameters: fields,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  save(name, mimeType) {
    const file = new File(downloads(), deviceFileName(name));
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return {
      write: (bytes) => handle.writeBytes(bytes),
      finish() {
        handle.close();
        return shareAsync(file.uri, { mimeType, dialogTitle: name });
      },
      discard() {
        handle.close();
        file.delete();
      },
    };
  },

  clearSaved() {
    if (downloads().exists) downloads().delete();
  },
};
