import type { SeenCard } from '@inyeon/contract';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceStorage } from '../storage/deviceStorage';
import { CachedCards, NOTHING_CACHED, withCards, withImage, withoutAccess } from './cachedCards';
import type { LostAccess, SeenIn } from './cachedCards';

export interface ImageFiles {
  /** A local address for the image, which is downloaded and stored if it is not on the device. */
  open(key: string, download: () => Promise<Response>): Promise<string>;
  keepOnly(keys: string[]): Promise<void>;
}

interface Dependencies {
  storage: DeviceStorage;
  images: ImageFiles;
  downloadImage(key: string): Promise<Response>;
}

export interface CacheState extends CachedCards {
  /** Cards known to be deleted, which a page fetched earlier may still list. */
  goneIds: ReadonlySet<string>;
}

const KEY = 'cards';
const WRITE_DELAY_MS = 500;

/** The latest that this device has heard of each card. Screens read through it, online or not. */
export class CardCache {
  readonly store: StoreApi<CacheState>;
  private pendingWrite?: ReturnType<typeof setTimeout>;
  private erased = false;

  constructor(private readonly device: Dependencies) {
    this.store = createStore<CacheState>(() => ({
      ...(device.storage.read(KEY, CachedCards) ?? NOTHING_CACHED),
      goneIds: new Set(),
    }));
    // The app may have ended between storing an image and recording it.
    void device.images.keepOnly(this.store.getState().imageKeys);
  }

  /** The cards whose details are on this device. */
  openIds(): string[] {
    return this.store.getState().entries.flatMap(({ card }) => (card.locked ? [] : card.id));
  }

  keep(cards: SeenCard[], seenIn?: SeenIn): void {
    const wasOpen = new Set(this.openIds());
    const goneIds = new Set(this.store.getState().goneIds);
    for (const { id } of cards) goneIds.delete(id);
    this.change({ ...withCards(this.store.getState(), cards, seenIn), goneIds });
    if (cards.some((card) => card.locked && wasOpen.has(card.id))) this.write();
  }

  keepCounts(counts: CachedCards['counts']): void {
    this.change({ counts });
  }

  withdraw({ locked = [], gone = [] }: LostAccess): void {
    if (locked.length + gone.length === 0) return;
    const state = this.store.getState();
    this.change({ ...withoutAccess(state, { locked, gone }), goneIds: new Set([...state.goneIds, ...gone]) });
    this.write();
  }

  /** A card's image as a file on phones, or a blob in a browser. */
  async loadImage(key: string): Promise<string> {
    this.change(withImage(this.store.getState(), key));
    const uri = await this.device.images.open(key, () => this.device.downloadImage(key));
    // Access may have been withdrawn during the download.
    this.writeSoon();
    return uri;
  }

  /** For good: an answer that is still on its way is not kept either. */
  erase(): void {
    this.erased = true;
    this.store.setState(NOTHING_CACHED);
    this.write();
  }

  private change(state: Partial<CacheState>): void {
    if (!this.erased) this.store.setState(state);
    this.writeSoon();
  }

  private writeSoon(): void {
    this.pendingWrite ??= setTimeout(() => this.write(), WRITE_DELAY_MS);
  }

  private write(): void {
    clearTimeout(this.pendingWrite);
    this.pendingWrite = undefined;
    const { entries, imageKeys, counts } = this.store.getState();
    void this.device.images.keepOnly(imageKeys);
    // Removed first, so that a write which fails leaves nothing withdrawn behind.
    this.device.storage.remove(KEY);
    try {
      if (!this.erased) this.device.storage.write(KEY, { entries, imageKeys, counts });
    } catch {
      // The device is full; the server has every card, and the next change tries again.
    }
  }
}
