import { ApiError, LIMITS } from '@inyeon/contract';
import type { AddOn, Page } from '@inyeon/contract';
import { eq } from 'drizzle-orm';
import { attachPicture } from '../admin/pictures';
import { administer, ownRow } from '../admin/scope';
import type { Queries } from '../db/database';
import { found } from '../db/queries';
import { asMember } from '../http/procedures';
import { addOns } from './tables';

async function tilesOf(db: Queries, companyId: string): Promise<Page<AddOn>> {
  const items = await db.select().from(addOns).where(eq(addOns.companyId, companyId)).orderBy(addOns.order);
  return { items, nextCursor: null };
}

const list = asMember.addOns.list.handler(({ context: { db, member } }) => tilesOf(db, member.companyId));

const create = asMember.addOns.create.handler(({ context: { db, member }, input }) =>
  administer(db, member, async (tx) => {
    const { items } = await tilesOf(tx, member.companyId);
    if (items.length >= LIMITS.addOns) throw new ApiError('too_many_add_ons');
    await attachPicture(tx, member, input.iconUrl, null);
    const order = (items.at(-1)?.order ?? -1) + 1;
    return found(
      await tx
        .insert(addOns)
        .values({ ...input, companyId: member.companyId, order })
        .returning(),
    );
  }),
);

const replace = asMember.addOns.replace.handler(({ context: { db, member }, input }) =>
  administer(db, member, async (tx) => {
    const chosen = ownRow(addOns, member, input.id);
    const { iconUrl } = found(await tx.select().from(addOns).where(chosen));
    await attachPicture(tx, member, input.iconUrl, iconUrl);
    return found(await tx.update(addOns).set(input).where(chosen).returning());
  }),
);

const reorder = asMember.addOns.reorder.handler(({ context: { db, member }, input }) =>
  administer(db, member, async (tx) => {
    const { items } = await tilesOf(tx, member.companyId);
    const ids = [...new Set([...input.ids, ...items.map(({ id }) => id)])];
    if (ids.length > items.length) throw new ApiError('not_found');
    for (const [order, id] of ids.entries()) await tx.update(addOns).set({ order }).where(eq(addOns.id, id));
    return tilesOf(tx, member.companyId);
  }),
);

const remove = asMember.addOns.delete.handler(async ({ context: { db, member }, input }) => {
  found(
    await db
      .delete(addOns)
      .where(ownRow(addOns, member, input.id))
      .returning(),
  );
  return {};
});

export const addOnRouter = { addOns: { list, create, replace, reorder, delete: remove } };
