import type { Colleague } from '@inyeon/contract';
import { useMe } from '../../services/session/useMe';
import { audienceOf } from './shareChoice';
import type { Owner, ShareChoice } from './shareChoice';
import { useStaff } from './useStaff';

interface Audience {
  owner: Owner;
  /** Undefined until the staff list has come. */
  people: Colleague[] | undefined;
  seenBy(choice: ShareChoice): Colleague[] | undefined;
}

/** Who would see a card of the signed-in user. */
export function useAudience(staleTime?: number): Audience {
  const { user, team } = useMe();
  const staff = useStaff(staleTime).data;
  const teamId = staff?.people.find(({ id }) => id === user.id)?.teamId;
  // The staff list is fetched more often than the session, so it is the first to know of a move.
  const owner = { id: user.id, team: staff ? (staff.teams.find(({ id }) => id === teamId) ?? null) : team };
  return {
    owner,
    people: staff?.people,
    seenBy: (choice) => staff && audienceOf(choice, owner, staff.people),
  };
}
