import { RECOGNISE_TASK, requeueStalledCaptures } from './captures/queue';
import { Readers } from './captures/readers';
import type { ReaderOptions } from './captures/readers';
import { recogniseCapture } from './captures/recognise';
import { runJobs } from './db/jobRunner';
import { keepHouse } from './housekeeping';
import type { Services } from './services';

const STALL_CHECK_MS = 2_000;

/** Runs the job queue: recognition, and housekeeping once an hour. */
export async function startWorker(
  services: Services,
  readerCount: number,
  options?: Partial<ReaderOptions>,
): Promise<{ stop(): Promise<void> }> {
  const { db, log } = services;
  const readers = await Readers.start(readerCount, options);

  // Two runners, so that a long erasure never takes a reader's turn.
  const runners = await Promise.all([
    runJobs(db, log, {
      concurrency: readerCount,
      parsedCronItems: [],
      taskList: {
        [RECOGNISE_TASK]: (payload) => recogniseCapture(services, readers, (payload as { id: string }).id),
      },
    }),
    runJobs(db, log, {
      crontab: '17 * * * * housekeeping ?max=1',
      pollInterval: 60_000,
      taskList: { housekeeping: () => keepHouse(services) },
    }),
  ]);

  const stallCheck = setInterval(
    () =>
      requeueStalledCaptures(db).catch((error: unknown) =>
        log.warn({ error }, 'stalled captures were not checked'),
      ),
    STALL_CHECK_MS,
  );

  return {
    async stop() {
      clearInterval(stallCheck);
      await Promise.all(runners.map((runner) => runner.stop()));
      readers.stop();
    },
  };
}
