import { searchTerms, searchTextOf } from '@inyeon/contract';
import type { Colleague, Team } from '@inyeon/contract';

/** A line of the staff picker, with everyone whom a tick on it selects. */
export type StaffRow = { key: string; ids: string[] } & (
  | { kind: 'everyone' }
  | { kind: 'team'; team: Team | null }
  | { kind: 'person'; person: Colleague; isLead: boolean }
);

export interface StaffGroup {
  team: Team | null;
  members: { person: Colleague; searchText: string }[];
}

/** Staff by team, those in none last, each with the text that a search looks in. */
export function groupStaff(people: Colleague[], teams: Team[]): StaffGroup[] {
  const teamless: StaffGroup = { team: null, members: [] };
  const groups = new Map<string | null, StaffGroup>(teams.map((team) => [team.id, { team, members: [] }]));
  for (const person of people) {
    const { team, members } = groups.get(person.teamId) ?? teamless;
    members.push({
      person,
      searchText: searchTextOf({ name: person.name, dept: team?.name, mobile: person.phone }).full,
    });
  }
  return [...groups.values(), teamless];
}

/** The rows that match a search. A team's row stands for the members who are shown under it. */
export function staffRows(groups: StaffGroup[], query: string, exclude: string[] = []): StaffRow[] {
  const excluded = new Set(exclude);
  const terms = searchTerms(query);
  const rows = groups.flatMap(({ team, members }): StaffRow[] => {
    const shown = members.filter(
      ({ person, searchText }) =>
        !excluded.has(person.id) && terms.every((term) => searchText.includes(term)),
    );
    if (shown.length === 0) return [];
    return [
      { kind: 'team', key: team?.id ?? 'teamless', team, ids: shown.map(({ person }) => person.id) },
      ...shown.map(({ person }): StaffRow => ({
        kind: 'person',
        key: person.id,
        person,
        isLead: person.id === team?.leadUserId,
        ids: [person.id],
      })),
    ];
  });
  if (terms.length > 0 || rows.length === 0) return rows;
  const ids = rows.flatMap((row) => (row.kind === 'team' ? row.ids : []));
  return [{ kind: 'everyone', key: 'everyone', ids }, ...rows];
}
