import { expect, test } from 'vitest';
import { groupStaff, staffRows } from './staffRows';

const groups = groupStaff(
  [
    { id: 'kim', name: '김하늘', teamId: null, phone: '+821020000001' },
    { id: 'park', name: '박도윤', teamId: 'sales', phone: '+821020007777' },
    { id: 'lee', name: '이수아', teamId: 'sales', phone: null },
  ],
  [
    { id: 'empty', name: '신사업팀', leadUserId: null },
    { id: 'sales', name: '영업1팀', leadUserId: 'park' },
  ],
);
const shown = (query) => staffRows(groups, query).map(({ key, ids }) => `${key}:${ids.length}`);

test('lists everyone, then each team that has members, then those in none', () => {
  expect(shown(' ')).toEqual(['everyone:3', 'sales:2', 'park:1', 'lee:1', 'teamless:1', 'kim:1']);
});

test.each(['도윤', 'ㅂㄷㅇ', '7777', '영업 박'])(
  '%s finds one person, and ticking the team selects nobody unseen',
  (query) => {
    expect(shown(query)).toEqual(['sales:1', 'park:1']);
  },
);

test("a team's name finds all its members", () => {
  expect(shown('영업')).toEqual(['sales:2', 'park:1', 'lee:1']);
});
