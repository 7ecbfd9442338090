import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Size } from '../geometry/points';

type Outputs = Record<string, { data: Float32Array | BigInt64Array; dims: number[] }>;
type Request = { network: string } & (
  { model: Uint8Array } | { planes: Float32Array<ArrayBuffer>; dims: number[] }
);
type Reply = { outputs: Outputs } | { error: Error };

/** Takes an image as three planes of floats, which move to another thread and cannot be used again. */
export type Network = (planes: Float32Array<ArrayBuffer>, size: Size) => Promise<Outputs>;

/**
 * Runs networks on a pool of threads, one input on each. For inputs as small as ours that is faster than
 * the runtime's own threading, and suffers less when the machine is busy.
 */
export class Runtime {
  private readonly all: Worker[];
  private readonly idle: Worker[];
  private readonly waiting: ((thread: Worker) => void)[] = [];

  constructor(threads: number) {
    // onnxruntime reports usage to its maker unless this is set before it loads.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    this.all = Array.from({ length: threads }, startThread);
    this.idle = [...this.all];
  }

  /** Networks are loaded one after another, before any is run. */
  async load(network: string, model: Uint8Array): Promise<Network> {
    await Promise.all(this.all.map((thread) => ask(thread, { network, model })));
    return async (planes, { width, height }) => {
      const thread = this.idle.pop() ?? (await new Promise<Worker>((resolve) => this.waiting.push(resolve)));
      try {
        return await ask(thread, { network, planes, dims: [1, 3, height, width] });
      } finally {
        const next = this.waiting.shift();
        if (next) next(thread);
        else this.idle.push(thread);
      }
    };
  }
}

function startThread(): Worker {
  return new Worker(new URL('inferenceThread.mjs', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 1 },
  });
}

async function ask(thread: Worker, request: Request): Promise<Outputs> {
  // Only a busy thread keeps the process alive.
  thread.ref();
  thread.postMessage(request, 'planes' in request ? [request.planes.buffer] : []);
  const [reply] = (await once(thread, 'message')) as [Reply];
  thread.unref();
  if ('error' in reply) throw reply.error;
  return reply.outputs;
}
