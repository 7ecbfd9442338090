import { addCompany } from '../support/people';
import { button, expect, expectAccessible, test } from './support/fixtures';

const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('appearance and language apply at once and outlast a reload', async ({ openPhone, office }) => {
  const page = await openPhone(office.member, '/me');
  await page.getByRole('radio', { name: '어둡게' }).click();
  await page.getByRole('button', { name: '언어' }).click();
  await button(page, 'English').click();
  await expect(page).toHaveTitle('Me · Inyeon');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(240, 232, 240)');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await expectAccessible(page);
});

test('signing out ends the session on the server and leaves no name in the browser', async ({
  openPc,
  office,
}) => {
  const page = await openPc(office.member, '/me');
  await button(page, '로그아웃').click();
  await confirm(page, '로그아웃');
  await expect(page.getByLabel('휴대폰 번호')).toBeVisible();
  await expect(office.member.api.me.get()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(JSON.stringify(await page.context().storageState())).not.toContain(office.member.name);
});

test('the only admin of a staffed company cannot delete their account', async ({ openPhone, office }) => {
  const page = await openPhone(office.admin, '/me');
  await button(page, '계정 삭제').click();
  await confirm(page, '삭제');
  await expect(page.getByRole('alert')).toContainText('관리자가 한 명은 있어야 해요');
});

test('the last user is offered an export, then closes the company with their account', async ({
  openPhone,
  server,
}) => {
  const { admin } = await addCompany(server);
  const page = await openPhone(admin, '/me');
  await button(page, '계정 삭제').click();
  await confirm(page, '삭제');
  await expect(button(page, '명함 먼저 내보내기')).toBeVisible();
  await button(page, '회사를 닫고 계정 삭제').click();
  await expect(page.getByLabel('휴대폰 번호')).toBeVisible();
  await expect(admin.api.me.get()).rejects.toMatchObject({ code: 'unauthenticated' });
});
