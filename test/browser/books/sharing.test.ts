import { readFile } from 'node:fs/promises';
import { addOffice } from '../../support/people';
import { button, expect, expectAccessible, test } from '../support/fixtures';
import { HAN, downloadBy, inDialog, row, saveCard, shown } from './cards';

test('acceptance check 6 and acceptance check 7: the lead sees the card, and a teammate only after asking', async ({
  openPhone,
  office,
}) => {
  const owner = await openPhone(office.member, '/cards/new');
  await owner.getByLabel('이름', { exact: true }).fill(HAN.name);
  await owner.getByLabel('회사', { exact: true }).fill(HAN.companyName);
  await owner.getByLabel('휴대폰', { exact: true }).fill(HAN.mobile);
  await owner.getByRole('button', { name: '공유 범위' }).click();
  await owner.getByRole('radio', { name: /^팀장/ }).click();
  await inDialog(owner, '팀장과 공유').click();
  await button(owner, '저장').click();
  await expect(owner).not.toHaveURL('/cards/new');

  const lead = await openPhone(office.lead, '/cards?book=team');
  await row(lead, HAN.name).click();
  await expect(shown(lead, HAN.mobile)).toBeVisible();

  const teammate = await openPhone(office.teammate, '/cards?book=team');
  await expect(row(teammate, HAN.name)).toHaveText(HAN.name + HAN.companyName);
  await expectAccessible(teammate);
  await button(teammate, '한서윤 공유 요청').click();
  await expect(shown(teammate, '요청 보냄')).toBeVisible();

  await owner.goto('/');
  await owner.getByRole('button', { name: '답을 기다리는 공유 요청 1' }).click();
  await expect(shown(owner, '최민준 님이 요청')).toBeVisible();
  await expectAccessible(owner);
  await button(owner, '승인').click();
  await expect(shown(owner, '답할 요청이 없어요')).toBeVisible();

  await button(teammate, '공유 요청').click();
  await teammate.getByRole('tab', { name: '보낸 요청' }).click();
  await expect(shown(teammate, '승인됨')).toBeVisible();
  await row(teammate, HAN.name).click();
  await expect(shown(teammate, HAN.mobile)).toBeVisible();
  await expectAccessible(teammate);
  await button(teammate, '연락처에 저장').click();
  await expect(teammate.getByRole('status').filter({ hasText: '연락처에 저장했어요' })).toBeVisible();
});

test('acceptance check 8: a new card earns 10 points, and deleting it takes them back', async ({
  openPhone,
  server,
}) => {
  const { member } = await addOffice(server, { pointsPerNewCard: 10 });
  const page = await openPhone(member, '/cards');
  async function expectBalance(balance: string) {
    await page.getByRole('tab', { name: '내 정보' }).click();
    await expect(button(page, `내 포인트 ${balance}`)).toBeVisible();
  }

  await button(page, '직접 입력').click();
  await page.getByLabel('이름', { exact: true }).fill(HAN.name);
  await button(page, '저장').click();
  await expectBalance('10 P');

  await page.getByRole('tab', { name: '명함첩' }).click();
  await row(page, HAN.name).click();
  await button(page, '더 보기').click();
  await inDialog(page, '명함 삭제').click();
  await expect(shown(page, '한서윤 명함을 삭제할까요?')).toBeVisible();
  await button(page, '삭제').click();
  await expect(shown(page, '아직 명함이 없어요')).toBeVisible();
  await expectBalance('0 P');

  await button(page, '내 포인트 0 P').click();
  await expect(page.getByText(/^[+-]10$/)).toHaveText(['-10', '+10']);
  await expectAccessible(page);
});

test('the owner adds a person to the share list and removes them, and refuses their request', async ({
  openPc,
  office,
}) => {
  const { member, outsider } = office;
  const { id } = await saveCard(member, { ...HAN, shareScope: 'private' });
  const page = await openPc(member, `/cards?card=${id}`);
  async function toggleOutsider(outcome: string) {
    await button(page, '추가·삭제').click();
    await page.getByRole('checkbox', { name: outsider.name }).click();
    await page.getByRole('dialog').getByRole('button').last().click();
    await expect(shown(page, outcome)).toBeVisible();
    return outsider.api.cards.get({ id });
  }

  expect(await toggleOutsider('직접 선택 · 2명')).toMatchObject({ locked: false });
  expect(await toggleOutsider('나만 보기 · 1명')).toMatchObject({ locked: true });

  await outsider.api.shareRequests.create({ id });
  await page.reload();
  await page.getByRole('link', { name: '공유 요청 1' }).click();
  await button(page, '거절').click();
  await page.getByRole('tab', { name: '답한 요청' }).click();
  await expect(shown(page, '거절됨')).toBeVisible();
  expect(await outsider.api.cards.get({ id })).toMatchObject({ locked: true, requested: false });
});

test('a card leaves a PC with the chosen fields, which are remembered, and never with its memo', async ({
  openPc,
  office,
}) => {
  const { id } = await saveCard(office.member, HAN);
  const page = await openPc(office.teammate, `/cards/${id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, '명함 보내기').click();
  await page.getByRole('checkbox', { name: '휴대폰' }).click();
  const message = '한서윤\n(주)가람솔테크\n과장\n이메일: han@example.com';
  await expect(page.getByRole('group', { name: '미리 보기' })).toHaveText(message);
  await expect(button(page, '이메일')).toBeHidden();
  await expectAccessible(page);
  await button(page, '텍스트 복사').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(message);

  await page.reload();
  await button(page, '명함 보내기').click();
  const file = await downloadBy(page, () => button(page, '연락처 파일').click());
  const vCard = await readFile(file.path, 'utf8');
  expect(file.name).toBe('한서윤.vcf');
  expect(vCard).toContain(HAN.email);
  expect(vCard).not.toMatch(/TEL|NOTE|단가/);
});
