import { SHARE_SCOPES } from '@inyeon/contract';
import { teams, users } from '@inyeon/server/company/tables';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { addCompany, addPerson } from '../../support/people';
import type { Person } from '../../support/people';
import type { TestServer } from '../../support/server';
import { RulesModel } from './rulesModel';
import { addCapture, save } from './support';

export type Model = RulesModel<Person>;

const CHANGES = [
  'share',
  'request',
  'bookmark',
  'delete',
  'move',
  'lead',
  'suspend',
  'handOver',
  'handOver',
] as const;

// Numbers choose among whatever people, teams and cards exist when the step is played.
const choice = fc.nat(59);
const choices = {
  who: choice,
  other: choice,
  card: choice,
  people: fc.array(choice, { maxLength: 2 }),
  scope: fc.constantFrom(...SHARE_SCOPES, 'team', 'lead'),
  yes: fc.boolean(),
};
const company = (mostStaff: number) =>
  fc.record({
    teamCount: fc.integer({ min: 1, max: 3 }),
    staff: fc.array(choice, { minLength: mostStaff - 1, maxLength: mostStaff }),
  });

export const histories = fc.record({
  companies: fc.tuple(company(5), company(1)),
  saves: fc.array(fc.record({ ...choices, kind: fc.constant('save' as const) }), {
    minLength: 6,
    maxLength: 8,
  }),
  lastHandovers: fc.array(fc.record({ ...choices, kind: fc.constant('handOver' as const) }), {
    minLength: 2,
    maxLength: 2,
  }),
  changes: fc.array(fc.record({ ...choices, kind: fc.constantFrom(...CHANGES) }), {
    minLength: 6,
    maxLength: 16,
  }),
});

type History = typeof histories extends fc.Arbitrary<infer Value> ? Value : never;
type Step = History['saves' | 'changes'][number];

const pick = <Item>(items: Item[], number: number) => items[number % items.length];

async function nameLead({ db }: TestServer, model: Model, teamId: string, lead: Person) {
  await db.update(teams).set({ leadUserId: lead.id }).where(eq(teams.id, teamId));
  model.leadOfTeam.set(teamId, lead);
}

/** Does one step on the server and in the model. Staff changes go straight to the database. */
async function play(server: TestServer, model: Model, step: Step) {
  const { db } = server;
  const card = pick(model.cards, step.card);
  const ofCard = ['share', 'request', 'bookmark', 'delete', 'handOver'].includes(step.kind);
  const { companyId } = ofCard ? card.owner : pick(model.users, step.who);
  const staff = model.users.filter((user) => user.companyId === companyId);
  const active = staff.filter(({ status }) => status === 'active');
  const [admin] = staff;
  const [anyone, someone] = [pick(staff, step.who), pick(active, step.other)];
  const people = step.people.map((number) => pick(staff, number));
  const sharing = { shareScope: step.scope, sharedWith: people.map(({ id }) => id) };
  const teamIds = (
    await db.select().from(teams).where(eq(teams.companyId, companyId)).orderBy(teams.name)
  ).map(({ id }) => id);
  const change = (user: Person, values: Partial<Person>) =>
    db
      .update(users)
      .set(values)
      .where(eq(users.id, Object.assign(user, values).id));

  const steps = {
    async save() {
      const { id: captureId, ...images } = await addCapture(server, someone);
      const [name, secret] = [`고객${model.cards.length}`, `secret${model.cards.length}x`];
      const hidden = { title: secret, memo: secret, tags: [secret, 'all'], email: `${secret}@example.com` };
      const { id } = await save(someone, { name, ...hidden, ...sharing, captureId, inMyBook: step.yes });
      const lists = { listed: new Set<Person>(), bookmarkers: new Set<Person>() };
      model.cards.push({
        id,
        name,
        secret,
        ...images,
        ...lists,
        owner: someone,
        scope: '',
        inOwnersBook: step.yes,
        deleted: false,
      });
      model.share(model.cards.at(-1), step.scope, people);
    },
    async share() {
      if (card.deleted || !active.includes(card.owner)) return;
      await card.owner.api.cards.share({ id: card.id, ...sharing });
      model.share(card, step.scope, people);
    },
    async request() {
      if (card.deleted || model.opens(someone, card)) return;
      const { id } = await someone.api.shareRequests.create({ id: card.id });
      await admin.api.shareRequests.decide({ id, state: step.yes ? 'approved' : 'refused' });
      if (step.yes) model.approve(card, someone);
    },
    async bookmark() {
      if (!model.opens(someone, card)) return;
      await someone.api.cards.bookmark({ id: card.id, inMyBook: step.yes });
      if (card.owner === someone) card.inOwnersBook = step.yes;
      else card.bookmarkers[step.yes ? 'add' : 'delete'](someone);
    },
    async delete() {
      if (!active.includes(card.owner)) return;
      await card.owner.api.cards[card.deleted ? 'restoreMany' : 'deleteMany']({ ids: [card.id] });
      card.deleted = !card.deleted;
    },
    move: () => change(anyone, { teamId: pick([...teamIds, null], step.other) }),
    lead: () => nameLead(server, model, pick(teamIds, step.card), someone),
    suspend: () =>
      anyone !== admin && change(anyone, { status: active.includes(anyone) ? 'suspended' : 'active' }),
    async handOver() {
      if (card.owner === someone) return;
      await admin.api.users.handOver({ id: card.owner.id, toUserId: someone.id });
      model.handOver(card.owner, someone);
    },
  };
  await steps[step.kind]();
}

export async function playHistory(server: TestServer, history: History): Promise<Model> {
  const model: Model = new RulesModel();
  for (const { teamCount, staff } of history.companies) {
    const { admin } = await addCompany(server);
    const { companyId } = admin;
    const rows = Array.from({ length: teamCount }, (_, at) => ({ companyId, name: `${at}팀` }));
    const teamIds = (await server.db.insert(teams).values(rows).returning()).map(({ id }) => id);
    model.users.push(admin);
    for (const number of staff)
      model.users.push(
        await addPerson(server, companyId, { teamId: pick([...teamIds, ...teamIds, null], number) }),
      );
  }
  for (const user of model.users)
    if (user.teamId && !model.leadOfTeam.has(user.teamId)) await nameLead(server, model, user.teamId, user);
  for (const step of [...history.saves, ...history.changes, ...history.lastHandovers])
    await play(server, model, step);
  return model;
}
