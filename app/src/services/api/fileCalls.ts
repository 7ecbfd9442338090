import { API_PATH, ApiError, fileRoutes } from '@inyeon/contract';
import type { InferContractRouterInputs, InferContractRouterOutputs } from '@orpc/contract';
import { attempt } from './line';
import type { Line } from './line';
import type { LocalFile } from './transport';

type Inputs = InferContractRouterInputs<typeof fileRoutes>;
type Outputs = InferContractRouterOutputs<typeof fileRoutes>;
type Route = keyof typeof fileRoutes;
type WithLocalFile<Input> = { [Key in keyof Input]: Input[Key] extends Blob ? LocalFile : Input[Key] };

interface Transfer {
  /** From 0 to 1. A download of unknown length reports nothing. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The contract's `fileRoutes`, called by name. */
export interface FileCalls {
  upload<Name extends Route>(
    route: Name,
    input: WithLocalFile<Inputs[Name]>,
    transfer?: Transfer,
  ): Promise<Outputs[Name]>;
  /** Streams a file to the device, and hands it to the user under `name`. */
  download<Name extends Route>(
    route: Name,
    input: Inputs[Name],
    transfer: Transfer & { name: string },
  ): Promise<void>;
  /** A successful response, whose body the caller reads. */
  fetchFile<Name extends Route>(route: Name, input: Inputs[Name]): Promise<Response>;
}

const isFile = (value: unknown): value is LocalFile => typeof value === 'object' && value !== null;

function locate(line: Line, route: Route, input: unknown): { url: string; fields: Record<string, string> } {
  const given = Object.entries(input ?? {}).filter(([, value]) => value != null && !isFile(value));
  const fields = new Map(given.map(([name, value]) => [name, String(value)]));
  const path = fileRoutes[route]['~orpc'].route.path?.replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = encodeURIComponent(fields.get(name) ?? '');
    fields.delete(name);
    return value;
  });
  return { url: `${line.serverUrl}${API_PATH}${path}`, fields: Object.fromEntries(fields) };
}

async function open(line: Line, route: Route, input: unknown, signal: AbortSignal): Promise<Response> {
  const { url, fields } = locate(line, route, input);
  const response = await line.transport.fetch(`${url}?${new URLSearchParams(fields)}`, {
    headers: line.headers,
    signal,
  });
  if (!response.ok) throw ApiError.fromBody(await response.json());
  return response;
}

async function eachChunk(response: Response, take: (bytes: Uint8Array<ArrayBuffer>) => void): Promise<void> {
  const reader = response.body?.getReader();
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) take(chunk.value);
}

export const createFileCalls = (line: Line): FileCalls => ({
  upload: (route, input, { onProgress, signal: cancel } = {}) =>
    attempt(line, cancel, async (signal, alive) => {
      const [fieldName, file] = Object.entries(input ?? {}).find(([, value]) => isFile(value)) as [
        string,
        LocalFile,
      ];
      const { status, body } = await line.transport.upload({
        ...locate(line, route, input),
        headers: line.headers,
        fieldName,
        file,
        signal,
        onProgress(fraction) {
          alive();
          onProgress?.(fraction);
        },
      });
      if (status >= 300) throw ApiError.fromBody(JSON.parse(body));
      return JSON.parse(body);
    }),

  async download(route, input, { name, onProgress, signal: cancel }) {
    const received = await attempt(line, cancel, async (signal, alive) => {
      const response = await open(line, route, input, signal);
      const length = Number(response.headers.get('content-length'));
      const saving = line.transport.save(name, response.headers.get('content-type') ?? undefined);
      let written = 0;
      await eachChunk(response, (bytes) => {
        alive();
        saving.write(bytes);
        written += bytes.length;
        if (length) onProgress?.(written / length);
      }).catch((error: unknown) => {
        saving.discard();
        throw error;
      });
      return saving;
    });
    await received.finish();
  },

  fetchFile: (route, input) => attempt(line, undefined, (signal) => open(line, route, input, signal)),
});
