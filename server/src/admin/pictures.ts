import { ApiError, mediaKeyOf } from '@inyeon/contract';
import type { UserRow } from '../company/tables';
import type { Transaction } from '../db/database';
import { attachUploads } from '../media/attaching';

/** A new picture must be the admin's own upload; the present one may stay, whoever uploaded it. */
export async function attachPicture(
  tx: Transaction,
  admin: UserRow,
  path: string | null | undefined,
  present: string | null,
): Promise<void> {
  if (!path || path === present) return;
  const [file] = await attachUploads(tx, admin, [mediaKeyOf(path)]);
  if (!file?.imageType) throw new ApiError('not_an_image');
}
