import { toVCard } from '@inyeon/contract';
import { myCards } from './support/cardForm';
import { button, chooseFiles, expect, expectAccessible, test } from './support/fixtures';

const totals = (page) => page.getByRole('status').filter({ hasText: '추가됨' });

const chooseFile = (page, name, text) =>
  chooseFiles(button(page, '.vcf 파일 고르기'), { name, mimeType: 'text/plain', buffer: Buffer.from(text) });

test('chosen contacts become private cards, through an interruption, and a duplicate is settled in the panel', async ({
  openPhone,
  office,
}) => {
  const page = await openPhone(office.member, '/cards/import');
  await button(page, '허용하기').click();
  await expect(button(page, '가져올 사람을 골라 주세요')).toBeDisabled();
  await expect(page.getByText('동료에게 이름과 회사명은 보여요')).toBeVisible();
  await page.getByRole('checkbox', { name: '이름 없음' }).click();
  await page.getByRole('searchbox').fill('남궁');
  await page.getByRole('checkbox', { name: '검색 결과 모두 선택' }).click();
  await expectAccessible(page);

  // The server does the work, but its answer is lost.
  await page.route('**/api/cards/contacts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, '3명 가져오기').click();
  await button(page, '이어서 가져오기').click();
  await expect(totals(page)).toHaveText('추가됨1중복1실패1');
  await expect(page.getByText('이름도 회사도 없어요')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '남궁 소장님' }).click();
  await page.getByRole('button', { name: '그래도 새로 저장' }).click();
  await expect(page.getByText('정리함')).toBeVisible();
  const imported = { source: 'contacts', shareScope: 'private', mobile: '+821020000102' };
  await expect
    .poll(() => myCards(office.member))
    .toMatchObject([
      { ...imported, name: '남궁 소장님', dupOfId: expect.any(String) },
      { ...imported, name: '남궁현', memo: '사옥 리모델링 담당' },
    ]);
});

test('the PC service imports a .vcf file for the chosen people, and says so when a file is none', async ({
  openPc,
  office,
}) => {
  const page = await openPc(office.member, '/cards/import');
  await page.getByRole('button', { name: '공유 범위' }).click();
  await page.getByRole('radio', { name: '직접 선택' }).click();
  await page.getByRole('checkbox', { name: '정예린' }).click();
  await button(page, '1명 선택').click();
  await button(page, '고른 사람과 공유').click();

  await chooseFile(page, 'notes.txt', '장보기 목록');
  await expect(page.getByRole('alert')).toContainText('.vcf');
  await expectAccessible(page);
  await chooseFile(
    page,
    '연락처.vcf',
    toVCard({ name: '홍길동', companyName: '똠방샾' }) + toVCard({ mobile: '010-2345-6789' }),
  );
  await expect(totals(page)).toHaveText('추가됨1중복0실패1');
  expect(await myCards(office.outsider)).toMatchObject([
    { name: '홍길동', companyName: '똠방샾', shareScope: 'custom' },
  ]);
});
