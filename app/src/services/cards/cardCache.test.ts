import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { selectCards } from './bookQuery';
import { CACHE_LIMITS } from './cachedCards';
import { CardCache } from './cardCache';
import { unsentCards } from './unsentCards';

const viewer = { id: 'me', name: '이수아', companyId: 'ours', teamId: 'sales' };

const card = (id, details = {}) => ({
  id,
  locked: false,
  name: '한서윤',
  companyName: '(주)가람솔테크',
  mobile: '+821023456789',
  memo: `memo-of-${id}`,
  tags: [],
  imageKey: `image-of-${id}`,
  ownerId: 'colleague',
  inMyBook: false,
  createdAt: '2027-01-07T00:00:00.000Z',
  ...details,
});
const locked = (id) => ({ id, locked: true, name: '신유나', companyName: '미르내건설', requested: false });
const many = (count, prefix, details) => Array.from({ length: count }, (_, n) => card(prefix + n, details));

function newDevice() {
  const device = { text: '', images: new Set(), full: false };
  const start = () =>
    new CardCache({
      storage: {
        read: () => (device.text ? JSON.parse(device.text) : undefined),
        write(_key, cached) {
          if (device.full) throw new Error('No room');
          device.text = JSON.stringify(cached);
        },
        remove: () => (device.text = ''),
      },
      images: {
        async open(key, download) {
          await download();
          device.images.add(key);
          return key;
        },
        async keepOnly(keys) {
          device.images = new Set(keys.filter((key) => device.images.has(key)));
        },
      },
      downloadImage: async () => new Response(),
    });
  return Object.assign(device, { start });
}

const idsIn = (cache, query = {}) =>
  selectCards(cache.store.getState().entries, { book: 'company', order: 'newest', ...query }, viewer).map(
    ({ id }) => id,
  );

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('after a restart', () => {
  function restarted() {
    const device = newDevice();
    const cache = device.start();
    const mine = card('mine', {
      name: '홍길동',
      ownerId: 'me',
      inMyBook: true,
      tags: ['전시회', 'VIP 고객'],
    });
    const old = card('old', { mobile: '+821099990000', createdAt: '2026-03-01T00:00:00.000Z' });
    cache.keep([mine, locked('shut'), old], { book: 'company', order: 'newest' });
    cache.keep([old], { book: 'team', order: 'name' });
    vi.runAllTimers();
    return device.start();
  }

  test.each([
    [{}, ['mine', 'shut', 'old']],
    [{ order: 'name' }, ['shut', 'old', 'mine']],
    [{ book: 'my' }, ['mine']],
    [{ book: 'team' }, ['mine', 'old']],
    [{ q: 'ㅎㄱㄷ' }, ['mine']],
    [{ q: '010-9999' }, ['old']],
    [{ q: '미르내' }, ['shut']],
    [{ tag: '전시회' }, ['mine']],
    [{ tag: 'vip고객' }, ['mine']],
    [{ companyName: '가람솔테크 주식회사' }, ['mine', 'old']],
    [{ ownerId: 'colleague' }, ['old']],
    [{ from: '2027-01-01T00:00:00+09:00' }, ['mine']],
    [{ canOpen: true }, ['mine', 'old']],
  ])('%j is answered from the device', (query, ids) => expect(idsIn(restarted(), query)).toEqual(ids));
});

test('whatever happens first, a withdrawn or deleted card leaves neither text nor image', async () => {
  const step = fc.tuple(
    fc.constantFrom('open', 'listedLocked', 'locked', 'gone', 'wait', 'restart', 'fillDisk'),
    fc.constantFrom('a', 'b', 'c'),
  );
  const property = fc.asyncProperty(fc.array(step, { size: 'medium' }), async (steps) => {
    const device = newDevice();
    let cache = device.start();
    const actions = {
      open: (id) => [cache.keep([card(id)]), cache.loadImage(`image-of-${id}`)][1],
      listedLocked: (id) => cache.keep([locked(id)]),
      locked: (id) => cache.withdraw({ locked: [id] }),
      gone: (id) => cache.withdraw({ gone: [id] }),
      wait: () => vi.runAllTimers(),
      restart: () => [vi.clearAllTimers(), (cache = device.start())],
      fillDisk: () => (device.full = true),
    };
    for (const [action, id] of steps) {
      await actions[action](id);
      if (!['listedLocked', 'locked', 'gone'].includes(action)) continue;
      expect(`${device.text} ${[...device.images]}`).not.toContain(`-of-${id}`);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});

test('browsing a large company stays within the limit and does not push My book out', () => {
  const cache = newDevice().start();
  cache.keep(many(300, 'mine', { inMyBook: true }));
  cache.keep(many(5_000, 'theirs'));
  expect(idsIn(cache)).toHaveLength(CACHE_LIMITS.cards);
  expect(idsIn(cache, { book: 'my' })).toHaveLength(300);
});

test('long memos and many images stay within their limits', async () => {
  const device = newDevice();
  const cache = device.start();
  cache.keep(many(400, 'long', { memo: '가'.repeat(5_000) }));
  for (const id of cache.openIds()) await cache.loadImage(`image-of-${id}`);
  vi.runAllTimers();
  expect(device.text.length).toBeLessThan(CACHE_LIMITS.characters * 1.05);
  expect(device.images.size).toBe(CACHE_LIMITS.images);
});

test('signing out leaves nothing, even of answers that were still on their way', async () => {
  const device = newDevice();
  const cache = device.start();
  cache.keep([card('a')]);
  vi.runAllTimers();
  const image = cache.loadImage('image-of-a');
  cache.erase();
  cache.keep([card('b')]);
  await image;
  vi.runAllTimers();
  expect(device).toMatchObject({ text: '', images: new Set() });
});

test('unsent saves and edits show as the server will store them, and refused ones do not', () => {
  const item = (kind, input, refusal = null) => ({
    kind,
    input,
    refusal,
    createdAt: '2027-01-08T00:00:00.000Z',
  });
  const unsent = unsentCards(
    [
      item('save', {
        id: 'new',
        name: '오지훈',
        mobile: '010 2628 4708',
        source: 'manual',
        shareScope: 'team',
      }),
      item('edit', { id: 'new', title: '이사' }),
      item('edit', { id: 'a', memo: null, name: undefined }),
      item('edit', { id: 'a', name: 'Refused' }, { code: 'not_owner' }),
    ],
    viewer,
  );
  expect(unsent.saves).toMatchObject([
    { name: '오지훈', mobile: '+821026284708', title: '이사', ownerId: 'me' },
  ]);
  expect(unsent.withEdits(card('a'))).toMatchObject({ name: '한서윤', memo: null });
  expect(unsent.withEdits(locked('a'))).toEqual(locked('a'));
});
