import { randomInt } from 'node:crypto';
import { parseBizNo } from '@inyeon/contract';
import { createCompany } from '@inyeon/server/company/createCompany';
import { companies, teams, users } from '@inyeon/server/company/tables';
import type { UserRow } from '@inyeon/server/company/tables';
import { found } from '@inyeon/server/db/queries';
import { openSession } from '@inyeon/server/entry/sessions';
import { eq } from 'drizzle-orm';
import { connect } from '../../dev/server/client';
import type { TestServer } from './server';

type Server = Pick<TestServer, 'db' | 'url'>;

let serial = randomInt(20_000_000, 80_000_000);

export const newPhone = () => `+8210${serial++}`;

export function newBizNo() {
  const stem = `1${serial++}`;
  return [...'0123456789'].map((last) => stem + last).find(parseBizNo) as string;
}

/** A signed-in member, written straight to the database: their user row, with a client for it. */
export async function addPerson(server: Server, companyId: string, details: Partial<UserRow> = {}) {
  const phone = newPhone();
  const { token, accountId } = await openSession(server.db, phone);
  const row = { authUid: accountId, companyId, phone, name: '직원', status: 'active' as const, ...details };
  const user = found(await server.db.insert(users).values(row).returning());
  return { ...user, phone, token, ...connect(server.url, token) };
}

export type Person = Awaited<ReturnType<typeof addPerson>>;

export async function addCompany(server: Server, details: Partial<typeof companies.$inferInsert> = {}) {
  const row = { bizNo: newBizNo(), name: '(주)누리봄물산', ...details };
  const company = await createCompany(server.db, row);
  return { company, admin: await addPerson(server, company.id, { name: '김하늘', role: 'admin' }) };
}

export async function addTeam(server: Server, companyId: string, name: string, leadName: string) {
  const team = found(await server.db.insert(teams).values({ companyId, name }).returning());
  const lead = await addPerson(server, companyId, { name: leadName, role: 'lead', teamId: team.id });
  await server.db.update(teams).set({ leadUserId: lead.id }).where(eq(teams.id, team.id));
  return { team: { ...team, leadUserId: lead.id }, lead };
}

/** A company with an admin, one team (a lead, a member and their teammate), and an outsider in no team. */
export async function addOffice(server: Server, details: Partial<typeof companies.$inferInsert> = {}) {
  const { company, admin } = await addCompany(server, details);
  const { team, lead } = await addTeam(server, company.id, '영업1팀', '박도윤');
  const member = await addPerson(server, company.id, { name: '이수아', teamId: team.id });
  const teammate = await addPerson(server, company.id, { name: '최민준', teamId: team.id });
  const outsider = await addPerson(server, company.id, { name: '정예린' });
  return { company, team, admin, lead, member, teammate, outsider };
}

export type Office = Awaited<ReturnType<typeof addOffice>>;

/** Makes the admin's company a headquarters, and gives it an affiliate with an admin of its own. */
export async function addAffiliate(server: Server, hqAdmin: Person) {
  await hqAdmin.api.users.change({ id: hqAdmin.id, role: 'hqAdmin' });
  const company = await hqAdmin.api.group.createAffiliate({ bizNo: newBizNo(), name: '누리봄로지스' });
  return { company, admin: await addPerson(server, company.id, { name: '서지안', role: 'admin' }) };
}
