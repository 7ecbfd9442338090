import { captures } from '@inyeon/server/captures/tables';
import { accounts, companies, users } from '@inyeon/server/company/tables';
import { daysAgo } from '@inyeon/server/db/queries';
import { findOpenCompany } from '@inyeon/server/entry/membership';
import { openSession } from '@inyeon/server/entry/sessions';
import { keepHouse } from '@inyeon/server/housekeeping';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { connect } from '../../../dev/server/client';
import { addCompany, addOffice, addPerson, newBizNo } from '../../support/people';
import { blankPhoto } from '../../support/sampleCards';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();
const { db } = server;

test('deleting an account erases its phone number, ends its sessions and its lead of a team', async () => {
  const { lead, admin } = await addOffice(server);
  await lead.api.me.delete();
  await expect(lead.api.me.get()).rejects.toMatchObject({ status: 401 });
  expect(await db.$count(accounts, eq(accounts.phone, lead.phone))).toBe(0);
  expect(await db.$count(users, eq(users.phone, lead.phone))).toBe(0);
  const { people, teams } = await admin.api.company.staff();
  expect(people.map(({ id }) => id)).not.toContain(lead.id);
  expect(teams).toMatchObject([{ leadUserId: null }]);
});

test('the only admin cannot leave other staff behind', async () => {
  const { admin, company } = await addOffice(server);
  await expect(admin.api.me.delete({ closeCompany: true })).rejects.toMatchObject({ code: 'last_admin' });
  await addPerson(server, company.id, { role: 'admin' });
  await expect(admin.api.me.delete()).resolves.toEqual({});
});

test('the last user closes the company after confirming, and it is erased 30 days later', async () => {
  const { admin, company } = await addCompany(server);
  await expect(admin.api.me.delete()).rejects.toMatchObject({ code: 'last_user' });
  await admin.api.me.delete({ closeCompany: true });

  const { api } = connect(server.url, (await openSession(db, admin.phone)).token);
  expect((await api.membership.join({ bizNo: company.bizNo, name: '김하늘' })).company.id).not.toBe(
    company.id,
  );

  for (const [days, remaining] of [
    [29, 1],
    [31, 0],
  ]) {
    await db
      .update(companies)
      .set({ closedAt: daysAgo(days) })
      .where(eq(companies.id, company.id));
    await keepHouse(server.services);
    expect(await db.$count(users, eq(users.companyId, company.id))).toBe(remaining);
  }
});

test('an affiliate without staff outlives the admin who made it, and closes with its headquarters', async () => {
  const { admin: founder, company } = await addCompany(server);
  await founder.api.users.change({ id: founder.id, role: 'hqAdmin' });
  const successor = await addPerson(server, company.id, { role: 'hqAdmin' });
  const { id, bizNo } = await founder.api.group.createAffiliate({ bizNo: newBizNo(), name: '누리봄로지스' });

  await founder.api.me.delete({ closeCompany: true });
  expect(await findOpenCompany(db, bizNo)).toMatchObject({ id });
  await successor.api.me.delete({ closeCompany: true });
  expect(await findOpenCompany(db, bizNo)).toBeUndefined();
});

test("the captures that a departed user never finished are discarded, and a colleague's are not", async () => {
  const { member, teammate } = await addOffice(server);
  for (const person of [member, teammate]) await person.upload('/captures', { image: await blankPhoto() });
  await member.api.me.delete();
  await keepHouse(server.services);
  const capturesOf = ({ id }) => db.select().from(captures).where(eq(captures.userId, id));
  expect(await capturesOf(member)).toMatchObject([{ state: 'discarded', finishedAt: expect.any(String) }]);
  expect(await capturesOf(teammate)).toMatchObject([{ state: 'queued' }]);
});
