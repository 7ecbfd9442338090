import { BOOKS } from '@inyeon/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connect } from '../../../dev/server/client';
import type { Person } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { histories, playHistory } from './randomHistory';
import type { Model } from './randomHistory';
import type { ModelCard } from './rulesModel';
import { exported, mediaStatus, save } from './support';

const server = await suiteServer();

const idsOf = (cards: { id?: string }[]) => cards.map(({ id }) => id).sort();

function expectedForm(model: Model, user: Person, card: ModelCard, more = {}) {
  const { id, name, secret, owner } = card;
  if (!model.opens(user, card)) return { id, name, companyName: '', locked: true, requested: false, ...more };
  return expect.objectContaining({
    id,
    memo: secret,
    ownerId: owner.id,
    shareScope: card.scope,
    sharedWith: expect.toSatisfy((ids: string[]) => `${ids.toSorted()}` === `${idsOf([...card.listed])}`),
    photoKey: owner === user ? card.photoKey : null,
    inMyBook: model.book(user, 'my').includes(card),
    ...more,
  });
}

async function readWholeBook(user: Person, query: object) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await user.api.cards.list({ ...query, cursor, limit: 4 });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

async function checkBook(model: Model, user: Person, book: (typeof BOOKS)[number]) {
  const all = model.book(user, book);
  const open = all.filter((card) => model.opens(user, card));
  const expectations: [object, ModelCard[]][] = [
    [{ order: 'newest' }, all.toReversed()],
    [{ q: 'ㄱㄱ' }, all],
    [{ q: 'secret' }, open],
    [{ tag: 'all' }, open],
    [{ canOpen: false }, all.filter((card) => !open.includes(card))],
  ];
  for (const [filter, cards] of expectations) {
    expect(await readWholeBook(user, { book, order: 'name', ...filter })).toEqual(
      cards.map((card) => expectedForm(model, user, card)),
    );
  }
  const tags = await user.api.cards.filterValues({ book, of: 'tag', q: 'secret' });
  expect(tags.items).toEqual(open.map(({ secret }) => ({ value: secret, count: 1 })));
  expect(idsOf((await exported(user, `/cards/export.xlsx?book=${book}`)).rows)).toEqual(idsOf(open));
}

async function checkCard(model: Model, user: Person, card: ModelCard) {
  const { id } = card;
  const [exists, opens] = [model.exists(user, card), model.opens(user, card)];
  const owns = exists && card.owner === user;
  expect(await user.api.cards.get({ id }).catch(({ status }) => status)).toEqual(
    exists ? expectedForm(model, user, card) : 404,
  );
  expect(
    await user.api.cards.history({ id }).then(
      () => 200,
      ({ status }) => status,
    ),
  ).toBe(owns ? 200 : exists ? 403 : 404);
  expect(await mediaStatus(user, card.imageKey)).toBe(opens ? 200 : 404);
  expect(await mediaStatus(user, card.photoKey)).toBe(owns ? 200 : 404);
}

async function checkMatches(model: Model, user: Person) {
  const cards = model.book(user, 'company');
  const contacts = cards.map(({ secret }) => ({ name: '동명이인', email: `${secret}@example.com` }));
  const matches = cards.map((card) => [
    expectedForm(model, user, card, { reasons: model.opens(user, card) ? ['email'] : [] }),
  ]);
  const { duplicates } = await user.api.cards.importContacts({ contacts, shareScope: 'private' });
  expect(duplicates.map(({ candidates }) => candidates)).toEqual(matches);
  if (cards.length === 0) return;
  expect(await user.api.cards.findDuplicates(contacts[0])).toEqual({ candidates: matches[0] });
  expect(await save(user, contacts[0]).catch(({ data }) => data)).toEqual({ candidates: matches[0] });
}

async function checkMember(model: Model, user: Person) {
  for (const book of BOOKS) await checkBook(model, user, book);
  for (const card of model.cards) await checkCard(model, user, card);
  await checkMatches(model, user);
  expect(await user.api.cards.counts()).toEqual(
    Object.fromEntries(BOOKS.map((book) => [book, model.book(user, book).length])),
  );
  expect(await user.api.cards.checkAccess({ ids: idsOf(model.cards) })).toEqual({
    gone: idsOf(model.cards.filter((card) => !model.exists(user, card))),
    locked: idsOf(model.book(user, 'company').filter((card) => !model.opens(user, card))),
  });
}

async function checkAdmin(model: Model, admin: Person) {
  const outside = connect(server.url, (await admin.api.apiKeys.create({})).key);
  const lists = [
    (await admin.api.admin.cards({})).items,
    (await admin.api.admin.memos({})).items,
    (await exported(admin, '/admin/cards/export.xlsx')).rows,
    (await outside.api.outside.cards({})).items.filter(({ deleted }) => !deleted),
  ];
  const secrets = model.book(admin, 'company').map(({ secret }) => secret);
  for (const list of lists) expect(list.map(({ memo }) => memo).sort()).toEqual(secrets);
}

test(
  'after any saves, shares, moves and handovers, every route agrees with a plain model of the rules',
  { timeout: 300_000 },
  async () => {
    const agrees = fc.asyncProperty(histories, async (history) => {
      const model = await playHistory(server, history);
      const active = model.users.filter(({ status }) => status === 'active');
      await Promise.all(active.map((user) => checkMember(model, user)));
      for (const admin of active.filter(({ role }) => role === 'admin')) await checkAdmin(model, admin);
    });
    await fc.assert(agrees, { seed: 5, numRuns: 6, unbiased: true, endOnFailure: true });
  },
);
