import { LIMITS } from '@inyeon/contract';
import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import { pageByTime } from '../db/paging';
import { upload } from '../http/fileRoute';
import { asMember } from '../http/procedures';
import { toJob, toJobs } from './jobs';
import { createCapture, discardCapture, findCapture, retryCapture } from './lifecycle';
import { captures } from './tables';

const PHOTO = { field: 'image', bytes: LIMITS.photoBytes, refusal: 'image_too_large' } as const;

const list = asMember.captures.list.handler(async ({ context: { db, member }, input }) => {
  const unfinished = and(eq(captures.userId, member.id), isNull(captures.finishedAt));
  const wanted = input.batchId
    ? eq(captures.batchId, input.batchId)
    : or(
        unfinished,
        inArray(captures.batchId, db.select({ batchId: captures.batchId }).from(captures).where(unfinished)),
      );
  const paging = pageByTime(captures, input, 'oldest');
  const { items, nextCursor } = paging.page(
    await db
      .select()
      .from(captures)
      .where(and(eq(captures.userId, member.id), ne(captures.state, 'discarded'), wanted, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
  return { items: await toJobs(db, member, items), nextCursor };
});

const get = asMember.captures.get.handler(
  async ({ context: { db, member, captureEvents }, input: { id, wait } }) =>
    toJob(
      db,
      member,
      await captureEvents.watch(
        id,
        wait * 1000,
        () => findCapture(db, member, id),
        ({ leaseUntil }) => leaseUntil === null,
      ),
    ),
);

const retry = asMember.captures.retry.handler(async ({ context: { db, member }, input }) =>
  toJob(db, member, await retryCapture(db, member, input.id)),
);

const discard = asMember.captures.discard.handler(async ({ context: { db, member }, input }) => {
  await discardCapture(db, member, input.id);
  return {};
});

export const captureRouter = { captures: { list, get, retry, discard } };

export const captureFileHandlers = {
  uploadCapture: upload('uploadCapture', PHOTO, async (context, photo, input) =>
    toJob(context.db, context.member, await createCapture(context, context.member, photo, input)),
  ),
};
