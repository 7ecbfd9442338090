import { afterEach, expect, test, vi } from 'vitest';
import { BookAddress, hasFilters, toBookQuery } from './bookAddress';
import { daysOf, readDay } from './filters/dayRange';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Seoul', '2027-03-13T15:00:00.000Z', '2027-03-14T15:00:00.000Z'],
  ['America/New_York', '2027-03-14T05:00:00.000Z', '2027-03-15T04:00:00.000Z'],
])('a day in the filter is the whole of that day in %s', (zone, from, to) => {
  vi.stubEnv('TZ', zone);
  expect(toBookQuery(BookAddress.parse({ from: '2027-03-14', to: '2027-03-14' }))).toMatchObject({
    from,
    to,
  });
});

test("periods end on the viewer's today", () => {
  vi.stubEnv('TZ', 'Asia/Seoul');
  const earlyOnNewYear = new Date('2026-12-31T16:00:00Z');
  expect(daysOf('year', earlyOnNewYear)).toEqual({ from: '2027-01-01', to: '2027-01-01' });
  expect(daysOf('week', earlyOnNewYear)).toEqual({ from: '2026-12-26', to: '2027-01-01' });
});

test('a mangled address opens My book with the parts that still make sense', () => {
  const address = BookAddress.parse({ book: 'x', owner: '1', from: '2027-02-30', tag: ['a', 'b'], q: '한' });
  expect(address).toEqual({ book: 'my', order: 'newest', q: '한' });
  expect(hasFilters(address)).toBe(false);
});

test.each(['20270107', '2027-01-07', ' 2027. 1. 7. ', '2027/1/7', '2027년 1월 7일', '２０２７０１０７'])(
  '"%s" is read as a day',
  (text) => expect(readDay(text)).toBe('2027-01-07'),
);

test.each(['2027117', '1/7/2027', '2027-02-30', 'soon'])('"%s" is refused as a day', (text) =>
  expect(readDay(text)).toBeNull(),
);
