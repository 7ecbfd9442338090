import type { Outbox } from '../outbox/outbox';
import type { ItemOf } from '../outbox/tasks';
import type { PhotoStore } from './photoStore';

/** A sent photo stays on show for between one and two of these, until the flattened card takes its place. */
const SWEEP_MS = 60_000;

/** Takes photos into the store and the outbox, and clears away those that are no longer needed. */
export class PhotoIntake {
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    readonly photos: PhotoStore,
    private readonly outbox: Outbox,
  ) {}

  /** Resolves once the capture would survive the app being killed. */
  add(uri: string, input: ItemOf<'capture'>['input']): Promise<void> {
    return this.inTurn(async () => {
      await this.photos.keep(input.id, uri);
      this.outbox.enqueue({ kind: 'capture', input });
    });
  }

  start(): () => void {
    let sentBefore: string[] = [];
    const sweep = async (): Promise<void> => {
      const sent = await this.sentIds();
      await this.erase(sent.filter((id) => sentBefore.includes(id)));
      sentBefore = sent;
    };
    // What one sweep could not remove, the next one does.
    const timer = setInterval(() => sweep().catch(() => {}), SWEEP_MS);
    return () => clearInterval(timer);
  }

  async eraseSent(): Promise<void> {
    await this.erase(await this.sentIds());
  }

  async eraseAll(): Promise<void> {
    await this.erase(await this.inTurn(() => this.photos.ids()));
  }

  private async erase(ids: string[]): Promise<void> {
    for (const id of ids) await this.photos.remove(id);
  }

  private sentIds(): Promise<string[]> {
    return this.inTurn(async () => {
      const ids = await this.photos.ids();
      const unsent = new Set(ids.length > 0 ? this.outbox.stored().map(({ input }) => input.id) : []);
      return ids.filter((id) => !unsent.has(id));
    });
  }

  /** One at a time: this keeps the order of shooting, and a single decoded photo in memory. */
  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => {});
    return result;
  }
}
