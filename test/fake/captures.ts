import { randomUUID } from 'node:crypto';
import { ApiError, EMPTY_READING, LIMITS } from '@inyeon/contract';
import type { CaptureJob } from '@inyeon/contract';
import { candidatesFor, matchReasons } from './duplicates';
import { serve } from './procedures';
import { found, now, page } from './world';
import type { World } from './world';

function cannedReading(world: World, serial: number) {
  const reading = world.readings.shift() ?? {
    fields: {
      name: `고객${serial}`,
      companyName: '(주)가람솔테크',
      title: '과장',
      mobile: `+8210${30_000_000 + serial}`,
    },
  };
  return typeof reading === 'string'
    ? { ...EMPTY_READING, state: 'failed' as const, error: reading }
    : { ...EMPTY_READING, ...reading, state: 'review' as const, error: null };
}

function withMatches(world: World, job: CaptureJob): CaptureJob {
  if (job.state !== 'review') return job;
  const first = [...world.captures.values()].find(
    ({ state, fields }) => state === 'review' && matchReasons(fields, job.fields).length > 0,
  );
  const repeatOfId = first && first.id !== job.id ? first.id : null;
  return { ...job, duplicates: candidatesFor(world, job.fields), repeatOfId };
}

export const captureRoutes = {
  upload: serve.uploadCapture.handler(({ context: { world }, input }) => {
    const { id = randomUUID(), batchId = null, source } = input;
    if (world.discardedCaptures.has(id)) throw new ApiError('capture_finished');
    const first = world.captures.get(id);
    if (first) return withMatches(world, first);
    const batch = [...world.captures.values()].filter((job) => batchId && job.batchId === batchId);
    if (batch.length >= LIMITS.batchPhotos) throw new ApiError('batch_full');

    const queued: CaptureJob = {
      ...EMPTY_READING,
      id,
      batchId,
      source,
      state: 'queued',
      error: null,
      imageKey: randomUUID(),
      duplicates: [],
      repeatOfId: null,
      cardId: null,
      shareRequest: null,
      createdAt: now(),
    };
    const serial = world.captures.size + world.discardedCaptures.size + 1;
    world.captures.set(id, { ...queued, ...cannedReading(world, serial) });
    return queued;
  }),

  list: serve.captures.list.handler(({ context: { world }, input }) => {
    const jobs = [...world.captures.values()];
    const open = new Set(
      jobs.filter(({ state }) => state !== 'saved').map(({ id, batchId }) => batchId ?? id),
    );
    const wanted = jobs.filter(({ id, batchId }) =>
      input.batchId ? batchId === input.batchId : open.has(batchId ?? id),
    );
    return page(
      wanted.map((job) => withMatches(world, job)),
      input,
    );
  }),

  get: serve.captures.get.handler(({ context: { world }, input }) =>
    withMatches(world, found(world.captures.get(input.id))),
  ),

  retry: serve.captures.retry.handler(({ context: { world }, input }) => {
    const job = found(world.captures.get(input.id));
    if (job.state !== 'failed') return withMatches(world, job);
    world.captures.set(job.id, {
      ...job,
      ...cannedReading(world, [...world.captures.keys()].indexOf(job.id) + 1),
    });
    return { ...job, state: 'queued' as const, error: null };
  }),

  discard: serve.captures.discard.handler(({ context: { world }, input: { id } }) => {
    if (!world.discardedCaptures.has(id) && found(world.captures.get(id)).state !== 'saved') {
      world.captures.delete(id);
      world.discardedCaptures.add(id);
    }
    return {};
  }),
};
