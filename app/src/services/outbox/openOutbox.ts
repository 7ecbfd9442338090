import { ApiError, isApiError } from '@inyeon/contract';
import type { ErrorCode } from '@inyeon/contract';
import type { Connection } from '../api/connection';
import { newId } from '../newId';
import type { PhotoStore } from '../photos/photoStore';
import type { DeviceStorage } from '../storage/deviceStorage';
import { systemClock } from './lane';
import { Outbox } from './outbox';
import { OutboxItem } from './tasks';
import type { Delivery } from './tasks';

// One key an item, so that two browser tabs never overwrite each other's work.
const PREFIX = 'outbox:';

/** For a refusal which means that there is nothing left to do. */
const doneIf =
  (code: ErrorCode) =>
  (error: unknown): null => {
    if (!isApiError(error, code)) throw error;
    return null;
  };

async function send({ client, upload }: Connection, photos: PhotoStore, item: OutboxItem): Promise<Delivery> {
  switch (item.kind) {
    case 'capture': {
      const uri = await photos.uriOf(item.input.id);
      if (!uri) throw new ApiError('not_an_image');
      const form = { ...item.input, image: { uri, mimeType: 'image/jpeg' } };
      return {
        kind: item.kind,
        item,
        reply: await upload('uploadCapture', form).catch(doneIf('capture_finished')),
      };
    }
    case 'discard':
      await client.captures.discard(item.input).catch(doneIf('not_found'));
      return { kind: item.kind, item, reply: null };
    case 'save':
      return { kind: item.kind, item, reply: await client.cards.create(item.input) };
    case 'edit':
      return { kind: item.kind, item, reply: await client.cards.edit(item.input) };
  }
}

export function openOutbox(storage: DeviceStorage, photos: PhotoStore, connection: Connection): Outbox {
  return new Outbox({
    storage: {
      load: () => storage.keys(PREFIX).flatMap((key) => storage.read(key, OutboxItem) ?? []),
      put: (item) => storage.write(PREFIX + item.key, item),
      remove: (item) => storage.remove(PREFIX + item.key),
    },
    send: (item) => send(connection, photos, item),
    clock: systemClock,
    newKey: newId,
  });
}
