import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MediaSize } from '@inyeon/contract';
import { StartError } from '../startError';

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** Files by key, each with its renditions beside it. A file appears whole and durable, or not at all. */
export class FileStore {
  /** Where files are written before they are moved into place. */
  readonly incoming: string;

  private constructor(private readonly root: string) {
    this.incoming = join(root, 'incoming');
  }

  static async open(root: string): Promise<FileStore> {
    const store = new FileStore(root);
    await mkdir(store.incoming, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
      throw new StartError(`MEDIA_DIR: cannot write to ${root} (${error.code}).`);
    });
    return store;
  }

  pathOf(key: string, rendition?: MediaSize): string {
    return join(this.root, key.slice(0, 2), rendition ? `${key}.${rendition}` : key);
  }

  async adopt(source: string, key: string, rendition?: MediaSize): Promise<void> {
    const path = this.pathOf(key, rendition);
    const [madeFolder] = await Promise.all([mkdir(dirname(path), { recursive: true }), flush(source)]);
    await rename(source, path);
    await Promise.all([flush(dirname(path)), madeFolder && flush(this.root)]);
  }

  async write(bytes: Uint8Array, key: string, rendition?: MediaSize): Promise<void> {
    const draft = join(this.incoming, randomUUID());
    await writeFile(draft, bytes);
    await this.adopt(draft, key, rendition);
  }

  async remove(key: string): Promise<void> {
    await Promise.all(
      [undefined, ...MediaSize.options].map((rendition) => rm(this.pathOf(key, rendition), { force: true })),
    );
  }

  /** Removes what a killed process left half written. */
  async clearIncoming(before: Date): Promise<void> {
    for (const name of await readdir(this.incoming)) {
      const path = join(this.incoming, name);
      const info = await stat(path).catch(() => null);
      if (info && info.mtime < before) await rm(path, { force: true });
    }
  }
}
