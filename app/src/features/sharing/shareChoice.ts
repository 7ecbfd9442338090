import { Sharing } from '@inyeon/contract';
import type { Colleague, ShareScope, Team } from '@inyeon/contract';
import type { z } from 'zod';

/** A scope, and the people who are added to it by name. */
export const ShareChoice = Sharing.required();
export type ShareChoice = z.infer<typeof ShareChoice>;

export const PRIVATE: ShareChoice = { shareScope: 'private', sharedWith: [] };

export interface Owner {
  id: string;
  team: Team | null;
}

export function whyUnavailable(scope: ShareScope, team: Team | null): 'no_team' | 'no_lead' | null {
  if (scope !== 'lead' && scope !== 'team') return null;
  if (!team) return 'no_team';
  return scope === 'lead' && !team.leadUserId ? 'no_lead' : null;
}

export function withScope({ sharedWith }: ShareChoice, shareScope: ShareScope): ShareChoice {
  const isPrivate = shareScope === 'private' || (shareScope === 'custom' && sharedWith.length === 0);
  return isPrivate ? PRIVATE : { shareScope, sharedWith };
}

/** Replaces the share list. Private with people is custom, and custom with nobody is private. */
export function withPeople({ shareScope }: ShareChoice, sharedWith: string[]): ShareChoice {
  return withScope({ shareScope, sharedWith }, shareScope === 'private' ? 'custom' : shareScope);
}

/** A remembered choice, less any team, lead or person who has gone since. It never reaches more people. */
export function stillPossible(choice: ShareChoice, team: Team | null, people?: Colleague[]): ShareChoice {
  const active = people && new Set(people.map((person) => person.id));
  return withPeople(
    whyUnavailable(choice.shareScope, team) ? PRIVATE : choice,
    choice.sharedWith.filter((id) => active?.has(id) ?? true),
  );
}

/** Who will see the card in full: the owner, then their lead, then those added by name, then the rest. */
export function audienceOf(
  { shareScope, sharedWith }: ShareChoice,
  owner: Owner,
  people: Colleague[],
): Colleague[] {
  const named = new Set(sharedWith);
  const isOwner = (person: Colleague): boolean => person.id === owner.id;
  const isNamed = (person: Colleague): boolean => named.has(person.id);
  const isLead = (person: Colleague): boolean => person.id === owner.team?.leadUserId;
  const inScope: Record<ShareScope, (person: Colleague) => boolean> = {
    private: () => false,
    custom: () => false,
    lead: isLead,
    team: (person) => isLead(person) || person.teamId === owner.team?.id,
    company: () => true,
  };
  const audience = people.filter(
    (person) => isOwner(person) || isNamed(person) || inScope[shareScope](person),
  );
  return [
    ...new Set([...[isOwner, isLead, isNamed].flatMap((first) => audience.filter(first)), ...audience]),
  ];
}
