import { users } from '@inyeon/server/company/tables';
import { eq } from 'drizzle-orm';
import { CLOSED_BIZ_NO } from '../../dev/server/standIns';
import { newBizNo, newPhone } from '../support/people';
import { button, expect, expectAccessible, test } from './support/fixtures';

const codeBox = (page) => page.getByRole('textbox', { name: '인증번호' });
const heading = (page, name) => page.getByRole('heading', { name });
const setStatus = (server, id, status) => server.db.update(users).set({ status }).where(eq(users.id, id));

async function askForCode(page, phone) {
  await page.getByLabel('휴대폰 번호').fill(phone.replace('+82', '0'));
  await button(page, '인증번호 받기').click();
  await expect(codeBox(page)).toBeFocused();
}

async function verify(page, server, phone) {
  await askForCode(page, phone);
  await codeBox(page).fill(server.sms.lastCode(phone));
}

async function askToJoin(page, server, office) {
  const phone = newPhone();
  await verify(page, server, phone);
  await page.getByLabel('사업자등록번호').fill(office.company.bizNo);
  await page.getByLabel('내 이름').fill('오지훈');
  await button(page, '가입 요청하기').click();
  await expect(heading(page, '기다리고 있어요')).toBeVisible();
  return (await (await page.request.get('/api/me')).json()).user;
}

test('acceptance check 1: a new business number makes a company, with its first user as admin', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(null);
  await expect(heading(page, '바로 시작하세요')).toBeVisible();
  await expectAccessible(page);
  await verify(page, server, newPhone());
  await page.getByLabel('사업자등록번호').fill(newBizNo());
  await page.getByLabel('내 이름').fill('한서윤');
  await page.getByLabel('회사 이름').fill('(주)가람솔테크');
  await expectAccessible(page);
  await button(page, '회사 만들기').click();

  await expect(heading(page, '(주)가람솔테크')).toBeVisible();
  expect(await (await page.request.get('/api/me')).json()).toMatchObject({
    user: { name: '한서윤', role: 'admin' },
  });
  await expect(page.getByText('아직 명함이 없어요')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 2: a reopened app shows Home without verifying, even when the API is down', async ({
  openPhone,
  server,
  office,
}) => {
  const first = await openPhone(null);
  await verify(first, server, office.member.phone);
  await expect(heading(first, office.company.name)).toBeVisible();
  const storageState = await first.context().storageState();
  await first.context().close();

  const page = await openPhone(null, '/', { storageState });
  await expect(heading(page, office.company.name)).toBeVisible();
  expect((await page.request.get('/api/me')).ok()).toBe(true);

  await page.route('/api/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();
  await expect(heading(page, office.company.name)).toBeVisible();
});

test('a bad number and a wrong, used-up or expired code each say what to do, and a restart keeps the step', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(null);
  await page.getByLabel('휴대폰 번호').fill('02-123-4567');
  await button(page, '인증번호 받기').click();
  await expect(page.getByRole('alert')).toContainText('휴대폰 번호가 아니에요');

  const phone = newPhone();
  await askForCode(page, phone);
  const wrong = server.sms.lastCode(phone) === '000000' ? '111111' : '000000';
  for (const left of [4, 3, 2, 1]) {
    await codeBox(page).fill(wrong);
    await expect(page.getByRole('alert')).toContainText(`${left}번 더`);
  }
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByText('1회까지 입력 가능')).toBeVisible();
  await codeBox(page).fill(wrong);
  await expect(page.getByRole('alert')).toContainText('5번을 모두 썼어요');

  await button(page, '다시 받기').click();
  await expect(page.getByText('5회까지 입력 가능')).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 181_000);
  await expect(page.getByRole('alert')).toContainText('만료됐어요');
});

test('a bad checksum and a closed business are refused beside the number, and the name is kept', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(null);
  await verify(page, server, newPhone());
  await page.getByLabel('사업자등록번호').fill('123-45-67890');
  await page.getByLabel('내 이름').fill('한서윤');
  await button(page, '다음').click();
  await expect(page.getByRole('alert')).toContainText('올바른 사업자등록번호가 아니에요');

  await page.reload();
  await button(page, '한국어').click();
  await button(page, 'English').click();
  await page.getByLabel('Business number').fill(CLOSED_BIZ_NO);
  await button(page, 'Create company').click();
  await expect(page.getByRole('alert')).toContainText('Business is not active');
  await expect(page.getByLabel('Your name')).toHaveValue('한서윤');
});

test('the waiting screen moves on by itself, to the address that was opened', async ({
  openPc,
  server,
  office,
}) => {
  const page = await openPc(null, '/me?from=link');
  const { id } = await askToJoin(page, server, office);
  await expectAccessible(page);
  await setStatus(server, id, 'active');
  await expect(heading(page, '내 정보')).toBeVisible();
  await expect(page).toHaveURL('/me?from=link');
});

test('a refused user is told, and can go on to another company', async ({ openPhone, server, office }) => {
  const page = await openPhone(null);
  const { id } = await askToJoin(page, server, office);
  await setStatus(server, id, 'refused');
  await expect(heading(page, '승인되지 않았어요')).toBeVisible();
  await button(page, '다른 회사에 가입하기').click();
  await button(page, '나가기').click();
  await expect(page.getByLabel('사업자등록번호')).toHaveValue('');
});

test('a suspended user is signed out with the reason, and can leave after verifying again', async ({
  openPhone,
  server,
  office,
}) => {
  const page = await openPhone(office.member);
  await expect(heading(page, office.company.name)).toBeVisible();
  await setStatus(server, office.member.id, 'suspended');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('이용이 정지된 계정이에요');

  await verify(page, server, office.member.phone);
  await button(page, '다른 회사에 가입하기').click();
  await button(page, '나가기').click();
  await expect(page.getByLabel('사업자등록번호')).toBeVisible();
});
