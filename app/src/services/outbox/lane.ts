export interface Clock {
  now(): number;
  /** Gives the function that cancels it. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

const FIRST_PAUSE_MS = 1_000;
const LONGEST_PAUSE_MS = 30_000;
// The device's clock may be slow, so a long wait for the server's time is checked now and then.
const LONGEST_LIMIT_MS = 600_000;

/** When the next request of one kind may go out. */
export class Lane {
  sending = false;
  /** Failures since the server last answered. */
  failures = 0;
  /** Set while the server says that a limit has been reached. */
  resumesAt: string | null = null;
  private endPause: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly onReady: () => void,
  ) {}

  get paused(): boolean {
    return this.endPause !== undefined;
  }

  backOff(): void {
    this.resumesAt = null;
    this.pause(Math.min(FIRST_PAUSE_MS * 2 ** this.failures++, LONGEST_PAUSE_MS));
  }

  waitForLimit(resumesAt: string): void {
    const left = Date.parse(resumesAt) - this.clock.now();
    this.failures = 0;
    this.resumesAt = resumesAt;
    this.pause(left > 0 ? Math.min(left, LONGEST_LIMIT_MS) : LONGEST_PAUSE_MS);
  }

  resume(): void {
    this.endPause?.();
    this.endPause = undefined;
  }

  reset(): void {
    this.resume();
    this.failures = 0;
    this.resumesAt = null;
  }

  private pause(ms: number): void {
    this.resume();
    this.endPause = this.clock.after(ms, () => {
      this.endPause = undefined;
      this.onReady();
    });
  }
}
