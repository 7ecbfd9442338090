import { text } from 'node:stream/consumers';
import { button, chooseFiles, expect, expectAccessible, test } from './support/fixtures';

const SCRIPT = `<script>localStorage.setItem('ran', 'yes')</script>`;
const FILES = [
  { name: '휴가 신청서.html'.normalize('NFD'), mimeType: 'text/html', buffer: Buffer.from(SCRIPT) },
  {
    name: '<img src=x onerror=alert(1)>.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg">${SCRIPT}</svg>`),
  },
];

test('a form goes into a new folder, a colleague downloads it, and it never runs as a page', async ({
  office,
  openPc,
}) => {
  const page = await openPc(office.member, '/forms');
  await button(page, '파일 올리기').click();
  await page.getByLabel('폴더 이름').fill('인사/총무 100%');
  await chooseFiles(button(page, '파일 선택'), FILES);
  await page.getByRole('button', { name: /인사\/총무 100%.*파일 2개/ }).click();
  await expect(page.getByText(FILES[1].name)).toBeVisible();
  await expectAccessible(page);

  const colleague = await openPc(office.outsider, page.url());
  const [download] = await Promise.all([
    colleague.waitForEvent('download'),
    button(colleague, '휴가 신청서.html 받기').click(),
  ]);
  expect(await text(await download.createReadStream())).toBe(SCRIPT);
  await expect(button(colleague, '휴가 신청서.html 삭제')).toHaveCount(0);

  for (const { key } of (await office.outsider.api.forms.list({})).items) {
    await expect(colleague.goto(`/api/media/${key}`)).rejects.toThrow('Download is starting');
  }
  expect(await colleague.evaluate(() => localStorage.getItem('ran'))).toBeNull();

  await button(page, '휴가 신청서.html 삭제').click();
  await button(page, '삭제').click();
  await expect(page.getByText('휴가 신청서.html')).toHaveCount(0);
});

test('an upload that breaks off says so, and can be tried again', async ({ office, openPhone }) => {
  const page = await openPhone(office.member, '/forms?folder=경비');
  await page.route('**/api/media', (route) => route.abort(), { times: 1 });
  await chooseFiles(button(page, '파일 올리기'), {
    name: '결의서.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('금액'),
  });
  await button(page, '다시 시도').click();
  await expect(button(page, '결의서.txt 받기')).toBeVisible();
});
