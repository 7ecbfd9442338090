import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { teams, users } from '../company/tables';
import { cardShares, cards } from './tables';

/** A member in the card books. */
export interface MemberViewer {
  id: string;
  companyId: string;
  teamId: string | null;
}

/** An admin in Admin, or an API key. */
export interface CompanyViewer {
  companyId: string;
  readsAll: true;
}

export type Viewer = MemberViewer | CompanyViewer;

export const readingAll = ({ companyId }: { companyId: string }): CompanyViewer => ({
  companyId,
  readsAll: true,
});

/** The cards that exist for a viewer, in full or locked. */
export const existsFor = (viewer: Viewer): SQL | undefined =>
  and(eq(cards.companyId, viewer.companyId), isNull(cards.deletedAt));

/** Whether a scope set by an owner takes in a person. Each argument is a value or a column. */
export function scopeCovers(
  scope: SQLWrapper,
  ownerId: SQLWrapper | string,
  person: { id: SQLWrapper | string; teamId: SQLWrapper | string | null },
): SQL {
  return sql`(${ownerId} = ${person.id}
    or ${scope} = 'company'
    or (${scope} = 'team' and ${ownerId} in (select mate.id from ${users} mate where mate.team_id = ${person.teamId}))
    or (${scope} in ('team', 'lead') and ${ownerId} in (
      select led.id from ${users} led join ${teams} team on team.id = led.team_id where team.lead_user_id = ${person.id})))`;
}

export const isSharedWith = (userId: string): SQL =>
  sql`exists (select from ${cardShares} where ${and(eq(cardShares.cardId, cards.id), eq(cardShares.userId, userId))})`;

/** The one rule for who sees a card in full. */
export function seenInFull(viewer: Viewer): SQL {
  if ('readsAll' in viewer) return sql`true`;
  return sql`(${scopeCovers(cards.shareScope, cards.ownerId, viewer)} or ${isSharedWith(viewer.id)})`;
}
