import { EMPTY_READING } from '@inyeon/contract';
import type { CaptureFailure, CaptureJob } from '@inyeon/contract';
import { captureIdOf, isCardTask } from '../outbox/tasks';
import type { ItemOf, OutboxItem } from '../outbox/tasks';

/** A capture wherever it is. While it is `onDevice` the server does not have it, and `imageKey` names nothing. */
export type Capture = CaptureJob & { onDevice?: true };

export const isUnread = ({ state }: CaptureJob): boolean =>
  state === 'queued' || state === 'uploading' || state === 'recognising';

function failureOf({ refusal }: OutboxItem): CaptureFailure | null {
  if (!refusal) return null;
  return refusal.code === 'not_an_image' || refusal.code === 'image_too_large'
    ? refusal.code
    : 'reader_failed';
}

function fromOutbox(item: ItemOf<'capture'>): Capture {
  const error = failureOf(item);
  const sending = item.tried ? 'uploading' : 'queued';
  return {
    ...EMPTY_READING,
    ...item.input,
    batchId: item.input.batchId ?? null,
    state: error ? 'failed' : sending,
    error,
    imageKey: item.input.id,
    duplicates: [],
    repeatOfId: null,
    cardId: null,
    shareRequest: null,
    createdAt: item.createdAt,
    onDevice: true,
  };
}

/** The server's captures and then the device's, as they will be once the outbox is empty. */
export function withUnsent(jobs: readonly CaptureJob[], unsent: readonly OutboxItem[]): Capture[] {
  const captures = new Map<string, Capture>(jobs.map((job) => [job.id, job]));
  for (const item of unsent) {
    const capture = captures.get(captureIdOf(item) ?? '');
    if (item.kind === 'capture' && !capture) captures.set(item.input.id, fromOutbox(item));
    if (!capture || item.refusal) continue;
    if (item.kind === 'discard') captures.delete(capture.id);
    if (isCardTask(item)) captures.set(capture.id, savedAs(capture, item.input));
  }
  return [...captures.values()];
}

export function savedAs<Job extends CaptureJob>(job: Job, card: { id: string }): Job {
  return { ...job, state: 'saved', error: null, cardId: card.id };
}

/** The next capture to review after `id`, in the order of shooting. It never goes back to one that was skipped. */
export function nextToReview(captures: readonly Capture[], id?: string): Capture | undefined {
  const after = captures.findIndex((capture) => capture.id === id);
  return captures.slice(after + 1).find(({ state }) => state === 'review');
}
