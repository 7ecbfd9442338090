import ExcelJS from 'exceljs';
import { button, expect, expectAccessible, test } from '../support/fixtures';
import { HAN, OH, SHIN, downloadBy, inDialog, namesListed, row, saveCard, shown } from './cards';

async function saveThree({ member, teammate }) {
  await saveCard(teammate, { ...SHIN, shareScope: 'private', tags: ['전시회'] });
  await saveCard(teammate, OH);
  return saveCard(member, HAN);
}

test('search, filters and order narrow a book, and a locked card matches by its name alone', async ({
  openPhone,
  office,
}) => {
  await saveThree(office);
  const page = await openPhone(office.member, '/cards?book=company');
  await expect(page.getByRole('tablist').first().getByRole('tab')).toHaveText(['개인1', '팀3', '회사3']);

  for (const [query, names] of [
    ['ㅅㅇㄴ', ['신유나']],
    ['2945', []],
    ['2628 4708', ['오지훈']],
    ['단가', ['한서윤']],
    ['', ['한서윤', '오지훈', '신유나']],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(namesListed(page)).toHaveText(names);
  }

  for (const [filter, choice, names] of [
    ['회사명', '미르내', ['신유나']],
    ['태그', '전시회', ['한서윤']],
    ['등록일', '최근 7일', ['한서윤', '오지훈']],
  ]) {
    await button(page, filter).click();
    await inDialog(page, choice).click();
    await expect(namesListed(page)).toHaveText(names);
    await page.getByRole('button', { name: `${filter} 필터 지우기` }).click();
  }

  await button(page, '열람 가능').click();
  await page.getByRole('button', { name: '최신순' }).click();
  await inDialog(page, '이름순').click();
  await expect(namesListed(page)).toHaveText(['오지훈', '한서윤']);
  await button(page, '등록자').click();
  await page.getByRole('dialog').getByText(office.teammate.name).click();
  await expect(namesListed(page)).toHaveText(['오지훈']);

  await button(page, '등록일').click();
  await page.getByLabel('종료일').fill('2020.1.5');
  await inDialog(page, '적용').click();
  await expect(shown(page, '조건에 맞는 명함이 없어요')).toBeVisible();
  await button(page, '검색과 필터 지우기').click();
  await expect(namesListed(page)).toHaveCount(3);
});

test('several of my cards are tagged, shared, deleted and restored together', async ({
  openPhone,
  office,
}) => {
  const { member, teammate, outsider } = office;
  await Promise.all([saveCard(member, HAN), saveCard(member, OH), saveCard(teammate, SHIN)]);
  const page = await openPhone(member, '/cards?book=team');
  async function selectMine(action: string) {
    await row(page, HAN.name).hover();
    await page.mouse.down();
    await expect(shown(page, '1장 선택')).toBeVisible();
    await page.mouse.up();
    await page.getByRole('checkbox', { name: '모두 선택' }).click();
    await button(page, action).click();
  }

  await selectMine('태그 추가');
  await page.getByRole('textbox', { name: '태그' }).fill('입찰');
  await inDialog(page, '적용').click();
  await expect(shown(page, '#입찰')).toHaveCount(2);

  await selectMine('공유');
  await page.getByRole('radio', { name: '회사 전체' }).click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(shown(page, '명함 2장의 공유 범위를 바꿨어요')).toBeVisible();
  expect((await outsider.api.cards.list({ book: 'company', tag: '입찰' })).items).toHaveLength(2);

  await selectMine('삭제');
  await inDialog(page, '삭제').click();
  await expect(namesListed(page)).toHaveText([SHIN.name]);
  await page.getByRole('status').getByRole('button').click();
  await expect(namesListed(page)).toHaveCount(3);
});

test('a long book scrolls on, and shows an edit in its place after coming back', async ({
  openPhone,
  office,
}) => {
  const contacts = Array.from({ length: 80 }, (_, n) => ({ name: `고객${100 + n}` }));
  await office.member.api.cards.importContacts({ shareScope: 'private', contacts });
  const page = await openPhone(office.member, '/cards?order=name');
  const last = row(page, '고객179');
  await expect(async () => {
    await page.getByTestId('card-book').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(last).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await last.click();
  await page.getByRole('button', { name: '메모나 태그' }).click();
  await page.getByRole('textbox', { name: '태그' }).fill('다시 연락');
  await inDialog(page, '저장').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await expect(last).toBeInViewport();
  await expect(last).toContainText('#다시 연락');
});

test('the PC table works by keyboard, lives in the address, and exports what it shows', async ({
  openPc,
  office,
}) => {
  const { id } = await saveThree(office);
  const page = await openPc(office.member, '/cards');
  const pane = page.getByRole('region', { name: '명함 상세' });
  await page.getByRole('tab', { name: '회사' }).press('Space');
  await expect(page.getByRole('row', { name: SHIN.name })).toContainText('공유되지 않은 명함');

  await button(page, '엑셀 내보내기').click();
  await expect(page.getByRole('dialog')).toContainText('공유되지 않은 명함은 파일에 들어가지 않아요');
  const file = await downloadBy(page, () => button(page, '내보내기').click());
  const [sheet] = (await new ExcelJS.Workbook().xlsx.readFile(file.path)).worksheets;
  expect(JSON.stringify(sheet.getSheetValues()).match(/한서윤|오지훈|신유나/g)).toEqual(['한서윤', '오지훈']);

  await page.getByRole('searchbox').pressSequentially('가람');
  await expect(namesListed(page)).toHaveText([HAN.name]);
  await row(page, HAN.name).press('Enter');
  await expect(pane).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(row(page, HAN.name)).toBeFocused();
  await page.keyboard.press('Enter');

  async function expectSamePlace() {
    await expect(page).toHaveURL(`/cards?book=company&q=${encodeURIComponent('가람')}&card=${id}`);
    await expect(page.getByRole('searchbox')).toHaveValue('가람');
    await expect(pane).toContainText(HAN.email);
  }
  await expectSamePlace();
  await page.getByRole('link', { name: '홈' }).click();
  await expect(page).toHaveURL('/');
  await page.goBack();
  await expectSamePlace();
  await page.reload();
  await expectSamePlace();
  await button(page, '수정').click();
  await expect(page).toHaveURL(`/cards/${id}/edit`);
  await page.goBack();
  await expectSamePlace();
});

test('markup and script typed on a card stay text in the table, the pane and the history', async ({
  openPc,
  office,
}) => {
  const { member } = office;
  const markup = `<img src=x onerror="console.error('ran')">`;
  const tag = `a&book=my#'%`;
  const card = await saveCard(member, {
    name: markup,
    memo: markup,
    tags: [tag],
    web: 'javascript:alert(1)',
  });
  await member.api.cards.edit({
    id: card.id,
    memo: '<script>late</script>',
    updatedAt: '2020-01-01T00:00:00Z',
  });

  const page = await openPc(member, '/cards');
  await button(page, '태그').click();
  await inDialog(page, tag).click();
  await expect(page).toHaveURL(/tag=/);
  await page.reload();
  await button(page, markup).click();
  await expect(page.getByRole('heading', { name: markup })).toBeVisible();
  await expect(page.getByRole('button', { name: 'javascript:alert(1) 복사' })).toBeVisible();
  await button(page, '더 보기').click();
  await inDialog(page, '수정 기록').click();
  await expect(page.getByRole('dialog')).toContainText(/반영 안 됨.*<script>late<\/script>/);
  await expect(page.locator('img[src=x]')).toHaveCount(0);
});
