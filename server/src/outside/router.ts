import { LIMITS } from '@inyeon/contract';
import type { CardChange } from '@inyeon/contract';
import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { present, selectViewed } from '../cards/seenCards';
import { cards } from '../cards/tables';
import { readingAll } from '../cards/visibility';
import { readCursor, writeCursor } from '../db/paging';
import { asApiKey } from '../http/procedures';
import { MINUTE } from '../http/throttle';
import type { Quota } from '../http/throttle';

const KEY_QUOTA: Quota = {
  name: 'requests a minute for one key',
  allowed: LIMITS.apiRequestsPerMinute,
  seconds: MINUTE,
};

const changedCards = asApiKey.outside.cards.handler(
  async ({ context: { db, throttle, apiKey }, input: { cursor, limit } }) => {
    await throttle.spend(KEY_QUOTA, apiKey.id);
    const { companyId } = apiKey;
    // A cursor names its company, because one from an affiliate's feed would silently skip cards.
    const after = cursor ? readCursor(cursor, z.tuple([z.literal(companyId), z.int()]))[1] : 0;

    // One statement, so that a card changed meanwhile cannot carry the cursor past others.
    const next = db
      .select({ id: cards.id })
      .from(cards)
      .where(and(eq(cards.companyId, companyId), gt(cards.changeNo, after)))
      .orderBy(cards.changeNo)
      .limit(limit + 1);
    const viewer = readingAll(apiKey);
    const rows = await selectViewed(db, viewer, inArray(cards.id, next), [asc(cards.changeNo)]);

    const page = rows.slice(0, limit);
    const items = page.map((row): CardChange => {
      const card = present(viewer, row);
      return row.deletedAt || card.locked ? { id: row.id, deleted: true } : { ...card, deleted: false };
    });
    const resumeCursor = writeCursor([companyId, page.at(-1)?.changeNo ?? after]);
    return { items, resumeCursor, nextCursor: rows.length > limit ? resumeCursor : null };
  },
);

export const outsideRouter = { outside: { cards: changedCards } };
