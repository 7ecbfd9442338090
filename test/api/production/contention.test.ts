import { posts } from '@inyeon/server/boards/tables';
import { daysAgo, exclusively } from '@inyeon/server/db/queries';
import { formFiles } from '@inyeon/server/forms/tables';
import { keepHouse } from '@inyeon/server/housekeeping';
import { attachUploads } from '@inyeon/server/media/attaching';
import { media } from '@inyeon/server/media/tables';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addCompany, addOffice } from '../../support/people';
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

test('the sweep leaves a day-old upload that is being attached', async () => {
  const { admin, company } = await addCompany(server);
  const { key } = await admin.upload('/media', { file: new File(['양식'], 'form.txt') });
  await db
    .update(media)
    .set({ createdAt: daysAgo(2) })
    .where(eq(media.key, key));
  await db.transaction(async (tx) => {
    await attachUploads(tx, admin, [key]);
    await keepHouse(server.services);
    await tx.insert(formFiles).values({ companyId: company.id, folder: '총무', key });
  });
  expect(await (await admin.request(`/media/${key}`)).text()).toBe('양식');
});

test('a comment on a post that is being deleted finds it missing', async () => {
  const { member, teammate } = await addOffice(server);
  const [board] = (await member.api.boards.list()).items;
  const { id } = await member.api.posts.create({
    boardId: board.id,
    title: '보고',
    recipientIds: [teammate.id],
  });
  const waiters = () =>
    db.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);
  const { answer } = await db.transaction(async (tx) => {
    await tx.delete(posts).where(eq(posts.id, id));
    const sent = teammate.api.comments.create({ postId: id, body: '확인' }).catch((error) => error);
    await expect.poll(waiters).toBe(1);
    return { answer: sent };
  });
  expect(await answer).toMatchObject({ code: 'not_found' });
});
