import { mediaPath } from '@inyeon/contract';
import { eq, sql } from 'drizzle-orm';
import type { Column } from 'drizzle-orm';
import { addOns } from '../addOns/tables';
import { companies } from '../company/tables';
import type { MediaHolder } from '../media/holders';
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
