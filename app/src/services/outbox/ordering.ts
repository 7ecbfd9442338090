import { captureIdOf, isCardTask } from './tasks';
import type { ItemOf, OutboxItem, Task } from './tasks';

/** Each lane sends one item at a time, so neither a save nor a single capture waits behind a batch. */
export const LANES = ['cards', 'single', 'batch'] as const;
export type LaneName = (typeof LANES)[number];

export function laneOf(task: Task): LaneName {
  if (task.kind !== 'capture') return 'cards';
  return task.input.batchId ? 'batch' : 'single';
}

/** For each item that must wait its turn, the earlier item about the same card or capture. */
export function findBlockers(items: readonly OutboxItem[]): Map<OutboxItem, OutboxItem> {
  const blockers = new Map<OutboxItem, OutboxItem>();
  const firstAbout = new Map<string, OutboxItem>();
  for (const item of items.filter(({ refusal }) => !refusal)) {
    const subjects = [item.input.id, captureIdOf(item) ?? item.input.id];
    const blocker = subjects.map((id) => firstAbout.get(id)).find(Boolean);
    if (blocker) blockers.set(item, blocker);
    for (const id of subjects) if (!firstAbout.has(id)) firstAbout.set(id, blocker ?? item);
  }
  return blockers;
}

/** A card is still worth saving when its photo will never arrive. */
export function withoutCapture(items: readonly OutboxItem[], captureId: string): OutboxItem[] {
  return items.flatMap((item) => {
    if (captureIdOf(item) !== captureId) return [item];
    return isCardTask(item)
      ? [{ ...item, input: { ...item.input, captureId: undefined } } as OutboxItem]
      : [];
  });
}

function withEditsFolded(items: readonly OutboxItem[], save: ItemOf<'save'>): readonly OutboxItem[] {
  const edits = items.filter(({ kind, input }) => kind === 'edit' && input.id === save.input.id);
  if (edits.length === 0) return items;
  const input = Object.assign({}, save.input, ...edits.map((edit) => edit.input));
  return items
    .filter((item) => !edits.includes(item))
    .map((item) => (item === save ? { ...save, input } : item));
}

/** Settles the work that depends on something which the server will not get. */
export function untangle(items: readonly OutboxItem[]): readonly OutboxItem[] {
  const finishedBy = new Map(
    items.filter(({ kind }) => kind !== 'capture').map((item) => [captureIdOf(item), item.kind]),
  );
  let left = items;
  for (const item of items) {
    if (item.kind === 'save' && item.refusal) left = withEditsFolded(left, item);
  }
  for (const { kind, input, refusal, tried } of items) {
    if (kind !== 'capture' || !finishedBy.has(input.id)) continue;
    if (refusal || (!tried && finishedBy.get(input.id) === 'discard')) left = withoutCapture(left, input.id);
  }
  return left;
}
