import { formatPhone } from '@inyeon/contract';
import type { CallerChange } from '@inyeon/contract';
import { z } from 'zod';
import type { Client } from '../api/connection';
import { employerOf, titleOf } from '../cards/cardNames';
import type { DeviceStorage } from '../storage/deviceStorage';

export interface Caller {
  cardId: string;
  /** Digits only. None takes the card out of the index. */
  numbers: string[];
  name: string;
  detail: string;
}

export interface CallerIndex {
  replace(callers: Caller[]): Promise<void>;
  clear(): Promise<void>;
}

const CURSOR_KEY = 'callerCursor';

/** A network presents a number in its national or its international form. */
const formsOf = (number: string): string[] =>
  [number, formatPhone(number)].map((form) => form.replace(/\D/g, ''));

function toCaller({ id, card }: CallerChange): Caller {
  if (!card) return { cardId: id, numbers: [], name: '', detail: '' };
  const numbers = new Set([card.mobile ?? '', card.phone ?? ''].flatMap(formsOf).filter(Boolean));
  return {
    cardId: id,
    numbers: [...numbers],
    name: titleOf(card),
    detail: [employerOf(card), card.title].filter(Boolean).join(' · '),
  };
}

/** Keeps the phone's index of callers equal to the cards that the user sees in full. */
export class CallerSync {
  private running = new AbortController();

  constructor(
    private readonly index: CallerIndex,
    private readonly storage: Pick<DeviceStorage, 'read' | 'write' | 'remove'>,
    private readonly fetchChanges: Client['callers']['changes'],
  ) {}

  async update(): Promise<void> {
    this.running.abort();
    const { signal } = (this.running = new AbortController());
    for (let more = true; more;) {
      const { items, restart, nextCursor } = await this.fetchChanges({
        cursor: this.storage.read(CURSOR_KEY, z.string()),
      });
      if (restart && !signal.aborted) await this.index.clear();
      if (!signal.aborted) await this.index.replace(items.map(toCaller));
      if (signal.aborted) return;
      this.storage.write(CURSOR_KEY, nextCursor);
      more = items.length > 0;
    }
  }

  /** Also stops an update that is under way from filling the index again. */
  clear(): Promise<void> {
    this.running.abort();
    this.storage.remove(CURSOR_KEY);
    return this.index.clear();
  }
}
