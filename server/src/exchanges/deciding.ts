import { ApiError, isApiError } from '@inyeon/contract';
import type { Contact, Exchange } from '@inyeon/contract';
import { and, eq } from 'drizzle-orm';
import { createCard } from '../cards/saving/create';
import { users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Database, Queries, Transaction } from '../db/database';
import { exclusively, found } from '../db/queries';
import { findExchange } from './requests';
import { exchangeReceipts, exchanges, myCards } from './tables';

async function findParty(db: Queries, userId: string): Promise<{ user: UserRow; contact: Contact }> {
  return found(
    await db
      .select({ user: users, contact: myCards.contact })
      .from(myCards)
      .innerJoin(users, eq(users.id, myCards.userId))
      .where(eq(users.id, userId)),
  );
}

async function give(tx: Transaction, exchangeId: string, receiver: UserRow, contact: Contact): Promise<void> {
  const cardId = await createCard(tx, receiver, {
    ...contact,
    source: 'exchange',
    shareScope: 'private',
  }).catch((error: unknown) => (isApiError(error, 'duplicate') ? null : Promise.reject(error)));
  await tx
    .insert(exchangeReceipts)
    .values({ exchangeId, userId: receiver.id, cardId, unsettled: cardId ? null : contact });
}

export async function decideExchange(
  db: Database,
  member: UserRow,
  id: string,
  state: 'accepted' | 'declined',
): Promise<Exchange> {
  const { fromUserId, toUserId } = await findExchange(db, member.id, id);
  if (toUserId !== member.id) throw new ApiError('forbidden');
  const [asker, asked] = await Promise.all([findParty(db, fromUserId), findParty(db, toUserId)]);
  if (state === 'accepted' && asker.user.status !== 'active')
    throw new ApiError('not_found', { message: 'This person is no longer active' });

  return exclusively(db, [asker.user.companyId, member.companyId], async (tx) => {
    const { rowCount } = await tx
      .update(exchanges)
      .set({ state })
      .where(and(eq(exchanges.id, id), eq(exchanges.state, 'sent')));
    if (rowCount && state === 'accepted') {
      await give(tx, id, asked.user, asker.contact);
      await give(tx, id, asker.user, asked.contact);
    }
    const exchange = await findExchange(tx, member.id, id);
    if (exchange.state !== state) throw new ApiError('already_decided');
    return exchange;
  });
}
