import type { Transport } from './transport';

const SAVING_TIME_MS = 60_000;

export const deviceTransport: Transport = {
  fetch: (request, init) => fetch(request, init),

  // XMLHttpRequest, because fetch does not report an upload's progress.
  async upload({ url, headers, fieldName, file, fields, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append(fieldName, await (await fetch(file.uri, { signal })).blob());

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload was broken off'));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  save(name, type) {
    const parts: BlobPart[] = [];
    return {
      write: (bytes) => parts.push(bytes),
      async finish() {
        const href = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), SAVING_TIME_MS);
      },
      discard: () => parts.splice(0),
    };
  },
};
