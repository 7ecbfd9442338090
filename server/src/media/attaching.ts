import { ApiError } from '@inyeon/contract';
import { and, eq } from 'drizzle-orm';
import type { UserRow } from '../company/tables';
import type { Queries, Transaction } from '../db/database';
import { isAnyOf } from '../db/queries';
import { mediaHolders } from '../mediaHolders';
import { findReadableMedia } from './holders';
import { media } from './tables';
import type { MediaRow } from './tables';

/** These files in order, which the sweep then passes over until the transaction ends. */
export async function findOwnUploads(db: Queries, uploader: UserRow, keys: string[]): Promise<MediaRow[]> {
  const rows = await db
    .select()
    .from(media)
    .where(and(isAnyOf(media.key, keys), eq(media.uploadedBy, uploader.id)))
    .for('update');
  // Attaching a file again must not reopen it, as after its card was handed over.
  for (const { key, attached } of rows)
    if (attached) await findReadableMedia(db, mediaHolders, uploader, key);

  const byKey = new Map(rows.map((row) => [row.key, row]));
  return keys.map((key) => {
    const row = byKey.get(key);
    if (!row) throw new ApiError('not_found', { message: 'You have uploaded no file with this key' });
    return row;
  });
}

/** Only its uploader may attach a file. Call it in the transaction that stores the key. */
export async function attachUploads(tx: Transaction, uploader: UserRow, keys: string[]): Promise<MediaRow[]> {
  const rows = await findOwnUploads(tx, uploader, keys);
  await tx.update(media).set({ attached: true }).where(isAnyOf(media.key, keys));
  return rows;
}
