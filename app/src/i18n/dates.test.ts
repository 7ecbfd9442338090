import { expect, test } from 'vitest';
import { createI18n } from './createI18n';
import { formatAgo } from './dates';

test.each([
  ['2027-01-07T09:02', '방금'],
  ['2027-01-07T08:50', '10분 전'],
  ['2027-01-07T00:00', '9시간 전'],
  ['2027-01-06T23:59', '어제'],
  ['2027-01-05T23:59', '2027-01-05'],
])('at nine in the morning, %s is worded as %s', (moment, words) => {
  expect(formatAgo(moment, createI18n('ko').t, '2027-01-07T09:00')).toBe(words);
});
