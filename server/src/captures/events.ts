import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';
import { captures } from './tables';

const CHANNEL = 'capture_read';
const CLOSING = Symbol('closing');
// A notice can be lost with its connection, so a waiter also looks again by itself.
const LOOK_AGAIN_MS = 1_000;

/** Returning this from a statement that changes a capture wakes its waiters in every process. */
export const announcement = sql`pg_notify(${CHANNEL}, ${captures.id}::text)`;

export class CaptureEvents {
  private readonly notices = new EventEmitter().setMaxListeners(0);
  private listener: Promise<PoolClient> | undefined;
  private closed = false;

  constructor(private readonly pool: Pool) {}

  /** Looks at a capture until `isDone` accepts it or the time runs out, and gives what it saw last. */
  async watch<Seen>(
    id: string,
    ms: number,
    look: () => Promise<Seen>,
    isDone: (seen: Seen) => boolean,
  ): Promise<Seen> {
    if (ms <= 0 || this.closed) return look();
    const deadline = Date.now() + ms;
    await this.listen();

    let wake = (): void => undefined;
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const timer = setTimeout(wake, Math.min(ms, LOOK_AGAIN_MS));
    this.notices.on(id, wake).on(CLOSING, wake);
    try {
      const seen = await look();
      if (isDone(seen)) return seen;
      await woken;
    } finally {
      clearTimeout(timer);
      this.notices.off(id, wake).off(CLOSING, wake);
    }
    return this.watch(id, deadline - Date.now(), look, isDone);
  }

  async close(): Promise<void> {
    this.closed = true;
    this.notices.emit(CLOSING);
    await this.hangUp();
  }

  private async listen(): Promise<void> {
    if (this.listener) return;
    this.listener = this.pool.connect();
    try {
      const client = await this.listener;
      client
        .on('notification', ({ payload = '' }) => this.notices.emit(payload))
        .once('error', () => this.hangUp());
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await this.hangUp();
      throw error;
    }
  }

  private async hangUp(): Promise<void> {
    const listener = this.listener;
    this.listener = undefined;
    (await listener?.catch(() => undefined))?.release(true);
  }
}
