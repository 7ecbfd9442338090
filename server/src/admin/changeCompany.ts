import type { Company, CompanyChange } from '@inyeon/contract';
import { eq } from 'drizzle-orm';
import { companies } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database } from '../db/database';
import { found } from '../db/queries';
import { record } from '../records/record';
import { attachPicture } from './pictures';
import { administer } from './scope';

export function changeCompany(db: Database, admin: UserRow, change: CompanyChange): Promise<Company> {
  const own = eq(companies.id, admin.companyId);
  return administer(db, admin, async (tx) => {
    const before = found(await tx.select().from(companies).where(own));
    await attachPicture(tx, admin, change.logoUrl, before.logoUrl);
    await attachPicture(tx, admin, change.bgUrl, before.bgUrl);
    const values = {
      ...change,
      name: change.name ?? before.name,
      ...(change.introText === '' && { introText: null }),
    };
    const after = found(await tx.update(companies).set(values).where(own).returning());
    if (after.pointsPerNewCard !== before.pointsPerNewCard) {
      await record(tx, admin, 'points_rule_changed', { count: after.pointsPerNewCard });
    }
    return after;
  });
}
