import { users } from '@inyeon/server/company/tables';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCompany, addOffice, addPerson } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

test('several applicants are approved into a team, and one refused meanwhile stays out', async () => {
  const { admin, company, team } = await addOffice(server);
  const [first, second, refused] = await Promise.all(
    ['가', '나', '다'].map((name) => addPerson(server, company.id, { name, status: 'pending' })),
  );
  expect((await admin.api.users.list({ status: 'pending' })).items.map(({ phone }) => phone)).toEqual([
    first.phone,
    second.phone,
    refused.phone,
  ]);

  await admin.api.users.change({ id: refused.id, status: 'refused' });
  const { ids } = await admin.api.users.approve({ ids: [first.id, second.id, refused.id], teamId: team.id });
  expect(ids.sort()).toEqual([first.id, second.id].sort());
  expect(await first.api.me.get()).toMatchObject({ user: { status: 'active' }, team: { id: team.id } });
  await expect(refused.api.company.staff()).rejects.toMatchObject({ code: 'not_approved' });
  expect(await admin.api.users.counts()).toEqual({
    pending: 0,
    active: 7,
    suspended: 0,
    refused: 1,
    left: 0,
  });
});

test('a suspended user is refused until reinstated, and the record says who did what', async () => {
  const { admin, member } = await addOffice(server);
  await admin.api.users.change({ id: member.id, status: 'suspended' });
  await expect(member.api.me.get()).rejects.toMatchObject({ code: 'suspended' });
  await admin.api.users.change({ id: member.id, status: 'active', role: 'admin' });
  expect((await member.api.admin.records({})).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ action: 'role_changed', details: { subject: member.name, role: 'admin' } }),
      expect.objectContaining({ action: 'user_reinstated' }),
      expect.objectContaining({ action: 'user_suspended', actorName: admin.name }),
    ]),
  );
});

test('a new lead replaces the old one, and an admin who leads stays an admin', async () => {
  const { admin, lead, member, team } = await addOffice(server);
  await admin.api.users.change({ id: member.id, role: 'lead' });
  expect(await lead.api.me.get()).toMatchObject({
    user: { role: 'member' },
    team: { leadUserId: member.id },
  });
  await admin.api.teams.change({ id: team.id, leadUserId: admin.id });
  expect(await admin.api.me.get()).toMatchObject({
    user: { role: 'admin' },
    team: { id: team.id, leadUserId: admin.id },
  });
});

test('a change that is refused in part changes nothing', async () => {
  const { admin, member } = await addOffice(server);
  await expect(admin.api.users.change({ id: member.id, teamId: null, role: 'lead' })).rejects.toMatchObject({
    code: 'lead_needs_team',
  });
  expect(await admin.api.users.get({ id: member.id })).toMatchObject({
    teamId: member.teamId,
    role: 'member',
  });
  expect((await admin.api.admin.records({})).items).toEqual([]);
});

test('a company keeps an active admin, even when two suspend each other at once', async () => {
  const { admin, company } = await addCompany(server);
  await expect(admin.api.users.change({ id: admin.id, role: 'member' })).rejects.toMatchObject({
    code: 'last_admin',
  });
  const other = await addPerson(server, company.id, { role: 'admin' });
  const outcomes = await Promise.allSettled([
    admin.api.users.change({ id: other.id, status: 'suspended' }),
    other.api.users.change({ id: admin.id, status: 'suspended' }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('two teams cannot have names that differ only in spacing', async () => {
  const { admin } = await addOffice(server);
  await expect(admin.api.teams.create({ name: '영업 １팀' })).rejects.toMatchObject({ code: 'name_taken' });
});

test('the user list pages in both orders without gaps, and finds a number however it is typed', async () => {
  const { admin, company, member } = await addOffice(server);
  for (const points of [30, 30, 10]) await addPerson(server, company.id, { name: '한 결', points });
  for (const order of ['name', 'points'] as const) {
    const paged = [];
    let cursor;
    do {
      const page = await admin.api.users.list({ order, limit: 1, cursor });
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(paged).toEqual((await admin.api.users.list({ order })).items);
    expect(paged[0]).toMatchObject(order === 'name' ? { name: '김하늘' } : { points: 30 });
  }
  for (const q of [member.phone, member.phone.replace(/\+8210(\d{4})/, '010-$1 '), '수 아']) {
    expect((await admin.api.users.list({ q })).items).toMatchObject([{ id: member.id }]);
  }
  expect((await admin.api.users.list({ q: '%' })).items).toEqual([]);
});

test('after any changes, each lead is an active member of the one team that they lead', async () => {
  const step = fc.record({
    person: fc.nat(3),
    team: fc.nat(2),
    change: fc.constantFrom('move', 'name', 'lead', 'member', 'admin', 'active', 'suspended', 'deleteTeam'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 14 }), async (steps) => {
      const { admin, company, team: sales, lead, member, teammate, outsider } = await addOffice(server);
      const { api } = admin;
      const teamIds = [sales.id, (await api.teams.create({ name: '구매팀' })).id, null];
      for (const { person, team, change } of steps) {
        const { id } = [lead, member, teammate, outsider][person];
        const teamId = teamIds[team];
        const send = {
          move: () => api.users.change({ id, teamId }),
          name: () => api.teams.change({ id: teamId ?? sales.id, leadUserId: teamId && id }),
          deleteTeam: () => api.teams.delete({ id: teamIds[1] }),
          active: () => api.users.change({ id, status: 'active' }),
          suspended: () => api.users.change({ id, status: 'suspended' }),
        }[change];
        await (send?.() ?? api.users.change({ id, role: change })).catch((error) =>
          expect(error.status).toBeLessThan(500),
        );

        const staff = await server.db.select().from(users).where(eq(users.companyId, company.id));
        const { teams } = await api.company.staff();
        for (const user of staff) {
          const led = teams.filter(({ leadUserId }) => leadUserId === user.id).map((each) => each.id);
          if (user.role === 'member' || user.status !== 'active') expect(led).toEqual([]);
          if (user.role === 'lead' || led.length > 0) expect(led).toEqual([user.teamId]);
        }
      }
    }),
    { seed: 6, numRuns: 12 },
  );
});
