import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { teams, users } from '../company/tables';
import { isInAny, listHolds, membersOf } from './cardSets';
import type { CardSet } from './cardSets';
import { cards, isLive } from './tables';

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

/** Stands for the member in a prepared query, which takes a `MemberViewer` among its values. */
export const ANY_MEMBER = {
  id: sql.placeholder('id'),
  companyId: sql.placeholder('companyId'),
  teamId: sql.placeholder('teamId'),
};

export type ViewerInQuery = Viewer | typeof ANY_MEMBER;

export const readingAll = ({ companyId }: { companyId: string }): CompanyViewer => ({
  companyId,
  readsAll: true,
});

/** The cards that exist for a viewer, in full or locked. */
export const existsFor = (viewer: Viewer): SQL | undefined =>
  and(eq(cards.companyId, viewer.companyId), isLive);

/** The one rule for who sees a card in full. */
export function openTo(viewer: ViewerInQuery): CardSet[] {
  const inCompany = eq(cards.companyId, viewer.companyId);
  if ('readsAll' in viewer) return [{ where: inCompany }];
  const ledTeams = sql`select ${teams.id} from ${teams} where ${eq(teams.leadUserId, viewer.id)}`;
  return [
    { where: eq(cards.ownerId, viewer.id) },
    { where: and(eq(cards.shareScope, 'company'), inCompany) },
    { where: eq(cards.shareScope, 'team'), owners: membersOf(viewer.teamId) },
    { where: inArray(cards.shareScope, ['lead', 'team']), owners: sql`${users.teamId} in (${ledTeams})` },
    { where: listHolds(cards.sharedWith, viewer.id) },
  ];
}

export const seenInFull = (viewer: ViewerInQuery): SQL => isInAny(openTo(viewer));
