import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, getPriority, setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { RecognitionFailure } from '@inyeon/contract';
import type { RecognisedCard } from '@inyeon/recognition';
import { RECOGNISER_ENVIRONMENT, RECOGNISER_FLAGS } from '@inyeon/recognition/environment';
import { LoggableError } from '../log';
import { TYPESCRIPT_FLAGS } from '../typescriptFlags';

export type ReaderAnswer = { card: RecognisedCard } | { failure: RecognitionFailure };

export interface ReaderOptions {
  script: string;
  /** A reader that takes longer over one photo is killed. */
  timeoutMs: number;
}

const DEFAULTS: ReaderOptions = {
  script: fileURLToPath(new URL('./readerProcess.ts', import.meta.url)),
  timeoutMs: 20_000,
};
// Each thread holds its own copy of the networks.
const MOST_THREADS = 2;
// A batch keeps every core busy, and other requests should not queue behind it.
const NICENESS = 10;

class Reader {
  readonly ready: Promise<unknown>;
  private readonly child: ChildProcess;
  private readonly life = new AbortController();

  constructor(script: string, threads: number) {
    this.child = fork(script, [String(threads)], {
      execArgv: [...TYPESCRIPT_FLAGS, ...RECOGNISER_FLAGS],
      env: { ...process.env, ...RECOGNISER_ENVIRONMENT },
      serialization: 'advanced',
    });
    if (this.child.pid) setPriority(this.child.pid, Math.max(getPriority(), NICENESS));
    this.child.on('error', (error) => this.life.abort(error));
    this.child.on('exit', (code, signal) =>
      this.life.abort(new LoggableError(`The reader ended with ${signal ?? code}`)),
    );
    this.ready = this.nextMessage();
    // Whoever next uses this reader hears of a failed start.
    this.ready.catch(() => undefined);
  }

  get dead(): boolean {
    return this.life.signal.aborted;
  }

  async read(path: string, timeoutMs: number): Promise<ReaderAnswer> {
    await this.ready;
    const timer = setTimeout(() => this.kill(), timeoutMs);
    this.child.send(path);
    return this.nextMessage<ReaderAnswer>().finally(() => clearTimeout(timer));
  }

  kill(): void {
    this.child.kill('SIGKILL');
  }

  private async nextMessage<Message>(): Promise<Message> {
    const [message] = await once(this.child, 'message', { signal: this.life.signal });
    return message;
  }
}

/** Warm recognisers, one for each job that may run at once. A dead one is replaced. */
export class Readers {
  private readonly idle: Reader[];

  private constructor(
    private readonly count: number,
    private readonly options: ReaderOptions,
  ) {
    this.idle = Array.from({ length: count }, () => this.living());
  }

  static async start(count: number, options?: Partial<ReaderOptions>): Promise<Readers> {
    const readers = new Readers(count, { ...DEFAULTS, ...options });
    await Promise.all(readers.idle.map((reader) => reader.ready));
    return readers;
  }

  /** Rejects if the reader dies or hangs. */
  async read(path: string): Promise<ReaderAnswer> {
    const reader = this.living(this.idle.pop());
    try {
      return await reader.read(path, this.options.timeoutMs);
    } finally {
      this.idle.push(this.living(reader));
    }
  }

  stop(): void {
    for (const reader of this.idle) reader.kill();
  }

  private living(reader?: Reader): Reader {
    if (reader && !reader.dead) return reader;
    return new Reader(
      this.options.script,
      Math.min(MOST_THREADS, Math.ceil(availableParallelism() / this.count)),
    );
  }
}
