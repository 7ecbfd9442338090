import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { formatBizNo } from '@inyeon/contract';
import { expect, test } from 'vitest';
import { CLOSED_BIZ_NO } from '../../../dev/server/standIns';
import { addAffiliate, addOffice, addPerson, newBizNo } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

async function addGroup() {
  const { admin: hqAdmin, company: headquarters } = await addOffice(server);
  const { company: affiliate, admin } = await addAffiliate(server, hqAdmin);
  const seat = (await admin.api.users.list({})).items.find(({ isSeat }) => isSeat);
  return { hqAdmin, headquarters, affiliate, admin, seat };
}

test('a headquarters admin switches into an affiliate as its admin, and cards stay where they were saved', async () => {
  const { hqAdmin, headquarters, affiliate, admin } = await addGroup();
  expect((await hqAdmin.api.group.switch({ companyId: affiliate.id })).company.id).toBe(affiliate.id);
  await hqAdmin.api.teams.create({ name: '물류팀' });
  const { id } = await hqAdmin.api.cards.create({ name: '한서윤', source: 'manual', shareScope: 'company' });
  expect((await admin.api.company.staff()).teams).toMatchObject([{ name: '물류팀' }]);
  expect(await admin.api.cards.get({ id })).toMatchObject({ locked: false });
  expect((await hqAdmin.api.group.list()).items).toMatchObject([
    { id: headquarters.id, activeUsers: 5 },
    { id: affiliate.id, activeUsers: 1 },
  ]);

  expect((await hqAdmin.api.group.switch({ companyId: headquarters.id })).user.id).toBe(hqAdmin.id);
  await expect(hqAdmin.api.cards.get({ id })).rejects.toMatchObject({ status: 404 });
});

test('an affiliate needs its own active, unused business number', async () => {
  const { hqAdmin, headquarters } = await addGroup();
  for (const [bizNo, code] of [
    [headquarters.bizNo, 'biz_no_taken'],
    [CLOSED_BIZ_NO, 'business_not_active'],
    ['1234567890', 'invalid_biz_no'],
  ]) {
    await expect(hqAdmin.api.group.createAffiliate({ bizNo, name: '계열사' })).rejects.toMatchObject({
      code,
    });
  }
});

test("an affiliate's admin can neither alter the seat nor gain its rank", async () => {
  const { admin, seat, headquarters } = await addGroup();
  expect(seat).toMatchObject({ phone: null, teamId: null });
  for (const attempt of [
    () => admin.api.users.change({ id: seat.id, status: 'suspended' }),
    () => admin.api.users.change({ id: seat.id, role: 'member' }),
    () => admin.api.users.handOver({ id: seat.id, toUserId: admin.id }),
    () => admin.api.teams.create({ name: '물류팀', leadUserId: seat.id }),
    () => admin.api.users.change({ id: admin.id, role: 'hqAdmin' }),
    () => admin.api.group.createAffiliate({ bizNo: newBizNo(), name: '손자회사' }),
    () => admin.api.group.switch({ companyId: headquarters.id }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 403 });
  }
});

test('a plain admin of the headquarters cannot promote themselves', async () => {
  const { headquarters } = await addGroup();
  const { api, id } = await addPerson(server, headquarters.id, { role: 'admin' });
  await expect(api.users.change({ id, role: 'hqAdmin' })).rejects.toMatchObject({
    code: 'headquarters_only',
  });
});

test.each([{ role: 'admin' }, { status: 'suspended' }] as const)(
  'a headquarters admin given %o is out of the affiliate at once',
  async (change) => {
    const { hqAdmin, headquarters, affiliate, admin } = await addGroup();
    await hqAdmin.api.group.switch({ companyId: affiliate.id });
    const peer = await addPerson(server, headquarters.id, { role: 'hqAdmin' });
    await peer.api.users.change({ ...change, id: hqAdmin.id });
    await expect(hqAdmin.api.users.get({ id: admin.id })).rejects.toMatchObject({
      code: 'role' in change ? 'not_found' : 'suspended',
    });
    expect((await admin.api.company.staff()).people).toMatchObject([{ id: admin.id }]);
  },
);

test("the operator's command frees a business number, and its real owner starts an empty company", async () => {
  const { hqAdmin, headquarters, admin } = await addGroup();
  const env = { ...process.env, ...server.storage };
  const release = () =>
    promisify(execFile)('npm', ['run', '-s', 'operator', '--', 'release', formatBizNo(headquarters.bizNo)], {
      env,
    });

  expect((await release()).stdout).toMatch(/^Released .*\n.* now stands alone/);
  await expect(release()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No company holds'),
  });
  expect((await admin.api.me.get()).company.parentId).toBeNull();
  const { company } = await hqAdmin.api.membership.join({ bizNo: headquarters.bizNo, name: '진짜 대표' });
  expect(company.id).not.toBe(headquarters.id);
  expect(await hqAdmin.api.company.staff()).toMatchObject({
    people: [{ name: '진짜 대표', role: 'admin' }],
    teams: [],
  });
});
