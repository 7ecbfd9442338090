import { ApiError, LIMITS } from '@inyeon/contract';
import type { MediaFile } from '@inyeon/contract';
import { useState } from 'react';
import { useConnection } from '../../services/api/hooks';
import type { PickedFile } from '../../services/files/pickFiles';
import { useSnack } from '../../ui/useSnack';

export interface RunningUpload {
  file: PickedFile;
  progress: number;
  error?: unknown;
  retry(): void;
  cancel(): void;
}

/** Uploads what a picker gives. A file stays in the list until `onStored` has taken it or the user cancels it. */
export function useUploads(): {
  uploads: RunningUpload[];
  upload(picking: Promise<PickedFile[]>, onStored: (file: MediaFile) => unknown): void;
} {
  const connection = useConnection();
  const snack = useSnack();
  const [uploads, setUploads] = useState<RunningUpload[]>([]);

  async function send(file: PickedFile, onStored: (file: MediaFile) => unknown): Promise<void> {
    const controller = new AbortController();
    const update = (change: Partial<RunningUpload>): void =>
      setUploads((all) => all.map((each) => (each.file === file ? { ...each, ...change } : each)));
    const drop = (): void => setUploads((all) => all.filter((each) => each.file !== file));
    controller.signal.addEventListener('abort', drop);
    drop();
    setUploads((all) => [
      ...all,
      { file, progress: 0, retry: () => void send(file, onStored), cancel: () => controller.abort() },
    ]);

    try {
      if ((file.size ?? 0) > LIMITS.fileBytes) throw new ApiError('file_too_large');
      const transfer = {
        signal: controller.signal,
        onProgress: (progress: number): void => update({ progress }),
      };
      await onStored(await connection.upload('uploadMedia', { file, name: file.name }, transfer));
      drop();
    } catch (error) {
      update({ error });
      // The user may have left the screen that shows the list.
      if (!controller.signal.aborted) snack.error(error);
    }
  }

  return {
    uploads,
    upload: (picking, onStored) =>
      void picking.then((files) => files.forEach((file) => void send(file, onStored)), snack.error),
  };
}
