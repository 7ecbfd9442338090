import { isApiError } from '@inyeon/contract';
import type { ApiError } from '@inyeon/contract';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { Lane } from './lane';
import type { Clock } from './lane';
import { LANES, findBlockers, laneOf, untangle, withoutCapture } from './ordering';
import type { LaneName } from './ordering';
import { OutboxItem } from './tasks';
import type { Delivery, Outcome, Task } from './tasks';

export interface OutboxStorage {
  load(): OutboxItem[];
  /** Durable when it returns; throws if the device cannot keep the item. */
  put(item: OutboxItem): void;
  remove(item: OutboxItem): void;
}

export interface OutboxParts {
  storage: OutboxStorage;
  send(item: OutboxItem): Promise<Delivery>;
  clock: Clock;
  newKey(): string;
}

export interface OutboxState {
  /** Oldest first. */
  items: readonly OutboxItem[];
  /** Something is waiting because its last try timed out or met a server fault. */
  stalled: boolean;
  /** When captures go on, while the hourly limit holds them. */
  resumesAt: string | null;
}

/** How long a screen waits for the server before it moves on and leaves the item queued. */
const PATIENCE_MS = 3_000;

const isRefusal = (error: unknown): error is ApiError =>
  isApiError(error) &&
  error.status < 500 &&
  error.status !== 429 &&
  // These are about the session and not the item, which goes out when its user is back.
  !isApiError(error, 'unauthenticated', 'suspended', 'not_approved', 'user_changed');

/** Keeps work on the device until the server has it. Every request is safe to repeat, as the device makes the ids. */
export class Outbox {
  readonly state: StoreApi<OutboxState>;
  private readonly lanes: Record<LaneName, Lane>;
  private readonly waiters = new Map<string, { resolve(outcome: Outcome): void; takesRefusal: boolean }>();
  private readonly listeners = new Set<(delivery: Delivery) => void>();
  private readonly serverFaults = new Map<string, number>();
  private items: readonly OutboxItem[];
  private running = false;

  constructor(private readonly parts: OutboxParts) {
    const lane = (): Lane => new Lane(parts.clock, () => this.advance());
    this.lanes = { cards: lane(), single: lane(), batch: lane() };
    this.items = parts.storage.load().sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    this.state = createStore<OutboxState>(() => ({ items: this.items, stalled: false, resumesAt: null }));
  }

  start(): void {
    this.running = true;
    this.commit(this.items);
    this.advance();
  }

  stop(): void {
    this.running = false;
    for (const name of LANES) this.lanes[name].reset();
    this.advance();
  }

  /** Tries again now, as when the connection is back. The hourly limit still holds. */
  retryNow(): void {
    for (const name of LANES) if (!this.lanes[name].resumesAt) this.lanes[name].resume();
    this.advance();
  }

  /** Keeps a task and sends it when it can. A refusal leaves it under "Needs attention". */
  enqueue(task: Task): void {
    this.add(task);
    this.advance();
  }

  /**
   * Like `enqueue`, but waits a moment for the answer, and a refusal in that time is the caller's to handle.
   * A task that `replaces` a refused item stays in its place if it is refused too.
   */
  async submit<T extends Task>(
    task: T,
    { replaces }: { replaces?: string } = {},
  ): Promise<Outcome<T['kind']>> {
    const key = this.add(task, replaces);
    const cancel = this.parts.clock.after(PATIENCE_MS, () => this.answer(key, { status: 'queued' }));
    const outcome = new Promise<Outcome>((resolve) =>
      this.waiters.set(key, { resolve, takesRefusal: !replaces }),
    );
    this.advance();
    return outcome.finally(cancel) as Promise<Outcome<T['kind']>>;
  }

  drop(key: string): void {
    const item = this.items.find((each) => each.key === key);
    if (!item) return;
    const goesWithIt = (other: OutboxItem): boolean =>
      other === item || (item.kind === 'save' && other.input.id === item.input.id);
    this.commit(
      item.kind === 'capture'
        ? withoutCapture(this.items, item.input.id)
        : this.items.filter((other) => !goesWithIt(other)),
    );
    this.advance();
  }

