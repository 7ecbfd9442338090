import { EMPTY_READING } from '@inyeon/contract';
import { expect, test } from 'vitest';
import { nextToReview, withUnsent } from './captures';
import { standingOf, tally } from './standing';

const job = (id, more = {}) => ({
  ...EMPTY_READING,
  id,
  state: 'review',
  fields: { name: '한서윤' },
  duplicates: [],
  repeatOfId: null,
  shareRequest: null,
  ...more,
});
const item = (kind, input, more = {}) => ({ kind, input, tried: false, refusal: null, ...more });
const states = (captures) => captures.map(({ id, state }) => `${id} ${state}`);

test("a photo whose reply was lost is listed once, as the server's", () => {
  const unsent = [item('capture', { id: 'a' }, { tried: true }), item('capture', { id: 'b' })];
  expect(states(withUnsent([job('a')], unsent))).toEqual(['a review', 'b queued']);
});

test('unsent saves and discards show at once, and a refused save does not count as saved', () => {
  const captures = withUnsent(
    [job('a'), job('b'), job('c')],
    [
      item('save', { id: 'card', captureId: 'a' }),
      item('discard', { id: 'b' }),
      item('save', { id: 'other', captureId: 'c' }, { refusal: { code: 'duplicate' } }),
      item('capture', { id: 'd' }, { refusal: { code: 'not_an_image' } }),
    ],
  );
  expect(states(captures)).toEqual(['a saved', 'c review', 'd failed']);
  expect(tally(captures)).toEqual({ saved: 1, review: 1, failed: 1, left: 0 });
});

test('review goes forward to the next card that is read, and ends after the last', () => {
  const captures = [job('a'), job('b', { state: 'saved' }), job('c', { state: 'failed' }), job('d')];
  expect([undefined, 'a', 'b', 'd'].map((id) => nextToReview(captures, id)?.id)).toEqual([
    'a',
    'd',
    'd',
    undefined,
  ]);
});

test.each([
  [{}, 'clean'],
  [{ unsure: ['mobile'] }, 'unsure'],
  [{ fields: { companyName: '가람솔테크' } }, 'unsure'],
  [{ unsure: ['mobile'], repeatOfId: 'b' }, 'repeat'],
  [{ duplicates: [{}], repeatOfId: 'b' }, 'duplicate'],
  [{ duplicates: [{}], shareRequest: 'approved' }, 'requestApproved'],
  [{ state: 'queued', onDevice: true }, 'limit'],
  [{ state: 'queued', onDevice: false }, 'queued'],
])('under the hourly limit, %j stands as %s', (more, standing) => {
  expect(standingOf(job('a', more), 'limit')).toBe(standing);
});
