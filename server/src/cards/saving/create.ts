import { randomUUID } from 'node:crypto';
import { ApiError } from '@inyeon/contract';
import type { CardSource, NewCard, Sharing } from '@inyeon/contract';
import { and, eq } from 'drizzle-orm';
import { finishCapture } from '../../captures/lifecycle';
import type { UserRow } from '../../company/tables';
import type { Transaction } from '../../db/database';
import { insertMany } from '../../db/insertMany';
import { found } from '../../db/queries';
import { attachUploads } from '../../media/attaching';
import { creditNewCards } from '../../points/ledger';
import { addToShareLists } from '../sharing/shareLists';
import { cards } from '../tables';
import type { CardRow } from '../tables';
import { BLANK_CONTENT, applyTyped, cappedAtNow, contentColumns, isNamed } from './content';
import type { Content } from './content';
import { findCandidates } from './duplicates';

export interface CardToInsert extends Partial<Pick<CardRow, 'imageKey' | 'photoKey' | 'dupOfId'>> {
  id: string;
  content: Content;
}

type SaveOptions = Sharing & Pick<NewCard, 'inMyBook' | 'updatedAt'> & { source: CardSource };

/** Stores cards that have been through the duplicate check, with their shares and points. */
export async function insertCards(
  tx: Transaction,
  owner: UserRow,
  newCards: CardToInsert[],
  options: SaveOptions,
): Promise<void> {
  if (newCards.length === 0) return;
  const { source, shareScope, sharedWith = [], inMyBook = true } = options;
  const writtenAt = cappedAtNow(options.updatedAt);
  const common = {
    companyId: owner.companyId,
    ownerId: owner.id,
    source,
    shareScope,
    inOwnersBook: inMyBook,
    writtenAt,
    updatedAt: writtenAt,
  };
  const rows = newCards.map(({ content, ...card }) => ({
    ...card,
    ...common,
    ...contentColumns(owner.companyId, content),
  }));
  await insertMany(tx, cards, rows);

  if (shareScope !== 'private')
    await addToShareLists(
      tx,
      owner,
      newCards.map(({ id }) => id),
      sharedWith,
    );
  await creditNewCards(
    tx,
    owner,
    newCards.filter(({ dupOfId }) => !dupOfId).map(({ id }) => id),
  );
}

async function imagesFor(
  tx: Transaction,
  owner: UserRow,
  id: string,
  { captureId, imageKey }: NewCard,
): Promise<Partial<CardToInsert> | null> {
  if (captureId) return finishCapture(tx, owner, captureId, id);
  if (imageKey && !found(await attachUploads(tx, owner, [imageKey])).imageType)
    throw new ApiError('not_an_image');
  return { imageKey };
}

/**
 * Gives the new card's id; the transaction must hold the company's lock. A repeated id changes nothing.
 * A refusal as `duplicate` comes before any write, so the caller may carry on with the transaction.
 */
export async function createCard(tx: Transaction, owner: UserRow, card: NewCard): Promise<string> {
  if (card.id && (await tx.$count(cards, eq(cards.id, card.id))) > 0) return card.id;

  const content = applyTyped(BLANK_CONTENT, card);
  if (!isNamed(content)) throw new ApiError('name_required');
  if (card.dupOfId) {
    found(
      await tx
        .select({ id: cards.id })
        .from(cards)
        .where(and(eq(cards.id, card.dupOfId), eq(cards.companyId, owner.companyId))),
    );
  } else {
    const candidates = (await findCandidates(tx, owner, [content])).flat();
    if (candidates.length > 0) throw new ApiError('duplicate', { candidates });
  }

  const id = card.id ?? randomUUID();
  await insertCards(
    tx,
    owner,
    [{ id, content, dupOfId: card.dupOfId, ...(await imagesFor(tx, owner, id, card)) }],
    card,
  );
  return id;
}
