import { isDeepStrictEqual } from 'node:util';
import { Tags } from '@inyeon/contract';
import type { CardContent, CardEdit, HistoryEntry, Page } from '@inyeon/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { finishCapture } from '../../captures/lifecycle';
import { users } from '../../company/tables';
import type { UserRow } from '../../company/tables';
import type { Queries, Transaction } from '../../db/database';
import { pageByTime } from '../../db/paging';
import { found } from '../../db/queries';
import { invalidInput } from '../../http/failures';
import { findOwned, requireOwned } from '../seenCards';
import { setSharing } from '../sharing/shareLists';
import { CHANGED, cardHistory, cards } from '../tables';
import type { CardRow } from '../tables';
import { CONTENT_FIELDS, applyTyped, cappedAtNow, contentColumns } from './content';
import { digest } from './duplicates';

/** The latest edit of each field wins. Gives the fields in which this one lost. */
async function editContent(
  tx: Transaction,
  card: CardRow,
  edit: CardContent & { updatedAt: string },
): Promise<string[]> {
  const editKey = digest(
    JSON.stringify([edit.updatedAt, ...CONTENT_FIELDS.map((field) => ({ [field]: edit[field] }))]),
  );
  const earlier = await tx
    .select()
    .from(cardHistory)
    .where(and(eq(cardHistory.cardId, card.id), eq(cardHistory.editKey, editKey)));
  if (earlier.length > 0)
    return earlier.flatMap(({ lost, changes }) => (lost ? changes.map(({ field }) => field) : []));

  const editedAt = cappedAtNow(edit.updatedAt);
  const wanted = applyTyped(card, edit);
  const differs = (field: keyof typeof wanted): boolean => !isDeepStrictEqual(card[field], wanted[field]);
  const touched = CONTENT_FIELDS.filter((field) => edit[field] !== undefined || differs(field));
  const won = touched.filter((field) => editedAt >= (card.fieldTimes[field] ?? card.writtenAt));
  const lost = touched.filter((field) => !won.includes(field) && differs(field));

  for (const fields of [won.filter(differs), lost].filter(({ length }) => length > 0)) {
    const changes = fields.map((field) => ({ field, from: card[field], to: wanted[field] }));
    await tx
      .insert(cardHistory)
      .values({ cardId: card.id, editorId: card.ownerId, editKey, editedAt, lost: fields === lost, changes });
  }
  if (won.length > 0) {
    await tx
      .update(cards)
      .set({
        ...contentColumns(card.companyId, {
          ...wanted,
          ...Object.fromEntries(lost.map((field) => [field, card[field]])),
        }),
        ...CHANGED,
        fieldTimes: { ...card.fieldTimes, ...Object.fromEntries(won.map((field) => [field, editedAt])) },
        updatedAt: editedAt > card.updatedAt ? editedAt : card.updatedAt,
      })
      .where(eq(cards.id, card.id));
  }
  return lost;
}

export async function editCard(tx: Transaction, owner: UserRow, edit: CardEdit): Promise<string[]> {
  const card = found(await requireOwned(tx, owner, [edit.id]));
  const images = edit.captureId && (await finishCapture(tx, owner, edit.captureId, card.id));
  if (images)
    await tx
      .update(cards)
      .set({ ...images, ...CHANGED })
      .where(eq(cards.id, card.id));
  if (edit.shareScope ?? edit.sharedWith) await setSharing(tx, owner, [card.id], edit);
  return editContent(tx, card, edit);
}

export async function tagCards(
  tx: Transaction,
  owner: UserRow,
  ids: string[],
  added: string[],
): Promise<string[]> {
  const owned = await findOwned(tx, owner, ids);
  for (const card of owned) {
    const tags = Tags.safeParse([...card.tags, ...added]);
    if (!tags.success) throw invalidInput(tags.error.issues.map((issue) => ({ ...issue, path: ['tags'] })));
    await editContent(tx, card, { tags: tags.data, updatedAt: cappedAtNow() });
  }
  return owned.map(({ id }) => id);
}

export async function listHistory(
  db: Queries,
  owner: UserRow,
  query: { id: string; cursor?: string; limit: number },
): Promise<Page<HistoryEntry>> {
  await requireOwned(db, owner, [query.id]);
  const paging = pageByTime(cardHistory, query);
  return paging.page(
    await db
      .select({ ...getTableColumns(cardHistory), editorName: users.name })
      .from(cardHistory)
      .innerJoin(users, eq(users.id, cardHistory.editorId))
      .where(and(eq(cardHistory.cardId, query.id), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
}
