import { isDeepStrictEqual } from 'node:util';
import { Sharing, Tags } from '@inyeon/contract';
import type { CardEdit, HistoryEntry } from '@inyeon/contract';
import { and, eq, sql } from 'drizzle-orm';
import { finishCapture } from '../../captures/lifecycle';
import type { UserRow } from '../../company/tables';
import type { Transaction } from '../../db/database';
import { asRecords, insertMany } from '../../db/insertMany';
import { found } from '../../db/queries';
import { invalidInput } from '../../http/failures';
import { findOwned, requireOwned } from '../seenCards';
import { setSharing } from '../sharing/shareLists';
import { CHANGED, cardHistory, cards } from '../tables';
import type { CardRow } from '../tables';
import { CONTENT_FIELDS, applyTyped, cappedAtNow, contentColumns } from './content';
import type { Content } from './content';
import { digest } from './duplicates';

type HistoryRow = typeof cardHistory.$inferInsert;

interface Outcome {
  card: Partial<CardRow>;
  history: HistoryRow[];
}

const keyOf = (edit: CardEdit): string => digest(JSON.stringify(edit));

const changesBetween = (before: Content, after: Content): HistoryEntry['changes'] =>
  CONTENT_FIELDS.map((field) => ({ field, from: before[field], to: after[field] })).filter(
    ({ from, to }) => !isDeepStrictEqual(from, to),
  );

const isLatest = (card: CardRow, field: string, editedAt: string): boolean =>
  editedAt >= (card.fieldTimes[field] ?? card.writtenAt);

/** The latest edit of each field wins: what the card becomes, and what its history gains. */
function merge(card: CardRow, edit: CardEdit): Outcome {
  const editedAt = cappedAtNow(edit.updatedAt);
  const won = CONTENT_FIELDS.filter((field) => edit[field] !== undefined && isLatest(card, field, editedAt));
  const content = applyTyped(card, Object.fromEntries(won.map((field) => [field, edit[field]])));
  const lost = changesBetween(content, applyTyped(card, edit));

  const entry = { cardId: card.id, editorId: card.ownerId, editKey: keyOf(edit), editedAt };
  return {
    card: {
      ...contentColumns(card.companyId, content),
      id: card.id,
      fieldTimes: { ...card.fieldTimes, ...Object.fromEntries(won.map((field) => [field, editedAt])) },
      updatedAt: won.length > 0 && editedAt > card.updatedAt ? editedAt : card.updatedAt,
    },
    history: [
      { ...entry, lost: false, changes: changesBetween(card, content) },
      ...(lost.length > 0 ? [{ ...entry, lost: true, changes: lost }] : []),
    ],
  };
}

async function store(tx: Transaction, outcomes: Outcome[]): Promise<void> {
  const edited = outcomes.map(({ card }) => card);
  if (!edited[0]) return;
  const columns = Object.keys(edited[0]).map((column) => [column, sql`given.${sql.identifier(column)}`]);
  await tx
    .update(cards)
    .set({ ...Object.fromEntries(columns), ...CHANGED })
    .from(asRecords(cards, edited))
    .where(sql`${cards.id} = given.id`);
  await insertMany(
    tx,
    cardHistory,
    outcomes.flatMap(({ history }) => history),
  );
}

const lostFieldsIn = (history: HistoryRow[]): string[] =>
  history.flatMap(({ lost, changes }) => (lost ? changes.map(({ field }) => field) : []));

/** Gives the fields that lost to a later edit. A replay changes nothing, sharing included. */
export async function editCard(tx: Transaction, owner: UserRow, edit: CardEdit): Promise<string[]> {
  const card = found(await requireOwned(tx, owner, [edit.id]));
  const earlier = await tx
    .select()
    .from(cardHistory)
    .where(and(eq(cardHistory.cardId, card.id), eq(cardHistory.editKey, keyOf(edit))));
  const editedAt = cappedAtNow(edit.updatedAt);
  const sharing = Sharing.keyof().options.filter((field) => edit[field]);
  const lostSharing = isLatest(card, 'shareScope', editedAt) ? [] : sharing;
  if (earlier.length > 0) return [...lostFieldsIn(earlier), ...lostSharing];

  const { card: edited, history } = merge(card, edit);
  const images = edit.captureId ? await finishCapture(tx, owner, edit.captureId, card.id) : null;
  await store(tx, [{ card: { ...edited, ...images }, history }]);
  if (sharing.length > lostSharing.length) await setSharing(tx, owner, [card.id], edit, editedAt);
  return [...lostFieldsIn(history), ...lostSharing];
}

export async function tagCards(
  tx: Transaction,
  owner: UserRow,
  ids: string[],
  added: string[],
): Promise<string[]> {
  const owned = await findOwned(tx, owner, ids);
  const outcomes = owned.map((card) => {
    const tags = Tags.safeParse([...card.tags, ...added]);
    if (!tags.success) throw invalidInput(tags.error.issues.map((issue) => ({ ...issue, path: ['tags'] })));
    return merge(card, { id: card.id, tags: tags.data, updatedAt: cappedAtNow() });
  });
  await store(tx, outcomes);
  return owned.map(({ id }) => id);
}
