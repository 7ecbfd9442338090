import { and, lt } from 'drizzle-orm';
import { daysAgo } from '../db/queries';
import { DAY } from '../http/throttle';
import type { Services } from '../services';
import { isLoose } from './holders';
import type { MediaHolder } from './holders';
import { eraseMedia } from './library';
import { media } from './tables';

export async function eraseLooseMedia(services: Services, holders: MediaHolder[]): Promise<void> {
  const loose = await services.db
    .select({ key: media.key })
    .from(media)
    .where(and(lt(media.createdAt, daysAgo(1)), isLoose(holders)));
  await eraseMedia(
    services,
    loose.map(({ key }) => key),
  );
  await services.files.clearIncoming(new Date(Date.now() - DAY * 1000));
}
