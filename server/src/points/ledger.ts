import { eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { companies, users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Transaction } from '../db/database';
import { isAnyOf } from '../db/queries';
import { pointLedger } from './tables';

/** The only writer of the ledger and the balances, so that they agree. `entries` selects user, card and amount. */
async function post(tx: Transaction, entries: SQL): Promise<void> {
  await tx.execute(sql`
    with posted as (
      insert into ${pointLedger} (user_id, card_id, amount)
      select * from (${entries}) as entry (user_id, card_id, amount) where amount <> 0
      returning user_id, amount)
    update ${users} set points = points + total.amount
    from (select user_id, sum(amount) as amount from posted group by user_id) as total
    where ${users.id} = total.user_id`);
}

export function creditNewCards(tx: Transaction, owner: UserRow, cardIds: string[]): Promise<void> {
  return post(
    tx,
    sql`
    select ${owner.id}::uuid, unnest(${sql.param(cardIds)}::uuid[]), ${companies.pointsPerNewCard}
    from ${companies} where ${eq(companies.id, owner.companyId)}`,
  );
}

/** Takes back what was credited from whom it was credited, whoever owns the card now and whatever the rate is. */
export function reverseCredits(tx: Transaction, cardIds: string[]): Promise<void> {
  return post(
    tx,
    sql`select user_id, card_id, -sum(amount) from ${pointLedger} where ${isAnyOf(pointLedger.cardId, cardIds)} group by 1, 2`,
  );
}

export function restoreCredits(tx: Transaction, cardIds: string[]): Promise<void> {
  return post(
    tx,
    sql`select user_id, card_id, max(amount) - sum(amount) from ${pointLedger} where ${isAnyOf(pointLedger.cardId, cardIds)} group by 1, 2`,
  );
}
