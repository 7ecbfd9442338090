import { Worker } from 'node:worker_threads';
import type { Size } from '../geometry/points';
import { bestOf } from '../statistics';

type Output = { data: Float32Array | BigInt64Array; dims: number[] };
type Outputs = Record<string, Output>;
type Request = { network: string } & (
  { model: Uint8Array } | { planes: Float32Array<ArrayBuffer>; dims: number[] }
);
type Reply = { outputs: Outputs } | { error: Error };

/** Takes an image as planes of floats, which move to another thread and cannot be used again. */
export type Network = (planes: Float32Array<ArrayBuffer>, size: Size) => Promise<Outputs>;

/**
 * Runs networks on a pool of threads, one input on each. For inputs as small as ours that is faster than
 * the runtime's own threading, and suffers less when the machine is busy.
 */
export class Runtime {
  private readonly threads: Thread[];

  constructor(threads: number) {
    // onnxruntime reports usage to its maker unless this is set before it loads.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    this.threads = Array.from({ length: threads }, () => new Thread());
  }

  /** Networks are loaded one after another, before any is run. */
  async load(network: string, model: Uint8Array): Promise<Network> {
    await Promise.all(this.threads.map((thread) => thread.ask({ network, model })));
    return (planes, { width, height }) => {
      const dims = [1, planes.length / (width * height), height, width];
      return bestOf(this.threads, ({ backlog }) => -backlog)!.ask({ network, planes, dims });
    };
  }
}

export function rowsOf({ data, dims }: Output): Float32Array[] {
  const size = dims.at(-1)!;
  return Array.from({ length: data.length / size }, (_, row) =>
    (data as Float32Array).subarray(row * size, (row + 1) * size),
  );
}

/** Requests wait in the thread, which answers them in turn, so it works on while the main thread is busy. */
class Thread {
  /** How many floats it has yet to work through. */
  backlog = 0;
  private readonly waiting: { resolve(reply: Reply): void; reject(error: Error): void }[] = [];
  private readonly worker = new Worker(new URL('inferenceThread.mjs', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 1 },
  })
    .on('message', (reply: Reply) => this.waiting.shift()!.resolve(reply))
    .on('error', (error) => this.waiting.splice(0).forEach(({ reject }) => reject(error)));

  async ask(request: Request): Promise<Outputs> {
    const planes = 'planes' in request ? request.planes : new Float32Array();
    const { length } = planes;
    this.backlog += length;
    // Only a busy thread keeps the process alive.
    this.worker.ref();
    this.worker.postMessage(request, [planes.buffer]);
    const reply = await new Promise<Reply>((resolve, reject) => this.waiting.push({ resolve, reject }));
    this.backlog -= length;
    if (this.waiting.length === 0) this.worker.unref();
    if ('error' in reply) throw reply.error;
    return reply.outputs;
  }
}
