import { companies, users } from '@inyeon/server/company/tables';
import { openSession } from '@inyeon/server/entry/sessions';
import { nationalTaxService } from '@inyeon/server/entry/taxRegistry';
import { createLog } from '@inyeon/server/log';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { connect } from '../../../dev/server/client';
import { addCompany, addPerson, newBizNo, newPhone } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { REGISTRY_KEY, startLocalRegistry } from '../../support/localRegistry';

const registry = await startLocalRegistry();
afterAll(registry.stop);
const server = await suiteServer({
  gateways: { taxRegistry: nationalTaxService(registry.url, REGISTRY_KEY) },
  log: createLog('silent'),
});

const signIn = async (phone = newPhone()) =>
  connect(server.url, (await openSession(server.db, phone)).token).api;

test('a new number creates a company with its first user as admin', async () => {
  const api = await signIn();
  expect(await api.membership.lookUp({ bizNo: '123-45-67891' })).toEqual({ isNew: true });
  const me = await api.membership.join({
    bizNo: '123-45-67891',
    name: ' 김하늘 ',
    companyName: '누리봄'.normalize('NFD'),
  });
  expect(me).toMatchObject({
    user: { name: '김하늘', role: 'admin', status: 'active' },
    company: { bizNo: '1234567891', name: '누리봄' },
  });
  expect(await api.membership.join({ bizNo: '1234567891', name: '김하늘' })).toEqual(me);
  expect(await (await signIn(me.phone)).me.get()).toEqual(me);
  await expect(api.membership.join({ bizNo: newBizNo(), name: '김하늘' })).rejects.toMatchObject({
    code: 'already_joined',
  });
});

test("a paused sole trader may enter, under the owner's name", async () => {
  const bizNo = newBizNo();
  registry.answers.set(bizNo, '02');
  expect((await (await signIn()).membership.join({ bizNo, name: '성춘향' })).company.name).toBe('성춘향');
});

test.each([
  ['03', { code: 'business_not_active', message: 'Business is not active' }],
  ['', { code: 'business_not_registered' }],
  [500, { code: 'registry_unavailable' }],
  [401, { code: 'registry_unavailable' }],
])('the registry answering "%s" creates no company', async (answer, refusal) => {
  const bizNo = newBizNo();
  registry.answers.set(bizNo, answer);
  await expect((await signIn()).membership.join({ bizNo, name: '홍길동' })).rejects.toMatchObject(refusal);
  expect(await server.db.$count(companies, eq(companies.bizNo, bizNo))).toBe(0);
});

test('a bad checksum never reaches the registry', async () => {
  await expect(
    (await signIn()).membership.join({ bizNo: '1234567890', name: '홍길동' }),
  ).rejects.toMatchObject({ code: 'invalid_biz_no' });
  expect(registry.asked).not.toContain('1234567890');
});

test('the registry client takes a percent-encoded key, and gives up on silence', async () => {
  const bizNo = newBizNo();
  expect(await nationalTaxService(registry.url, encodeURIComponent(REGISTRY_KEY)).statusOf(bizNo)).toBe(
    'trading',
  );
  registry.answers.set(bizNo, 'silence');
  await expect(nationalTaxService(registry.url, REGISTRY_KEY, 50).statusOf(bizNo)).rejects.toThrow(/timeout/);
});

test('of many who register one number at once, one becomes admin and the rest wait', async () => {
  const bizNo = newBizNo();
  const joined = await Promise.all(
    Array.from({ length: 8 }, async () => (await signIn()).membership.join({ bizNo, name: '동료' })),
  );
  expect(new Set(joined.map((me) => me.company.id)).size).toBe(1);
  expect(joined.map((me) => me.user.status).sort()).toEqual(['active', ...Array(7).fill('pending')]);
});

test('a request to join that is sent twice at once gets the same answer twice', async () => {
  const [api, request] = [await signIn(), { bizNo: newBizNo(), name: '김하늘' }];
  const [first, second] = await Promise.all([api.membership.join(request), api.membership.join(request)]);
  expect(second).toEqual(first);
});

test('a pending user sees no company data', async () => {
  const { company } = await addCompany(server, { introText: '사내 소개', pointsPerNewCard: 10 });
  const api = await signIn();
  const me = await api.membership.join({ bizNo: company.bizNo, name: '신입', companyName: '다른 이름' });
  expect(me).toMatchObject({
    user: { status: 'pending', role: 'member' },
    company: { name: company.name, introText: null, pointsPerNewCard: 0 },
  });
  await expect(api.company.staff()).rejects.toMatchObject({ code: 'not_approved', status: 403 });
});

test.each(['pending', 'refused', 'suspended'])(
  'a %s user can leave and join another company',
  async (status) => {
    const { company } = await addCompany(server);
    const person = await addPerson(server, company.id, { status });
    await person.api.membership.leave();
    expect((await person.api.membership.join({ bizNo: newBizNo(), name: '새 출발' })).user.role).toBe(
      'admin',
    );
    expect(await server.db.select().from(users).where(eq(users.id, person.id))).toMatchObject([
      { status: 'left', phone: null },
    ]);
  },
);

test('a suspended user gets 403, and an active one cannot just leave', async () => {
  const { company, admin } = await addCompany(server);
  const suspended = await addPerson(server, company.id, { status: 'suspended' });
  await expect(suspended.api.me.get()).rejects.toMatchObject({ code: 'suspended', status: 403 });
  await expect(admin.api.membership.leave()).rejects.toMatchObject({ code: 'forbidden' });
});
