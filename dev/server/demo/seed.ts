import type { Database } from '@inyeon/server/db/database';
import { findOpenCompany } from '@inyeon/server/entry/membership';
import { seedAdmin } from './admin';
import { seedCards } from './cards';
import { seedExchanges } from './exchanges';
import { seedGroupware } from './groupware';
import { DEMO_COMPANY, DEMO_STAFF, joinDemo } from './staff';
import type { Demo } from './staff';
import { seedTeams } from './teams';

/** Fills the demo company, mostly through the API, so that it obeys the same rules as a real one. */
export async function seedDemoOnce(db: Database, url: string): Promise<void> {
  if (await findOpenCompany(db, DEMO_COMPANY.bizNo)) return;

  const joined = [];
  for (const [key, login] of Object.entries(DEMO_STAFF)) joined.push([key, await joinDemo(db, url, login)]);
  const demo: Demo = { db, url, staff: Object.fromEntries(joined) };

  await seedTeams(demo);
  await seedCards(demo);
  await seedGroupware(demo);
  await seedExchanges(demo);
  await seedAdmin(demo);
}
