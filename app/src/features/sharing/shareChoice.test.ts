import { SHARE_SCOPES } from '@inyeon/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { audienceOf, PRIVATE, stillPossible, whyUnavailable, withPeople, withScope } from './shareChoice';

const team = { id: 'sales', name: '영업1팀', leadUserId: 'lead' };
// The lead is an admin who belongs to no team.
const people = [
  { id: 'mate', teamId: 'sales' },
  { id: 'other', teamId: 'design' },
  { id: 'lead', teamId: null },
  { id: 'me', teamId: 'sales' },
  { id: 'loner', teamId: null },
];
const seenBy = (choice, owner = { id: 'me', team }) => audienceOf(choice, owner, people).map(({ id }) => id);

test.each([
  ['private', [], ['me']],
  ['lead', [], ['me', 'lead']],
  ['team', [], ['me', 'lead', 'mate']],
  ['team', ['loner', 'gone'], ['me', 'lead', 'loner', 'mate']],
  ['company', [], ['me', 'lead', 'mate', 'other', 'loner']],
  ['custom', ['other'], ['me', 'other']],
])('%s with %j is seen by %j', (shareScope, sharedWith, expected) => {
  expect(seenBy({ shareScope, sharedWith })).toEqual(expected);
});

test('people without a team are not a team', () => {
  expect(seenBy({ shareScope: 'team', sharedWith: [] }, { id: 'loner', team: null })).toEqual(['loner']);
});

test('lead and team say why they cannot be chosen', () => {
  expect(SHARE_SCOPES.map((scope) => whyUnavailable(scope, null))).toEqual([
    null,
    'no_team',
    'no_team',
    null,
    null,
  ]);
  expect(whyUnavailable('lead', { ...team, leadUserId: null })).toBe('no_lead');
  expect(whyUnavailable('team', { ...team, leadUserId: null })).toBeNull();
});

test('private empties the list, and adding a person to it makes it custom', () => {
  const custom = withPeople(PRIVATE, ['mate']);
  expect(custom).toEqual({ shareScope: 'custom', sharedWith: ['mate'] });
  expect(withScope(custom, 'private')).toEqual(PRIVATE);
  expect(withPeople(custom, [])).toEqual(PRIVATE);
  expect(withScope(custom, 'lead')).toEqual({ shareScope: 'lead', sharedWith: ['mate'] });
});

test('a remembered choice can always be saved, and reaches nobody new', () => {
  const choices = fc
    .tuple(fc.constantFrom(...SHARE_SCOPES), fc.subarray(['mate', 'other', 'gone']))
    .map(([scope, sharedWith]) => withScope({ sharedWith }, scope));
  const teams = fc.constantFrom(null, team, { ...team, leadUserId: null });
  fc.assert(
    fc.property(choices, teams, (choice, teamNow) => {
      const kept = stillPossible(choice, teamNow, people);
      expect(whyUnavailable(kept.shareScope, teamNow)).toBeNull();
      expect(kept.sharedWith).not.toContain('gone');
      expect(seenBy(choice)).toEqual(expect.arrayContaining(seenBy(kept, { id: 'me', team: teamNow })));
    }),
    { seed: 7 },
  );
});
