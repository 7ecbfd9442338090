import { addOffice } from '../support/people';
import { capture } from '../support/sampleCards';
import { button, expect, expectAccessible, test } from './support/fixtures';

test('my card is edited, and its QR code carries the chosen fields', async ({ office, openPhone }) => {
  const page = await openPhone(office.member, '/my-card', { deviceScaleFactor: 2 });
  await button(page, '내 명함 수정').click();
  await page.getByLabel('직함').fill('과장');
  await page.getByLabel('이메일').fill('Sua.Lee@Example.com');
  await expectAccessible(page);
  await button(page, '저장').click();
  await expect(page.getByText('sua.lee@example.com')).toBeVisible();

  await button(page, 'QR 코드').click();
  await page.getByRole('checkbox', { name: '휴대폰' }).click();
  await expectAccessible(page);
  // The sheet prints none of these values, so the recogniser can only have them from the code.
  const { fields } = await capture(
    office.lead,
    new File([await page.getByRole('img', { name: 'QR 코드' }).screenshot()], 'qr.png'),
  );
  expect(fields).toEqual({
    name: '이수아',
    companyName: '(주)누리봄물산',
    dept: '영업1팀',
    title: '과장',
    email: 'sua.lee@example.com',
  });
});

test('two users of different companies exchange cards, one through the duplicate panel', async ({
  server,
  office,
  openPhone,
  openPc,
}) => {
  const { member: stranger } = await addOffice(server, { name: '여울목유통' });
  await stranger.api.cards.create({
    name: '이 대리',
    mobile: office.member.phone,
    source: 'manual',
    shareScope: 'private',
  });
  const asked = await openPc(stranger, '/my-card');
  await asked.getByRole('switch').click();
  await expect(asked.getByRole('switch')).toBeChecked();

  const asker = await openPhone(office.member, '/exchanges');
  await asker.getByRole('searchbox').fill('여울목');
  await button(asker, '교환 요청').click();
  await expect(asker.getByText('요청 보냄')).toBeVisible();

  await asked.goto('/exchanges');
  await button(asked, '수락').click();
  await button(asked, '중복 확인').click();
  await asked.getByRole('button', { name: /^기존 명함 수정/ }).click();
  await expect(asked.getByText('교환함')).toBeVisible();
  await expectAccessible(asked);
  expect((await stranger.api.cards.list({})).items).toMatchObject([
    { name: '이수아', companyName: '(주)누리봄물산' },
  ]);
  expect((await office.member.api.cards.list({})).items).toMatchObject([
    { companyName: '여울목유통', source: 'exchange' },
  ]);
});
