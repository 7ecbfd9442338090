import { ApiError, mediaKeyOf, mediaPath } from '@inyeon/contract';
import { eq, sql } from 'drizzle-orm';
import type { Column } from 'drizzle-orm';
import { addOns } from '../addOns/tables';
import { companies } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import type { MediaHolder } from '../media/holders';
import { requireOwnUploads } from '../media/library';
import { media } from '../media/tables';

const shownToCompany = (path: Column, companyId: Column): MediaHolder => ({
  from: path.table,
  key: sql`replace(${path}, ${mediaPath('')}, '')::uuid`,
  keeps: eq(companyId, media.companyId),
  shownTo: (member) => eq(companyId, member.companyId),
});

export const adminMedia: MediaHolder[] = [
  shownToCompany(companies.logoUrl, companies.id),
  shownToCompany(companies.bgUrl, companies.id),
  shownToCompany(addOns.iconUrl, addOns.companyId),
];

/** A new picture must be the admin's own upload; the present one may stay, whoever uploaded it. */
export async function requireOwnImage(
  db: Queries,
  admin: UserRow,
  path: string | null | undefined,
  present: string | null,
): Promise<void> {
  if (!path || path === present) return;
  const [file] = await requireOwnUploads(db, admin, [mediaKeyOf(path)]);
  if (!file?.imageType) throw new ApiError('not_an_image');
}
