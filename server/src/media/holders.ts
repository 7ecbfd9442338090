import { and, eq, not, or, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { found } from '../db/queries';
import { media } from './tables';
import type { MediaRow } from './tables';

/** A column that attaches files to something, with that thing's rule for who sees them. Index the column. */
export interface MediaHolder {
  /** A table, or a join that `key` and `shownTo` read. */
  from: SQLWrapper;
  key: SQLWrapper;
  /** Rows that no longer meet this let go of their file. */
  keeps?: SQL;
  /** The file's company is always checked; `undefined` shows the file to all of it. */
  shownTo(member: UserRow): SQL | undefined;
}

const holds = (holder: MediaHolder, condition: SQL | undefined): SQL =>
  sql`exists (select from ${holder.from} where ${and(eq(holder.key, media.key), condition)})`;

export const isLoose = (holders: MediaHolder[]): SQL | undefined =>
  and(...holders.map((holder) => not(holds(holder, holder.keeps))));

/** A file follows the rule of whatever holds it; until something does, it is its uploader's alone. */
export async function findReadableMedia(
  db: Queries,
  holders: MediaHolder[],
  member: UserRow,
  key: string,
): Promise<MediaRow> {
  const readable = or(
    ...holders.map((holder) => holds(holder, holder.shownTo(member))),
    and(eq(media.uploadedBy, member.id), not(media.attached)),
  );
  return found(
    await db
      .select()
      .from(media)
      .where(and(eq(media.key, key), eq(media.companyId, member.companyId), readable)),
  );
}
