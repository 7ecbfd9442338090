import type { Card, Page } from '@inyeon/contract';
import { and, eq, ne } from 'drizzle-orm';
import { listCards } from '../cards/books/list';
import type { BookQuery } from '../cards/books/list';
import { cards } from '../cards/tables';
import { exportCards } from '../cards/transfer/export';
import { existsFor, readingAll } from '../cards/visibility';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { found } from '../db/queries';
import { download } from '../http/fileRoute';
import { sendMedia } from '../media/router';
import { media } from '../media/tables';

export const EVERY_CARD = { book: 'company' } as const;
export const EVERY_MEMO = { ...EVERY_CARD, only: ne(cards.memo, '') };

const MEMO_COLUMNS: (keyof Card)[] = ['name', 'companyName', 'title', 'memo', 'ownerName', 'updatedAt', 'id'];

export async function listAllCards(db: Queries, admin: UserRow, query: BookQuery): Promise<Page<Card>> {
  const { items, nextCursor } = await listCards(db, readingAll(admin), query);
  return { items: items.filter((card) => !card.locked), nextCursor };
}

export const allCardFileHandlers = {
  exportAllCards: download('exportAllCards', (context, filter) =>
    exportCards(context, readingAll(context.member), { ...filter, ...EVERY_CARD }),
  ),
  exportMemos: download('exportMemos', (context, filter) =>
    exportCards(
      context,
      readingAll(context.member),
      { ...filter, ...EVERY_MEMO },
      { columns: MEMO_COLUMNS, action: 'memos_exported' },
    ),
  ),
  // GET /media treats an admin as a member, as the card books do.
  anyCardImage: download('anyCardImage', async (context, { id, size }) => {
    const { image } = found(
      await context.db
        .select({ image: media })
        .from(cards)
        .innerJoin(media, eq(media.key, cards.imageKey))
        .where(and(eq(cards.id, id), existsFor(readingAll(context.member)))),
    );
    await sendMedia(context, image, size);
  }),
};
