import { randomUUID } from 'node:crypto';
import { ApiError, CONTACT_FIELDS, Card, correctContact } from '@inyeon/contract';
import type { ContactFields, NewCard } from '@inyeon/contract';
import { candidatesFor } from './duplicates';
import { serve } from './procedures';
import { found, now, page } from './world';
import type { World } from './world';

const BLANK = {
  ...Object.fromEntries(CONTACT_FIELDS.map((field) => [field, null])),
  locked: false,
  memo: null,
  tags: [],
  imageKey: null,
  photoKey: null,
  source: 'manual',
  shareScope: 'private',
  sharedWith: [],
  inMyBook: true,
  dupOfId: null,
};

// Input coercion lists every absent field as undefined.
const given = (input: object) =>
  Object.fromEntries(Object.entries(input).filter(([, value]) => value !== undefined));

/** Stores a card, finishing the capture that it names and taking its image. */
function store(world: World, card: ContactFields & { id: string; captureId?: string }) {
  const capture = card.captureId ? found(world.captures.get(card.captureId)) : undefined;
  if (capture) world.captures.set(capture.id, { ...capture, state: 'saved', error: null, cardId: card.id });
  const { fields } = correctContact(card);
  const images = capture && { imageKey: capture.imageKey, photoKey: capture.imageKey };
  const stored = Card.parse({
    ...card,
    ...fields,
    name: fields.name ?? '',
    companyName: fields.companyName ?? '',
    ...images,
  });
  world.cards.set(card.id, stored);
  return stored;
}

/** Adds a card without the duplicate check; unless `details` says otherwise, it is the signed-in user's. */
export function addCard(world: World, details: Partial<Card> | NewCard) {
  const { id: ownerId, name: ownerName, companyId } = found(world.me.user);
  const createdAt = now();
  const defaults = { ...BLANK, companyId, ownerId, ownerName, createdAt, updatedAt: createdAt };
  return store(world, { ...defaults, ...given(details), id: details.id ?? randomUUID() });
}

export const cardRoutes = {
  create: serve.cards.create.handler(({ context: { world }, input }) => {
    const first = world.cards.get(input.id ?? '');
    if (first) return first;
    if (!input.name && !input.companyName) throw new ApiError('name_required');
    const candidates = candidatesFor(world, input);
    if (candidates.length > 0 && !input.dupOfId) throw new ApiError('duplicate', { candidates });
    return addCard(world, input);
  }),

  edit: serve.cards.edit.handler(({ context: { world }, input }) => {
    const card = found(world.cards.get(input.id));
    const lost = card.updatedAt !== card.createdAt && card.updatedAt > input.updatedAt;
    return lost
      ? { ...card, lostFields: CONTACT_FIELDS.filter((field) => field in given(input)) }
      : { ...store(world, { ...card, ...given(input) }), lostFields: [] };
  }),

  get: serve.cards.get.handler(({ context: { world }, input }) => found(world.cards.get(input.id))),

  list: serve.cards.list.handler(({ context: { world }, input }) =>
    page([...world.cards.values()].reverse(), input),
  ),

  counts: serve.cards.counts.handler(({ context: { world } }) => {
    const { size } = world.cards;
    return { my: size, team: size, company: size };
  }),

  findDuplicates: serve.cards.findDuplicates.handler(({ context: { world }, input }) => ({
    candidates: candidatesFor(world, input).filter(({ id }) => id !== input.exceptId),
  })),

  checkAccess: serve.cards.checkAccess.handler(({ context: { world }, input }) => ({
    locked: [],
    gone: input.ids.filter((id) => !world.cards.has(id)),
  })),

  email: serve.cards.email.handler(() => ({})),

  countOpenRequests: serve.shareRequests.countOpen.handler(() => ({ count: 0 })),
};
