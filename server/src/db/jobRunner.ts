import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, makeWorkerUtils, run } from 'graphile-worker';
import type { Runner, RunnerOptions } from 'graphile-worker';
import type { Logger as Log } from 'pino';
import type { Database } from './database';

const RESTART_DELAY_MS = 2_000;

/** A graphile-worker runner that outlives any outage of the database. */
export async function runJobs(
  db: Database,
  log: Log,
  options: RunnerOptions,
): Promise<{ stop(): Promise<void> }> {
  const report = (error: unknown): undefined => void log.error({ error }, 'job queue fault');
  const start = (): Promise<Runner> =>
    run({
      ...options,
      pgPool: db.$client,
      noHandleSignals: true,
      // Only the batched forms retry; otherwise a job that ends during an outage is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      // The queue's own lines quote error messages, which may hold personal data.
      logger: new Logger(() => (level, _message, meta) => level === 'error' && report(meta?.error)),
    });

  let runner: Runner | undefined = await start();
  let stopped = false;
  void (async () => {
    while (!stopped) {
      await runner?.promise.catch(report);
      runner = undefined;
      await sleep(RESTART_DELAY_MS, undefined, { ref: false });
      if (!stopped) runner = await start().catch(report);
    }
  })();

  return {
    async stop() {
      stopped = true;
      await runner?.stop();
    },
  };
}

/** Drops the jobs that killed workers left locked, and that were queued again in their place. */
export async function eraseDeadJobs(db: Database): Promise<void> {
  const utils = await makeWorkerUtils({ pgPool: db.$client });
  await utils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  await utils.release();
}
