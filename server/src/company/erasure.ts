import { LIMITS } from '@inyeon/contract';
import { lt } from 'drizzle-orm';
import { daysAgo } from '../db/queries';
import type { Services } from '../services';
import { companies } from './tables';

/** Every table cascades from its company, and files that nothing holds any more are swept afterwards. */
export async function eraseClosedCompanies({ db }: Services): Promise<void> {
  await db.delete(companies).where(lt(companies.closedAt, daysAgo(LIMITS.daysUntilErased)));
}
