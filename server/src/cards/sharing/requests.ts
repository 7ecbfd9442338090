import { ApiError, isAdmin } from '@inyeon/contract';
import type { Page, ShareRequest } from '@inyeon/contract';
import { and, count, eq, getTableColumns, ne } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { users } from '../../company/tables';
import type { UserRow } from '../../company/tables';
import type { Queries, Transaction } from '../../db/database';
import { pageByTime } from '../../db/paging';
import { found } from '../../db/queries';
import { findCards } from '../seenCards';
import { cards, shareRequests } from '../tables';
import { existsFor } from '../visibility';
import { grantShares } from './shareLists';

const ofLiveCard = (member: UserRow): SQL | undefined =>
  and(eq(cards.id, shareRequests.cardId), eq(shareRequests.companyId, member.companyId), existsFor(member));
const decidableBy = (member: UserRow): SQL | undefined =>
  isAdmin(member) ? undefined : eq(cards.ownerId, member.id);
const isOpen = eq(shareRequests.state, 'open');

function selectRequests(
  db: Queries,
  member: UserRow,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<(ShareRequest & { ownerId: string })[]> {
  return db
    .select({
      ...getTableColumns(shareRequests),
      requesterName: users.name,
      ownerId: cards.ownerId,
      card: { name: cards.name, companyName: cards.companyName },
    })
    .from(shareRequests)
    .innerJoin(cards, ofLiveCard(member))
    .innerJoin(users, eq(users.id, shareRequests.requesterId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function listRequests(
  db: Queries,
  member: UserRow,
  query: { box: 'received' | 'sent'; open?: boolean; cursor?: string; limit: number },
): Promise<Page<ShareRequest>> {
  const paging = pageByTime(shareRequests, query);
  const inBox = query.box === 'sent' ? eq(shareRequests.requesterId, member.id) : decidableBy(member);
  const inState = query.open === undefined ? undefined : (query.open ? eq : ne)(shareRequests.state, 'open');
  return paging.page(
    await selectRequests(db, member, and(inBox, inState, paging.where), paging.orderBy, paging.limit),
  );
}

export async function countOpenRequests(db: Queries, member: UserRow): Promise<{ count: number }> {
  return found(
    await db
      .select({ count: count() })
      .from(shareRequests)
      .innerJoin(cards, ofLiveCard(member))
      .where(and(isOpen, decidableBy(member))),
  );
}

/** Asking again gives the open request. Asking for a card that was shared meanwhile is approved at once, and grants nothing. */
export async function requestShare(tx: Transaction, member: UserRow, cardId: string): Promise<ShareRequest> {
  const card = found(await findCards(tx, member, [cardId]));
  const state = card.locked ? 'open' : 'approved';
  const same = and(
    eq(shareRequests.cardId, cardId),
    eq(shareRequests.requesterId, member.id),
    eq(shareRequests.state, state),
  );
  if ((await tx.$count(shareRequests, same)) === 0)
    await tx
      .insert(shareRequests)
      .values({ cardId, companyId: member.companyId, requesterId: member.id, state });
  return found(await selectRequests(tx, member, same));
}

export async function decideRequest(
  tx: Transaction,
  member: UserRow,
  id: string,
  state: 'approved' | 'refused',
): Promise<ShareRequest> {
  const request = found(await selectRequests(tx, member, eq(shareRequests.id, id)));
  if (request.ownerId !== member.id && !isAdmin(member)) throw new ApiError('not_owner');
  if (request.state === state) return request;
  if (request.state !== 'open') throw new ApiError('already_decided');

  if (state === 'approved') await grantShares(tx, member.id, [request.cardId], [request.requesterId]);
  else await tx.update(shareRequests).set({ state }).where(eq(shareRequests.id, id));
  return { ...request, state };
}
