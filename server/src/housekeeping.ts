import { eraseFinishedCaptures } from './captures/erasure';
import { eraseDeletedCards } from './cards/saving/deletion';
import { eraseClosedCompanies } from './company/erasure';
import { eraseDeadJobs } from './db/jobRunner';
import { eraseExpiredCodes } from './entry/phoneCodes';
import { eraseLooseMedia } from './media/erasure';
import { mediaHolders } from './mediaHolders';
import type { Services } from './services';

// Files go last, once nothing holds them.
const CHORES: ((services: Services) => Promise<void>)[] = [
  ({ db }) => eraseDeadJobs(db),
  eraseExpiredCodes,
  eraseFinishedCaptures,
  eraseDeletedCards,
  eraseClosedCompanies,
  (services) => eraseLooseMedia(services, mediaHolders),
];

/** Erases whatever has outlived its purpose. A chore that fails does not hold up the others. */
export async function keepHouse(services: Services): Promise<void> {
  for (const chore of CHORES)
    await chore(services).catch((error: unknown) => services.log.error({ error }, 'an erasure failed'));
}
