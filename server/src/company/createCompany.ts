import type { OwnService } from '@inyeon/contract';
import { addOns } from '../addOns/tables';
import type { Queries } from '../db/database';
import { found } from '../db/queries';
import { companies } from './tables';

const FIRST_TILES: OwnService[] = ['directory', 'forms'];

export async function createCompany(
  db: Queries,
  details: typeof companies.$inferInsert,
): Promise<typeof companies.$inferSelect> {
  const company = found(await db.insert(companies).values(details).returning());
  await db
    .insert(addOns)
    .values(FIRST_TILES.map((service, order) => ({ companyId: company.id, service, order })));
  return company;
}
