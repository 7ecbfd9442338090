import type { Card } from '@inyeon/contract';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { requireOpen } from '../seenCards';
import { cards } from '../tables';
import type { MemberViewer } from '../visibility';
import { idList } from './shareLists';

/** A bookmark grants nothing: if the card is later withdrawn, it shows locked. */
export async function setBookmark(
  tx: Transaction,
  member: MemberViewer,
  cardId: string,
  inMyBook: boolean,
): Promise<Card> {
  const card = await requireOpen(tx, member, cardId);
  const bookmarkedBy = sql`array_remove(${cards.bookmarkedBy}, ${member.id}) || ${idList(inMyBook ? [member.id] : [])}`;
  await tx
    .update(cards)
    .set(card.ownerId === member.id ? { inOwnersBook: inMyBook } : { bookmarkedBy })
    .where(eq(cards.id, cardId));
  return requireOpen(tx, member, cardId);
}
