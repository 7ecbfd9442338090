import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { users } from '../../company/tables';
import type { UserRow } from '../../company/tables';
import type { Transaction } from '../../db/database';
import { CHANGED, bookmarks, cardShares, cards, shareRequests } from '../tables';
import { scopeCovers } from '../visibility';

type Party = Pick<UserRow, 'id' | 'companyId'>;

/** Gives how many cards changed hands. Nobody active loses a card by it. The transaction must hold the company's lock. */
export async function handOverCards(tx: Transaction, from: Party, to: Party): Promise<number> {
  const handed = and(eq(cards.ownerId, from.id), isNull(cards.deletedAt));
  const scope = sql`scope`;
  await tx.execute(sql`
    with losers as materialized (
      select ${users.id}, scope from ${users}, unnest('{lead,team}'::share_scope[]) as scope
      where ${and(eq(users.companyId, from.companyId), eq(users.status, 'active'))}
        and (${users.id} <> ${from.id} or (scope = 'team' and ${users.teamId} is not null))
        and ${scopeCovers(scope, from.id, users)} and not ${scopeCovers(scope, to.id, users)})
    insert into ${cardShares} (card_id, user_id, added_by)
    select ${cards.id}, losers.id, ${to.id} from ${cards} join losers on losers.scope = ${cards.shareScope} where ${handed}
    on conflict do nothing`);

  // The new owner no longer needs a share, a bookmark or an answer.
  const handedIds = tx.select({ id: cards.id }).from(cards).where(handed);
  for (const table of [cardShares, bookmarks])
    await tx.delete(table).where(and(eq(table.userId, to.id), inArray(table.cardId, handedIds)));
  await tx
    .update(shareRequests)
    .set({ state: 'approved' })
    .where(
      and(
        eq(shareRequests.requesterId, to.id),
        eq(shareRequests.state, 'open'),
        inArray(shareRequests.cardId, handedIds),
      ),
    );

  const { rowCount } = await tx
    .update(cards)
    .set({ ownerId: to.id, inOwnersBook: true, ...CHANGED })
    .where(handed);
  return rowCount ?? 0;
}
