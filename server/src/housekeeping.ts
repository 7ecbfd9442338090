import { eraseFinishedCaptures } from './captures/erasure';
import { eraseDeletedCards } from './cards/saving/deletion';
import { eraseClosedCompanies } from './company/erasure';
import { eraseDeadJobs } from './db/jobRunner';
import { eraseExpiredCodes } from './entry/phoneCodes';
import { eraseLooseMedia } from './media/erasure';
import { mediaHolders } from './mediaHolders';
import type { Services } from './services';

/** Erases whatever has outlived its purpose. Files go last, once nothing holds them. */
export async function keepHouse(services: Services): Promise<void> {
  await eraseDeadJobs(services.db);
  await eraseExpiredCodes(services);
  await eraseFinishedCaptures(services);
  await eraseDeletedCards(services);
  await eraseClosedCompanies(services);
  await eraseLooseMedia(services, mediaHolders);
}
