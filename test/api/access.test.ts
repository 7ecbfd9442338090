import { randomUUID } from 'node:crypto';
import { ERRORS, accessOf, fileRoutes, listRoutes, routes } from '@inyeon/contract';
import type { Access, ErrorCode } from '@inyeon/contract';
import { describe, expect, test } from 'vitest';
import { connect } from '../../dev/server/client';
import type { Client } from '../../dev/server/client';
import { addAffiliate, addCompany, addOffice, addPerson } from '../support/people';
import { blankPhoto } from '../support/sampleCards';
import { suiteServer } from './suiteServer';

const server = await suiteServer();
const { company, admin, member, team } = await addOffice(server);
const [other, partner, affiliate] = [
  await addCompany(server),
  await addCompany(server),
  await addAffiliate(server, admin),
];
const apiKey = await admin.api.apiKeys.create();

const ROUTES = listRoutes({ routes, fileRoutes }).map((route) => {
  const { method, path } = route['~orpc'].route;
  return { name: `${method} ${path}`, method, path, access: accessOf(route) };
});
const each = (chosen = ROUTES) => test.each(chosen.map((route) => [route.name, route] as const));

async function call(client: Client, { method, path }, id: string = randomUUID(), body = {}) {
  const response = await client.request(path.replace(/\{\w+\}/, id), {
    method,
    ...(method !== 'GET' && { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } }),
  });
  return { status: response.status, text: await response.text() };
}

describe('admits exactly those whom it declares', () => {
  const LADDER: Access[] = ['anyone', 'verified', 'unsuspended', 'member', 'admin', 'hqAdmin'];
  const upTo = (access: Access) => LADDER.slice(0, LADDER.indexOf(access) + 1);
  // Made anew for each route, since some routes sign their caller out or delete them.
  const person = (companyId, details) => () => addPerson(server, companyId, details);
  const CALLERS: Record<
    string,
    [arrive: () => Client | Promise<Client>, admitted: Access[], otherwise: ErrorCode]
  > = {
    nobody: [() => connect(server.url), ['anyone'], 'unauthenticated'],
    'an API key': [() => connect(server.url, apiKey.key), ['anyone', 'apiKey'], 'unauthenticated'],
    'a suspended admin': [
      person(company.id, { status: 'suspended', role: 'admin' }),
      upTo('verified'),
      'suspended',
    ],
    'a pending user': [person(company.id, { status: 'pending' }), upTo('unsuspended'), 'not_approved'],
    'a member': [person(company.id, {}), upTo('member'), 'forbidden'],
    "another company's admin": [person(other.company.id, { role: 'admin' }), upTo('admin'), 'forbidden'],
    "an affiliate's admin": [person(affiliate.company.id, { role: 'admin' }), upTo('admin'), 'forbidden'],
    'a headquarters admin': [person(company.id, { role: 'hqAdmin' }), LADDER, 'forbidden'],
  };

  function outcomeOf({ status, text }) {
    if (status >= 500) return 'failed';
    if (status !== 401 && status !== 403) return 'admitted';
    const { code, message } = JSON.parse(text);
    // A route that refuses for a reason of its own says which.
    return code === 'forbidden' && message !== ERRORS.forbidden[1] ? 'admitted' : code;
  }

  each()('%s', async (_name, route) => {
    const checks = Object.entries(CALLERS).map(async ([who, [arrive, admitted, otherwise]]) => {
      const refusal = route.access === 'apiKey' ? 'unauthenticated' : otherwise;
      expect(outcomeOf(await call(await arrive(), route)), who).toBe(
        admitted.includes(route.access) ? 'admitted' : refusal,
      );
    });
    await Promise.all(checks);
  });
});

/** One of everything that has an id, by the path that leads to it, and all of it open to the admin. */
async function addBelongings(): Promise<Record<string, string>> {
  const { api, upload } = admin;
  const photo = async () => (await upload<{ key: string }>('/media', { file: await blankPhoto() })).key;
  const card = await api.cards.create({
    name: '한서윤',
    memo: '메모',
    source: 'manual',
    shareScope: 'private',
    imageKey: await photo(),
  });
  const [board] = (await api.boards.list()).items;
  const post = await api.posts.create({ boardId: board.id, title: '보고', recipientIds: [member.id] });
  await api.myCard.edit({ publicSearchable: true });
  return {
    '/admin/add-ons': (await api.addOns.list()).items[0].id,
    '/admin/api-keys': apiKey.id,
    '/admin/cards': card.id,
    '/admin/teams': team.id,
    '/admin/users': member.id,
    '/captures': (await upload<{ id: string }>('/captures', { image: await blankPhoto() })).id,
    '/cards': card.id,
    '/comments': (await api.comments.create({ postId: post.id, body: '확인' })).id,
    '/exchanges': (await partner.admin.api.exchanges.create({ toUserId: admin.id })).id,
    '/forms': (await api.forms.create({ key: await photo(), folder: '총무' })).id,
    '/media': card.imageKey,
    '/posts': post.id,
    '/share-requests': (await member.api.shareRequests.create({ id: card.id })).id,
  };
}

const belongings = await addBelongings();
const STRANGERS = [other.admin, affiliate.admin];

describe("answers another company's id exactly as a missing one", () => {
  /** Enough for each route to pass validation; a route ignores the fields that it does not take. */
  const bodyFor = (path: string, stranger) => ({
    body: '댓글',
    fields: ['name'],
    inMyBook: true,
    language: 'ko',
    service: 'intro',
    shareScope: 'company',
    state: path.startsWith('/exchanges') ? 'accepted' : 'approved',
    to: 'someone@example.com',
    toUserId: stranger.id,
    updatedAt: new Date().toISOString(),
  });

  each(ROUTES.filter(({ path }) => path.includes('{')))('%s', async (_name, route) => {
    const id = belongings[route.path.split('/{')[0]];
    expect(id, 'add one to addBelongings').toBeDefined();
    for (const stranger of STRANGERS) {
      const body = bodyFor(route.path, stranger);
      const reply = await call(stranger, route, id, body);
      expect(reply).toEqual(await call(stranger, route, randomUUID(), body));
      expect(reply.status, reply.text).toBe(404);
    }
  });

  test('in a body too', async () => {
    for (const { api, id } of STRANGERS) {
      for (const attempt of [
        () => api.users.approve({ ids: [member.id] }),
        () => api.users.approve({ ids: [id], teamId: team.id }),
        () => api.users.change({ id, teamId: team.id }),
        () => api.users.handOver({ id, toUserId: member.id }),
        () => api.teams.create({ name: '새 팀', leadUserId: member.id }),
        () => api.addOns.reorder({ ids: [belongings['/admin/add-ons']] }),
        () => admin.api.group.switch({ companyId: other.company.id }),
      ]) {
        await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
      }
    }
  });
});

describe("lists nothing of another company's", () => {
  each(ROUTES.filter(({ method, path }) => method === 'GET' && !/\{|\.xlsx/.test(path)))(
    '%s',
    async (_name, route) => {
      const theirs = new RegExp([...Object.values(belongings), admin.id, company.bizNo].join('|'));
      for (const stranger of STRANGERS) expect((await call(stranger, route)).text).not.toMatch(theirs);
    },
  );
});
