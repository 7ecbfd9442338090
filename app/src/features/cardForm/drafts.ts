import { LIMITS } from '@inyeon/contract';
import type { CardContent } from '@inyeon/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';
import type { DeviceStorage } from '../../services/storage/deviceStorage';
import { TEXT_FIELDS } from './cardValues';

const PREFIX = 'cardDraft:';

/** Looser than a card, because half-typed text may still break its rules. */
const Draft = z.object({
  texts: z.partialRecord(z.enum(TEXT_FIELDS), z.string()),
  tags: z.array(z.string()).optional(),
  editedAt: z.number(),
});

/** The fields that the user changed and has not saved. */
export function readDraft(storage: DeviceStorage, key: string): CardContent | undefined {
  const draft = storage.read(PREFIX + key, Draft);
  return draft && { ...draft.texts, ...(draft.tags && { tags: draft.tags }) };
}

export function writeDraft(storage: DeviceStorage, key: string, changes: CardContent): void {
  const { tags, ...texts } = changes;
  if (Object.keys(changes).length === 0) return storage.remove(PREFIX + key);
  try {
    storage.write(PREFIX + key, { texts, tags, editedAt: Date.now() });
  } catch {
    // A full device must not stop the typing; saving will say that it is full.
  }
}

/** A card that is finished elsewhere leaves its draft behind, which holds a person's details. */
export function eraseOldDrafts(storage: DeviceStorage): void {
  for (const key of storage.keys(PREFIX)) {
    const editedAt = storage.read(key, Draft)?.editedAt;
    if (editedAt && differenceInDays(Date.now(), editedAt) >= LIMITS.daysUntilErased) storage.remove(key);
  }
}
