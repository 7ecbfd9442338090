import { CONTACT_FIELDS, correctContact } from '@inyeon/contract';
import type { Card, CardContent, Contact, SeenCard, Sharing } from '@inyeon/contract';
import type { ItemOf, OutboxItem } from '../outbox/tasks';
import type { Viewer } from './bookQuery';

const BLANK = Object.fromEntries(CONTACT_FIELDS.map((field) => [field, null])) as Record<keyof Contact, null>;

function changed(card: Card, input: CardContent & Partial<Sharing>): Card {
  const contact = { ...card, ...correctContact(input).fields };
  const {
    memo = card.memo,
    tags = card.tags,
    shareScope = card.shareScope,
    sharedWith = card.sharedWith,
  } = input;
  return {
    ...contact,
    name: contact.name ?? '',
    companyName: contact.companyName ?? '',
    memo: memo || null,
    tags,
    shareScope,
    sharedWith,
  };
}

function created({ input, createdAt }: ItemOf<'save'>, owner: Viewer): Card {
  const card: Card = {
    ...BLANK,
    id: input.id,
    locked: false,
    companyId: owner.companyId,
    ownerId: owner.id,
    ownerName: owner.name,
    name: '',
    companyName: '',
    memo: null,
    tags: [],
    imageKey: input.imageKey ?? null,
    photoKey: null,
    source: input.source,
    shareScope: input.shareScope,
    sharedWith: [],
    inMyBook: input.inMyBook ?? true,
    dupOfId: input.dupOfId ?? null,
    createdAt,
    updatedAt: createdAt,
  };
  return changed(card, input);
}

/** The saves and edits that still wait in the outbox, as they will look once the server has them. */
export interface UnsentCards {
  /** Newest first, with their edits. */
  saves: Card[];
  has(id: string): boolean;
  withEdits(card: SeenCard): SeenCard;
}

export function unsentCards(items: readonly OutboxItem[], viewer: Viewer): UnsentCards {
  const waiting = items.filter((item) => !item.refusal);
  const edits = waiting.filter((item) => item.kind === 'edit');
  const saves = waiting.filter((item) => item.kind === 'save');
  const ids = new Set([...saves, ...edits].map(({ input }) => input.id));
  const edited = (card: Card): Card =>
    edits.reduce((last, { input }) => (input.id === card.id ? changed(last, input) : last), card);

  return {
    saves: saves.map((item) => edited(created(item, viewer))).reverse(),
    has: (id) => ids.has(id),
    withEdits: (card) => (card.locked || !ids.has(card.id) ? card : edited(card)),
  };
}
