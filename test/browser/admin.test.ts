import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { connect } from '../../dev/server/client';
import { addPerson, newBizNo } from '../support/people';
import { samplePath } from '../support/sampleCards';
import { button, chooseFiles, expect, expectAccessible, test } from './support/fixtures';

const row = (page: Page, name: string) => page.getByRole('button', { name });
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const save = (person, card) => person.api.cards.create({ source: 'manual', shareScope: 'private', ...card });

test('acceptance check 9: a suspended user is refused at launch, and a colleague owns their cards', async ({
  office: { admin, member, outsider },
  openPhone,
}) => {
  const card = await save(member, { name: '한서윤' });
  const theirPhone = await openPhone(member);
  await expect(row(theirPhone, '한서윤')).toBeVisible();

  const page = await openPhone(admin, '/me');
  await row(page, '회사 관리').click();
  await button(page, '직원').click();
  await row(page, member.name).click();
  await button(page, '이용 정지').click();
  await inDialog(page, '이용 정지').click();
  await expect(button(page, '정지 해제')).toBeVisible();
  await row(page, '명함 인계').click();
  await page.getByRole('radio', { name: outsider.name }).click();
  await inDialog(page, '인계').click();
  await expect(row(page, '명함 인계')).toContainText('명함 0장');

  await theirPhone.reload();
  await expect(theirPhone.getByText('이용이 정지된 계정이에요')).toBeVisible();
  await expect(theirPhone.getByLabel('휴대폰 번호', { exact: true })).toBeVisible();
  await expect(row(await openPhone(outsider, '/cards'), '한서윤')).toBeVisible();
  expect(await outsider.api.cards.get({ id: card.id })).toMatchObject({ ownerId: outsider.id });
});

test('an admin makes a team and approves two applicants into it', async ({ server, office, openPhone }) => {
  const applicants = [];
  for (const name of ['강서진', '윤채아'])
    applicants.push(await addPerson(server, office.company.id, { name, status: 'pending' }));
  const page = await openPhone(office.admin, '/admin/teams');
  await button(page, '팀 만들기').click();
  await page.getByLabel('팀 이름').fill('구매팀');
  await inDialog(page, '저장').click();
  await expect(row(page, '구매팀')).toBeVisible();

  await page.goto('/admin/users');
  await page.getByRole('checkbox', { name: '모두 선택' }).click();
  await button(page, '2명 승인').click();
  await inDialog(page, '구매팀').click();
  await expect(page.getByText('승인을 기다리는 사람이 없어요')).toBeVisible();
  for (const { api } of applicants) expect((await api.me.get()).team.name).toBe('구매팀');
});

test("an admin's logo, tile and introduction reach a member", async ({ server, office, openPhone }) => {
  const page = await openPhone(office.admin, '/admin/design');
  await chooseFiles(row(page, '로고'), samplePath('florist'));

  await button(page, '외부 앱·웹 페이지').click();
  await page.getByLabel('표시 이름').fill('전자결재');
  await page.getByLabel('웹 주소').fill('javascript:alert(1)');
  await inDialog(page, '저장').click();
  await expect(page.getByText('열 수 없는 주소예요')).toBeVisible();
  await page.getByLabel('웹 주소').fill(`${server.url}/legal/terms`);
  await inDialog(page, '저장').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, '전자결재 위로').click();
  await expect(button(page, '전자결재 아래로')).toBeEnabled();

  await button(page, '회사 소개').click();
  await page.getByLabel('소개 글').fill('산업 소재 전문 상사입니다.');
  await page.reload();
  await button(page, '저장').click();
  await expect(page).toHaveURL('/admin/design');

  const home = await openPhone(office.member);
  await expect(home.locator('img')).toHaveCount(1);
  const popup = home.context().waitForEvent('page');
  await button(home, '전자결재').click();
  await expect(await popup).toHaveURL('/legal/terms');
  await home.goto('/intro');
  await expect(home.getByText('산업 소재 전문 상사입니다.')).toBeVisible();
});

test('a headquarters admin creates an affiliate, and always sees when they act in it', async ({
  office,
  openPhone,
}) => {
  await save(office.admin, { name: '한서윤' });
  const page = await openPhone(office.admin, '/admin/affiliates');
  await button(page, '본사로 설정').click();
  await button(page, '계열사 추가').click();
  await page.getByLabel('회사 이름').fill('누리봄로지스');
  await page.getByLabel('사업자등록번호').fill(newBizNo());
  await inDialog(page, '저장').click();
  await page.getByRole('radio', { name: '누리봄로지스' }).click();
  const banner = page.getByText('계열사 누리봄로지스');
  await expect(banner).toBeVisible();

  await page.goto('/cards');
  await expect(page.getByRole('tab', { name: '개인 0' })).toBeVisible();
  await page.getByText('본사로', { exact: true }).click();
  await expect(row(page, '한서윤')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('an API key is shown once, and stops working when revoked', async ({ server, office, openPc }) => {
  const page = await openPc(office.admin, '/admin/api-keys');
  await button(page, '키 만들기').first().click();
  await page.getByLabel('키를 쓸 시스템').fill('CRM');
  await inDialog(page, '저장').click();
  const shown = page.getByText(/^inyeon_/);
  const crm = connect(server.url, await shown.innerText());
  expect((await crm.request('/v1/cards')).status).toBe(200);
  await button(page, '완료').click();
  await expect(shown).toBeHidden();
  await button(page, '폐기').click();
  await inDialog(page, '폐기').click();
  await expect(page.getByText('폐기됨')).toBeVisible();
  expect((await crm.request('/v1/cards')).status).toBe(401);
});

test('the directory finds a colleague by initials and saves them, and Admin stays shut to a member', async ({
  office,
  openPc,
}) => {
  const page = await openPc(office.member, '/directory');
  await page.getByRole('searchbox').fill('ㅂㄷㅇ');
  await expect(row(page, '님에게 전화')).toHaveCount(1);
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, '박도윤 님을 연락처에 저장').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/박도윤[^]*영업1팀/);

  await page.goto('/admin/design');
  await expect(page.getByRole('heading', { name: '디자인과 회사 소개' })).toBeVisible();
  await expect(row(page, '로고')).toBeHidden();
});

test('each admin screen shows its data and passes axe', async ({ office: { admin, member }, openPc }) => {
  await admin.api.admin.changeCompany({ pointsPerNewCard: 10 });
  await save(member, { name: '한서윤', memo: '2월 초 샘플 발송' });
  const page = await openPc(admin, '/admin/cards');
  await page.getByRole('tab', { name: '메모' }).click();
  await expect(page.getByText('2월 초 샘플 발송')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, '엑셀 내보내기').click();
  await download;

  for (const [screen, content] of [
    ['직원', '이용 중 5'],
    ['팀', '팀장 박도윤'],
    ['통계', '· 명함 1장'],
    ['전체 명함과 메모', '한서윤'],
    ['디자인과 회사 소개', '바로가기 편집'],
    ['API 키', '아직 API 키가 없어요'],
    ['계열사', '계열사가 있나요?'],
    ['관리 기록', '메모 내보내기'],
    ['포인트', '10 P'],
  ]) {
    await page.getByRole('link', { name: screen, exact: true }).click();
    await expect(page.getByText(content).filter({ visible: true })).toBeVisible();
    await expectAccessible(page);
  }

  await page.getByLabel('새 고객 명함 한 장당 포인트').fill('1,000');
  await button(page, '저장').click();
  await expect.poll(async () => (await admin.api.me.get()).company.pointsPerNewCard).toBe(1000);
});
