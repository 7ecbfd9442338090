import { LIMITS, formatBizNo, parseBizNo } from '@inyeon/contract';
import { affiliatesOf, closeCompany, hasActiveStaff } from '../company/departure';
import type { Database } from '../db/database';
import { exclusively } from '../db/queries';
import { findOpenCompany } from '../entry/membership';
import { StartError } from '../startError';

const describe = (bizNo: string, name: string): string => `${formatBizNo(bizNo)} ${JSON.stringify(name)}`;

/** Closes the company that holds a business number, and says what became of it and of its affiliates. */
export async function releaseBizNo(db: Database, typed: string): Promise<string[]> {
  const bizNo = parseBizNo(typed);
  if (!bizNo) throw new StartError('A business number has 10 digits and must pass its checksum.');
  const company = await findOpenCompany(db, bizNo);
  if (!company) throw new StartError(`No company holds ${formatBizNo(bizNo)}.`);

  return exclusively(db, company.id, async (tx) => {
    const affiliates = await affiliatesOf(tx, company.id);
    await closeCompany(tx, company.id);
    const report = [
      `Released ${describe(bizNo, company.name)}. Its data is erased in ${LIMITS.daysUntilErased} days.`,
    ];

    for (const affiliate of affiliates) {
      // With no staff of its own, nobody could ever enter it again.
      const staffed = await hasActiveStaff(tx, affiliate.id);
      if (!staffed) await closeCompany(tx, affiliate.id);
      const outcome = staffed ? 'now stands alone' : 'had no staff and is released too';
      report.push(`Its affiliate ${describe(affiliate.bizNo, affiliate.name)} ${outcome}.`);
    }
    return report;
  });
}
