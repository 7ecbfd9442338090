import { button, expect, expectAccessible, test } from './support/fixtures';

test('the browser’s Back retraces the way, and the app’s goes up after a reload', async ({
  openPc,
  office,
}) => {
  const page = await openPc(office.member);
  await page.getByRole('link', { name: '내 정보' }).click();
  await button(page, '이용약관').click();
  await expect(page).toHaveTitle('이용약관 · 인연');
  await page.goBack();
  await expect(page).toHaveTitle('내 정보 · 인연');
  await expectAccessible(page);
  await page.goBack();
  await expect(page).toHaveTitle('홈 · 인연');

  await page.goto('/legal/privacy');
  await button(page, '뒤로').click();
  await expect(page).toHaveURL('/me');
});

test('an unknown address offers the way home, where the PC service has no capture', async ({
  openPc,
  office,
}) => {
  const page = await openPc(office.member, '/no/such/page', { viewport: { width: 360, height: 760 } });
  await button(page, '홈으로').click();
  await expect(page.getByRole('tab')).toHaveText(['홈', '명함첩', '게시판', '내 정보']);
});

test('a dialog works by keyboard alone, and gives the focus back', async ({ openPc, office }) => {
  const page = await openPc(office.member, '/me');
  await page.getByRole('radio', { name: '어둡게' }).press('Space');
  await expect(page.getByRole('radio', { name: '어둡게' })).toBeChecked();

  const opener = page.getByRole('button', { name: '언어' });
  await opener.press('Enter');
  await expect(
    page.getByRole('dialog', { name: '언어' }).getByRole('button', { name: '닫기' }),
  ).toBeFocused();
  await expectAccessible(page);
  for (let presses = 0; presses < 5; presses++) await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('a sheet rests on the bottom edge, and closes by its scrim or a drag', async ({ openPhone, office }) => {
  const page = await openPhone(office.member, '/me');
  const sheet = page.getByRole('dialog');
  async function open() {
    await page.getByRole('button', { name: '언어' }).click();
    await expect
      .poll(async () => Math.round((await button(page, 'English').boundingBox()).y))
      .toBe(760 - 16 - 48);
  }

  await open();
  await page.mouse.click(180, 100);
  await expect(sheet).toBeHidden();

  await open();
  await page.mouse.move(180, (await sheet.getByRole('heading').boundingBox()).y - 20);
  await page.mouse.down();
  await page.mouse.move(180, 755, { steps: 10 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();
});

test('the privacy policy opens by its address without signing in', async ({ openPc }) => {
  const page = await openPc(null, '/legal/privacy', { locale: 'en-US' });
  await expect(page.getByRole('dialog', { name: 'Privacy policy' })).toContainText('Delete account');
});
