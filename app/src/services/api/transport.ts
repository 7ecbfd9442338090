/** A file on the device: a `file:` address on a phone, a `blob:` or `data:` one in a browser. */
export interface LocalFile {
  uri: string;
  mimeType?: string;
}

export interface Upload {
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  file: LocalFile;
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** A file on its way to the user. */
export interface Saving {
  write(bytes: Uint8Array<ArrayBuffer>): void;
  /** Hands it over: to the share sheet on a phone, to the downloads in a browser. */
  finish(): Promise<void>;
  discard(): void;
}

/** How bytes leave and reach the device. */
export interface Transport {
  fetch(request: Request | string, init?: RequestInit): Promise<Response>;
  upload(upload: Upload): Promise<{ status: number; body: string }>;
  save(name: string, mimeType?: string): Saving;
  /** Erases the app's own copies of saved files, where it keeps any. */
  clearSaved?(): void;
}
