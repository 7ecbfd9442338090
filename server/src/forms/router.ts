import { ApiError, isAdmin, tidy } from '@inyeon/contract';
import type { FormFile } from '@inyeon/contract';
import { and, count, eq, getTableColumns } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { users } from '../company/tables';
import type { UserRow } from '../company/tables';
import type { Queries } from '../db/database';
import { pageByTime } from '../db/paging';
import { byName, found } from '../db/queries';
import { asMember } from '../http/procedures';
import { attachUploads } from '../media/attaching';
import { media } from '../media/tables';
import { formFiles } from './tables';

function selectForms(
  db: Queries,
  member: UserRow,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<FormFile[]> {
  return db
    .select({
      ...getTableColumns(formFiles),
      name: media.name,
      sizeBytes: media.sizeBytes,
      uploadedBy: users.id,
      uploaderName: users.name,
    })
    .from(formFiles)
    .innerJoin(media, eq(media.key, formFiles.key))
    .innerJoin(users, eq(users.id, media.uploadedBy))
    .where(and(eq(formFiles.companyId, member.companyId), where))
    .orderBy(...orderBy)
    .limit(limit);
}

const folders = asMember.forms.folders.handler(async ({ context: { db, member } }) => ({
  items: await db
    .select({ name: formFiles.folder, fileCount: count() })
    .from(formFiles)
    .where(eq(formFiles.companyId, member.companyId))
    .groupBy(formFiles.folder)
    .orderBy(byName(formFiles.folder)),
  nextCursor: null,
}));

const list = asMember.forms.list.handler(async ({ context: { db, member }, input }) => {
  const paging = pageByTime(formFiles, input);
  const inFolder = input.folder ? eq(formFiles.folder, tidy(input.folder)) : undefined;
  return paging.page(
    await selectForms(db, member, and(inFolder, paging.where), paging.orderBy, paging.limit),
  );
});

const create = asMember.forms.create.handler(async ({ context: { db, member }, input: { key, folder } }) => {
  await db.transaction(async (tx) => {
    await attachUploads(tx, member, [key]);
    await tx
      .insert(formFiles)
      .values({ companyId: member.companyId, folder: tidy(folder), key })
      .onConflictDoNothing();
  });
  return found(await selectForms(db, member, eq(formFiles.key, key)));
});

const remove = asMember.forms.delete.handler(async ({ context: { db, member }, input: { id } }) => {
  const { uploadedBy } = found(await selectForms(db, member, eq(formFiles.id, id)));
  if (uploadedBy !== member.id && !isAdmin(member)) throw new ApiError('forbidden');
  await db.delete(formFiles).where(eq(formFiles.id, id));
  return {};
});

export const formRouter = { forms: { folders, list, create, delete: remove } };
