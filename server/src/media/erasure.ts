import { and, lt } from 'drizzle-orm';
import { daysAgo, isAnyOf } from '../db/queries';
import { DAY } from '../http/throttle';
import type { Services } from '../services';
import { isLoose } from './holders';
import type { MediaHolder } from './holders';
import { eraseMedia } from './library';
import { media } from './tables';

const keysOf = (rows: { key: string }[]): string[] => rows.map(({ key }) => key);

export async function eraseLooseMedia({ db, files }: Services, holders: MediaHolder[]): Promise<void> {
  await db.transaction(async (tx) => {
    const locked = await tx
      .select({ key: media.key })
      .from(media)
      .where(and(lt(media.createdAt, daysAgo(1)), isLoose(holders)))
      .for('update', { skipLocked: true });
    // That scan does not see what was attached while it ran.
    const loose = await tx
      .select({ key: media.key })
      .from(media)
      .where(and(isAnyOf(media.key, keysOf(locked)), isLoose(holders)));
    await eraseMedia({ db: tx, files }, keysOf(loose));
  });
  await files.clearIncoming(new Date(Date.now() - DAY * 1000));
}
