import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Size } from '../geometry/points';

type Outputs = Record<string, { data: Float32Array | BigInt64Array; dims: number[] }>;
type Request = { network: string } & ({ model: Uint8Array } | { planes: Float32Array; dims: number[] });
type Reply = { buffer: ArrayBuffer } & ({ outputs: Outputs } | { error: Error });

/** Writes an image as three planes of floats. */
type Fill = (planes: Float32Array) => void;
export type Network = (size: Size, fill: Fill) => Promise<Outputs>;

/**
 * Runs networks on a pool of threads, one input on each. For inputs as small as ours that is faster than
 * the runtime's own threading, and suffers less when the machine is busy.
 */
export class Runtime {
  private readonly all: InferenceThread[];
  private readonly idle: InferenceThread[];
  private readonly waiting: ((thread: InferenceThread) => void)[] = [];

  constructor(threads: number) {
    // onnxruntime reports usage to its maker unless this is set before it loads.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    this.all = Array.from({ length: threads }, () => new InferenceThread());
    this.idle = [...this.all];
  }

  /** Networks are loaded one after another, before any is run. */
  async load(network: string, model: Uint8Array): Promise<Network> {
    await Promise.all(this.all.map((thread) => thread.load(network, model)));
    return async (size, fill) => {
      const thread =
        this.idle.pop() ?? (await new Promise<InferenceThread>((resolve) => this.waiting.push(resolve)));
      try {
        return await thread.run(network, size, fill);
      } finally {
        const next = this.waiting.shift();
        if (next) next(thread);
        else this.idle.push(thread);
      }
    };
  }
}

class InferenceThread {
  private readonly worker = new Worker(new URL('inferenceThread.mjs', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 1 },
  });
  /** Passed back and forth, since fresh memory for each input costs more than filling it does. */
  private memory = new ArrayBuffer(0);

  async load(network: string, bytes: Uint8Array): Promise<void> {
    const model = new Uint8Array(bytes);
    await this.ask({ network, model }, model.buffer);
  }

  async run(network: string, { width, height }: Size, fill: Fill): Promise<Outputs> {
    const length = 3 * width * height;
    const fits = this.memory.byteLength >= length * Float32Array.BYTES_PER_ELEMENT;
    const planes = fits ? new Float32Array(this.memory, 0, length) : new Float32Array(length);
    fill(planes);
    const { outputs, buffer } = await this.ask(
      { network, planes, dims: [1, 3, height, width] },
      planes.buffer,
    );
    this.memory = buffer;
    return outputs;
  }

  private async ask(request: Request, buffer: ArrayBuffer): Promise<Extract<Reply, { outputs: Outputs }>> {
    // Only a busy thread keeps the process alive.
    this.worker.ref();
    this.worker.postMessage(request, [buffer]);
    const [reply] = (await once(this.worker, 'message')) as [Reply];
    this.worker.unref();
    if ('error' in reply) throw reply.error;
    return reply;
  }
}
