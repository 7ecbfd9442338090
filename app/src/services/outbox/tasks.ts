import {
  ById,
  CAPTURE_SOURCES,
  Candidate,
  CardEdit,
  ErrorBody,
  Id,
  Instant,
  NewCard,
} from '@inyeon/contract';
import type { ApiError, CaptureJob, Card } from '@inyeon/contract';
import { z } from 'zod';

const Task = z.discriminatedUnion('kind', [
  // The photo itself is in the photo store, under the capture's id.
  z.object({
    kind: z.literal('capture'),
    input: ById.extend({ batchId: Id.optional(), source: z.enum(CAPTURE_SOURCES) }),
  }),
  z.object({ kind: z.literal('discard'), input: ById }),
  z.object({ kind: z.literal('save'), input: NewCard.extend(ById.shape) }),
  z.object({ kind: z.literal('edit'), input: CardEdit, name: z.string() }),
]);
export type Task = z.infer<typeof Task>;
export type TaskKind = Task['kind'];

export const OutboxItem = z
  .object({
    key: z.string(),
    /** Unique within an outbox, so it also gives the order of sending. */
    createdAt: Instant,
    /** It has been sent at least once, so the server may have it even though no reply came. */
    tried: z.boolean(),
    refusal: z.object({ code: ErrorBody.shape.code, candidates: z.array(Candidate).optional() }).nullable(),
  })
  .and(Task);
export type OutboxItem = z.infer<typeof OutboxItem>;
export type ItemOf<Kind extends TaskKind> = Extract<OutboxItem, { kind: Kind }>;

export interface Replies {
  /** Null if it had arrived before and has been discarded since. */
  capture: CaptureJob | null;
  discard: null;
  save: Card;
  edit: Card & { lostFields: string[] };
}

export type Delivery = {
  [Kind in TaskKind]: { kind: Kind; item: ItemOf<Kind>; reply: Replies[Kind] };
}[TaskKind];

export type Outcome<Kind extends TaskKind = TaskKind> =
  { status: 'sent'; reply: Replies[Kind] } | { status: 'refused'; error: ApiError } | { status: 'queued' };

export const isCardTask = <T extends Task>(task: T): task is Extract<T, { kind: 'save' | 'edit' }> =>
  task.kind === 'save' || task.kind === 'edit';

export const captureIdOf = (task: Task): string | undefined =>
  isCardTask(task) ? task.input.captureId : task.input.id;

export type RefusedItem = ItemOf<'save' | 'edit'> & { refusal: NonNullable<OutboxItem['refusal']> };

/** A save or edit that the server refused. A refused photo shows as a failed capture instead. */
export const needsAttention = (item: OutboxItem): item is RefusedItem =>
  isCardTask(item) && item.refusal !== null;
