import { exclusively } from '@inyeon/server/db/queries';
import { expect, test } from 'vitest';
import { addCompany } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();
const { db } = server;

test("writes that queue behind one company's long job leave other companies served", async () => {
  const [{ company: busy }, { admin }] = [await addCompany(server), await addCompany(server)];
  const { queued } = await exclusively(db, busy.id, async () => {
    const waiting = Array.from({ length: 2 * db.$client.options.max }, (_, place) =>
      exclusively(db, busy.id, async () => place),
    );
    const card = await admin.api.cards.create({ name: '한서윤', source: 'manual', shareScope: 'private' });
    expect(card.name).toBe('한서윤');
    return { queued: waiting };
  });
  expect(await Promise.all(queued)).toEqual([...queued.keys()]);
});