  /** What the device holds now, which in a browser includes the work of other tabs. */
  stored(): OutboxItem[] {
    return this.parts.storage.load();
  }

  /** Tells of each reply before its item leaves the list, so that a screen never shows neither. */
  onSent(listener: (delivery: Delivery) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private add(task: Task, key = this.parts.newKey()): string {
    const latest = this.items.at(-1);
    const time = Math.max(this.parts.clock.now(), latest ? Date.parse(latest.createdAt) + 1 : 0);
    // Checked as it will be on loading, so that nothing is accepted now and lost at the next launch.
    const item = OutboxItem.parse(
      JSON.parse(JSON.stringify({ ...task, key, createdAt: new Date(time), tried: false, refusal: null })),
    );
    this.commit([...this.items.filter((other) => other.key !== key), item]);
    return key;
  }

  /** Writes before it removes, so that a crash in between repeats work and loses none. */
  private commit(wanted: readonly OutboxItem[]): void {
    const items = untangle(wanted);
    const [stored, kept] = [new Set(this.items), new Set(items.map(({ key }) => key))];
    for (const item of items) if (!stored.has(item)) this.parts.storage.put(item);
    for (const item of stored) if (!kept.has(item.key)) this.parts.storage.remove(item);
    this.items = items;
  }

  private change(key: string, changes: Pick<Partial<OutboxItem>, 'tried' | 'refusal'>): void {
    this.commit(this.items.map((item) => (item.key === key ? { ...item, ...changes } : item)));
  }

  private remove(key: string): void {
    this.commit(this.items.filter((item) => item.key !== key));
  }

  private answer(key: string, outcome: Outcome): void {
    this.waiters.get(key)?.resolve(outcome);
    this.waiters.delete(key);
  }

  private advance(): void {
    const blockers = findBlockers(this.items);
    const waiting = this.items.filter(({ refusal }) => !refusal);
    for (const name of LANES) {
      const ready = waiting.filter((item) => laneOf(item) === name && !blockers.has(item));
      if (this.running) this.sendNext(this.lanes[name], ready);
    }
    for (const item of waiting) {
      const held = !this.running || this.lanes[laneOf(blockers.get(item) ?? item)].paused;
      if (held) this.answer(item.key, { status: 'queued' });
    }
    this.state.setState({
      items: this.items,
      stalled: LANES.some((name) => this.lanes[name].failures > 0),
      resumesAt: this.lanes.single.resumesAt ?? this.lanes.batch.resumesAt,
    });
  }

  private sendNext(lane: Lane, ready: OutboxItem[]): void {
    if (lane.sending) return;
    // An item on which the server fails every time gives way to the others.
    const faults = ({ key }: OutboxItem): number => this.serverFaults.get(key) ?? 0;
    const [next] = ready.sort((a, b) => faults(a) - faults(b));
    if (!next) lane.reset();
    else if (!lane.paused) void this.attempt(lane, next);
  }

  private async attempt(lane: Lane, item: OutboxItem): Promise<void> {
    lane.sending = true;
    try {
      await this.deliver(item);
      lane.reset();
    } catch (error) {
      if (isApiError(error, 'internal'))
        this.serverFaults.set(item.key, (this.serverFaults.get(item.key) ?? 0) + 1);
      if (isApiError(error) && error.data.resumesAt) lane.waitForLimit(error.data.resumesAt);
      else lane.backOff();
    }
    lane.sending = false;
    if (!this.running) lane.reset();
    this.advance();
  }

  private async deliver(item: OutboxItem): Promise<void> {
    if (!item.tried) this.change(item.key, { tried: true });
    const result = await this.parts.send(item).catch((error: unknown) => {
      if (isRefusal(error)) return error;
      throw error;
    });
    // After a sign-out the storage may be another outbox's; that one sends the item again.
    if (!this.running) return;

    if (isApiError(result)) {
      if (this.waiters.get(item.key)?.takesRefusal) this.remove(item.key);
      else this.change(item.key, { refusal: { code: result.code, candidates: result.data.candidates } });
      return this.answer(item.key, { status: 'refused', error: result });
    }
    this.remove(item.key);
    this.answer(item.key, { status: 'sent', reply: result.reply });
    for (const listener of this.listeners) listener(result);
  }
}
