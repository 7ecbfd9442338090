import { ApiError } from '@inyeon/contract';
import { awaitShare, finishCapture } from '../captures/lifecycle';
import type { UserRow } from '../company/tables';
import type { Database, Transaction } from '../db/database';
import { exclusively, found } from '../db/queries';
import { download, upload } from '../http/fileRoute';
import { asMember } from '../http/procedures';
import { ANY_FILE } from '../http/upload';
import { countBooks, listFilterValues } from './books/counts';
import { listCards } from './books/list';
import { createCard } from './saving/create';
import { deleteCards, restoreCards } from './saving/deletion';
import { findCandidates } from './saving/duplicates';
import { editCard, tagCards } from './saving/edit';
import { listHistory } from './saving/history';
import { findCards, findOwnCard, findOwned, requireOwned } from './seenCards';
import { setBookmark } from './sharing/bookmarks';
import { countOpenRequests, decideRequest, listRequests, requestShare } from './sharing/requests';
import { addToShareLists, setSharing } from './sharing/shareLists';
import { emailCard } from './transfer/email';
import { exportCards } from './transfer/export';
import { importContacts, readContactFile } from './transfer/import';

const { cards: route, shareRequests: requestRoute } = asMember;

/** Card writes take turns within a company, which settles duplicate races and orders the changes. */
function write<Result>(
  { db, member }: { db: Database; member: UserRow },
  work: (tx: Transaction, member: UserRow) => Promise<Result>,
): Promise<Result> {
  return exclusively(db, member.companyId, (tx) => work(tx, member));
}

const reading = {
  list: route.list.handler(({ context: { db, member }, input }) => listCards(db, member, input)),
  counts: route.counts.handler(({ context: { db, member } }) => countBooks(db, member)),
  filterValues: route.filterValues.handler(async ({ context: { db, member }, input }) => ({
    items: await listFilterValues(db, member, input),
    nextCursor: null,
  })),
  get: route.get.handler(async ({ context: { db, member }, input }) =>
    found(await findCards(db, member, [input.id])),
  ),
  history: route.history.handler(({ context: { db, member }, input }) => listHistory(db, member, input)),
  checkAccess: route.checkAccess.handler(async ({ context: { db, member }, input: { ids } }) => {
    const locked = new Map((await findCards(db, member, ids)).map((card) => [card.id, card.locked]));
    return { locked: ids.filter((id) => locked.get(id)), gone: ids.filter((id) => !locked.has(id)) };
  }),
};

const saving = {
  findDuplicates: route.findDuplicates.handler(async ({ context: { db, member }, input }) => ({
    candidates: (await findCandidates(db, member, [input])).flat().filter(({ id }) => id !== input.exceptId),
  })),
  create: route.create.handler(async ({ context, input }) =>
    findOwnCard(
      context.db,
      context.member,
      await write(context, (tx, member) => createCard(tx, member, input)),
    ),
  ),
  edit: route.edit.handler(({ context, input }) =>
    write(context, async (tx, member) => ({
      lostFields: await editCard(tx, member, input),
      ...(await findOwnCard(tx, member, input.id)),
    })),
  ),
  delete: route.delete.handler(({ context, input: { id } }) =>
    write(context, async (tx, member) => {
      await deleteCards(tx, member, [id]);
      // Checked afterwards, so that the owner's repeated request succeeds.
      if ((await findCards(tx, member, [id])).length > 0) throw new ApiError('not_owner');
      return findOwnCard(tx, member, id);
    }),
  ),
  tagMany: route.tagMany.handler(async ({ context, input }) => ({
    ids: await write(context, (tx, member) => tagCards(tx, member, input.ids, input.tags)),
  })),
  deleteMany: route.deleteMany.handler(async ({ context, input }) => ({
    ids: await write(context, (tx, member) => deleteCards(tx, member, input.ids)),
  })),
  restoreMany: route.restoreMany.handler(async ({ context, input }) => ({
    ids: await write(context, (tx, member) => restoreCards(tx, member, input.ids)),
  })),
};

const sharing = {
  share: route.share.handler(({ context, input: { id, captureId, ...choice } }) =>
    write(context, async (tx, member) => {
      await requireOwned(tx, member, [id]);
      await setSharing(tx, member, [id], choice);
      if (captureId) await finishCapture(tx, member, captureId, id);
      return findOwnCard(tx, member, id);
    }),
  ),
  shareMany: route.shareMany.handler(({ context, input: { shareScope, sharedWith = [], ...selection } }) =>
    write(context, async (tx, member) => {
      const ids = (await findOwned(tx, member, selection.ids)).map(({ id }) => id);
      await setSharing(tx, member, ids, { shareScope });
      if (shareScope !== 'private') await addToShareLists(tx, member, ids, sharedWith);
      return { ids };
    }),
  ),
  bookmark: route.bookmark.handler(({ context, input: { id, captureId, inMyBook } }) =>
    write(context, async (tx, member) => {
      if (captureId) await finishCapture(tx, member, captureId, id);
      return setBookmark(tx, member, id, inMyBook);
    }),
  ),
};

const transfer = {
  importContacts: route.importContacts.handler(
    ({ context: { db, member }, input: { contacts, ...choice } }) =>
      importContacts(db, member, contacts, choice),
  ),
  email: route.email.handler(async ({ context, input }) => {
    await emailCard(context, context.member, input);
    return {};
  }),
};

const shareRequests = {
  create: requestRoute.create.handler(({ context, input: { id, captureId } }) =>
    write(context, async (tx, member) => {
      if (captureId) await awaitShare(tx, member, captureId, id);
      return requestShare(tx, member, id);
    }),
  ),
  list: requestRoute.list.handler(({ context: { db, member }, input }) => listRequests(db, member, input)),
  countOpen: requestRoute.countOpen.handler(({ context: { db, member } }) => countOpenRequests(db, member)),
  decide: requestRoute.decide.handler(({ context, input }) =>
    write(context, (tx, member) => decideRequest(tx, member, input.id, input.state)),
  ),
};

export const cardRouter = { cards: { ...reading, ...saving, ...sharing, ...transfer }, shareRequests };

export const cardFileHandlers = {
  importCards: upload('importCards', ANY_FILE, async ({ db, member }, file, choice) =>
    importContacts(db, member, await readContactFile(file.path), choice),
  ),
  exportCards: download('exportCards', (context, filter) => exportCards(context, context.member, filter)),
};
