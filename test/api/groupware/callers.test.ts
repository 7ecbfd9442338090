import { CallerSync } from '@inyeon/app/services/callerCard/callerSync';
import { users } from '@inyeon/server/company/tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

/** The app's own syncing, over an index that does in memory what the phone's does on disk. */
function phoneOf(person) {
  const [callers, stored] = [new Map(), new Map()];
  const index = {
    replace: async (changed) => changed.forEach((caller) => callers.set(caller.cardId, caller)),
    clear: async () => callers.clear(),
  };
  const storage = {
    read: (key) => stored.get(key),
    write: (key, value) => stored.set(key, value),
    remove: (key) => stored.delete(key),
  };
  const sync = new CallerSync(index, storage, person.api.callers.changes);
  async function callFrom(digits) {
    await sync.update();
    return [...callers.values()]
      .filter(({ numbers }) => numbers.includes(digits))
      .map(({ name, detail }) => `${name}: ${detail}`);
  }
  return { sync, callers, callFrom };
}

const CARD = {
  name: '한서윤',
  companyName: '가람솔테크',
  title: '과장',
  mobile: '010-2345-6789',
  phone: '1588-1234',
  source: 'manual',
  shareScope: 'team',
};

test('a card in full is found by either of its numbers, in either form; a locked one is not there', async () => {
  const { member, teammate, outsider } = await addOffice(server);
  await member.api.cards.create(CARD);
  for (const digits of ['01023456789', '821023456789', '15881234']) {
    expect(await phoneOf(teammate).callFrom(digits)).toEqual(['한서윤: 가람솔테크 · 과장']);
  }
  expect(JSON.stringify(await outsider.api.callers.changes({}))).not.toMatch(/23456789|한서윤/);
});

test.each([
  ['withdrawn', ({ member }, id) => member.api.cards.share({ id, shareScope: 'private' })],
  ['deleted', ({ member }, id) => member.api.cards.delete({ id })],
  [
    'given a new number',
    ({ member }, id) =>
      member.api.cards.edit({ id, mobile: '010-3456-7890', updatedAt: new Date().toISOString() }),
  ],
  [
    "lost through its owner's move",
    ({ member }) => server.db.update(users).set({ teamId: null }).where(eq(users.id, member.id)),
  ],
])('a card that is %s leaves the index', async (_how, change) => {
  const office = await addOffice(server);
  const { id } = await office.member.api.cards.create(CARD);
  const { callFrom } = phoneOf(office.teammate);
  expect(await callFrom('01023456789')).toHaveLength(1);
  await change(office, id);
  expect(await callFrom('01023456789')).toEqual([]);
});

test('an update that is under way at sign-out leaves the index empty', async () => {
  const { member } = await addOffice(server);
  await member.api.cards.create(CARD);
  const { sync, callers } = phoneOf(member);
  await Promise.all([sync.update(), sync.clear()]);
  expect(callers.size).toBe(0);
});
