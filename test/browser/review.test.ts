import { readFileSync } from 'node:fs';
import type { Route } from '@playwright/test';
import { blankPhoto, capture, samplePhoto } from '../support/sampleCards';
import { field, myCards, shoot } from './support/cardForm';
import { PC } from './support/chromium';
import { button, expect, expectAccessible, test } from './support/fixtures';

test('acceptance check 3: a captured card is filled in, and saving puts it in My', async ({
  openPhone,
  office,
}) => {
  const page = await openPhone(office.member, '/cards');
  await shoot(page);
  await expect(field(page, '이름')).toHaveValue('함새롬');
  await expect(field(page, '회사')).toHaveValue(/광휘건설/);
  await expect(field(page, '휴대폰')).toHaveValue('010-4025-7294');
  await field(page, '이메일').focus();
  await expect(page.getByTestId('place-on-card')).toBeInViewport();
  await expectAccessible(page);

  await field(page, '태그').fill('#전시회, 건설');
  await button(page, '저장').click();
  await expect(page).toHaveURL(/\/cards$/);
  await expect(page.getByText('함새롬', { exact: true })).toBeVisible();
  await expect
    .poll(() => myCards(office.member))
    .toMatchObject([
      {
        mobile: '+821040257294',
        source: 'camera',
        shareScope: 'team',
        tags: ['전시회', '건설'],
        imageKey: expect.any(String),
      },
    ]);
});

test('a half-edited card outlasts a restart, and Save and next goes on with the same scope', async ({
  openPhone,
  office,
}) => {
  const first = await capture(office.member, samplePhoto('trading'));
  await capture(office.member, samplePhoto('dentist'));
  const spareLine = first.unusedLines[0]?.text ?? '';
  const page = await openPhone(office.member, `/review/${first.id}?next=1`);
  await field(page, '직함').fill('상무');
  await button(page, spareLine).click();
  await button(page, '메모').click();
  await expect(button(page, spareLine)).toBeHidden();

  await page.reload();
  await expect(field(page, '직함')).toHaveValue('상무');
  await expect(field(page, '메모')).toHaveValue(spareLine);
  await page.getByRole('button', { name: '공유 범위' }).click();
  await page.getByRole('radio', { name: '나와 박도윤 팀장' }).click();
  await button(page, '팀장과 공유').click();
  await button(page, '저장하고 다음').click();

  await expect(field(page, '이름')).toHaveValue('이명윤');
  await expect(page.getByRole('button', { name: '공유 범위' })).toContainText('팀장 · 2명');
  await expect
    .poll(() => myCards(office.member))
    .toMatchObject([{ name: '최나재', title: '상무', memo: spareLine, shareScope: 'lead' }]);
});

test('what is typed offline stays when the reading arrives', async ({ openPhone, office }) => {
  const page = await openPhone(office.member, '/capture');
  await expect(button(page, '셔터')).toBeEnabled();
  await page.context().setOffline(true);
  await button(page, '셔터').click();
  await field(page, '직함').fill('부사장');
  await page.context().setOffline(false);
  await expect(field(page, '이름')).toHaveValue('함새롬');
  await expect(field(page, '직함')).toHaveValue('부사장');
});

test('a reading that is late leaves the photo and the form to type in', async ({ openPhone, office }) => {
  const page = await openPhone(office.member, '/cards');
  const held = new Promise<Route>((resolve) => page.route('**/api/captures', resolve, { times: 1 }));
  await shoot(page);
  await field(page, '직함').fill('부사장');
  await expect(button(page, '명함 사진 크게 보기').locator('img')).toHaveAttribute('src', /^blob:/);
  await (await held).continue();
  await expect(field(page, '이름')).toHaveValue('함새롬');
  await expect(field(page, '직함')).toHaveValue('부사장');
});

test('Retake drops the shot and opens the camera, and Discard asks first', async ({ openPhone, office }) => {
  const waiting = async () => (await office.member.api.captures.list({})).items.map(({ id }) => id);
  const page = await openPhone(office.member, '/cards');
  await shoot(page);
  await expect(field(page, '이름')).toHaveValue('함새롬');
  await button(page, '다시 찍기').click();
  await expect.poll(waiting).toEqual([]);

  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await button(page, '셔터').click();
  await expect(field(page, '이름')).toHaveValue('함새롬');
  await page.getByText('이 명함 버리기').click();
  expect(await waiting()).toHaveLength(1);
  await button(page, '버리기').click();
  await expect(page).toHaveURL(/\/cards$/);
  await expect.poll(waiting).toEqual([]);
});

test('a photo that cannot be read is typed in, and keeps its image', async ({ openPc, office }) => {
  const { id } = await capture(office.member, await blankPhoto());
  const page = await openPc(office.member, `/review/${id}`);
  await expect(button(page, '다시 시도')).toBeVisible();
  await button(page, '명함 사진 크게 보기').click();
  const photo = page.getByRole('dialog').getByRole('img', { name: '명함 사진' });
  await expect(photo).toBeVisible();
  await button(page, '확대').click();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(2 * PC.viewport.width);
  await button(page, '닫기').click();
  await field(page, '회사').fill('별하물류');
  await expectAccessible(page);
  await button(page, '저장').click();
  await expect
    .poll(() => myCards(office.member))
    .toMatchObject([{ companyName: '별하물류', imageKey: expect.any(String) }]);
});

test('a private card that is left out of My goes to the contacts alone, with its image', async ({
  openPc,
  office,
}) => {
  const { outsider } = office;
  const page = await openPc(outsider, `/review/${(await capture(outsider)).id}`);
  await page.getByRole('switch', { name: '내 명함첩에 저장' }).click();
  await expect(button(page, '저장')).toBeDisabled();
  await page.getByRole('switch', { name: '연락처에 저장' }).click();
  const download = page.waitForEvent('download');
  await button(page, '연락처에만 저장').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/FN.*:함새롬[^]*전무이사[^]*PHOTO/);
  await expect.poll(async () => (await outsider.api.captures.list({})).items).toEqual([]);
  expect(await outsider.api.cards.counts()).toMatchObject({ company: 0 });
});

test('a typed card is corrected like a read one, and loses nothing that fits no field', async ({
  openPhone,
  office,
}) => {
  const page = await openPhone(office.member, '/cards/new');
  await field(page, '휴대폰').fill('O1O 2345 6789');
  await field(page, '전화').fill('02-3456-7890 내선 12');
  await field(page, '팩스').fill('12-34');
  await button(page, '저장').click();
  await expect(page.getByText('이름이나 회사 중 하나는 적어 주세요.')).toBeVisible();
  await expect(field(page, '이름')).toBeFocused();
  await expect(field(page, '휴대폰')).toHaveValue('010-2345-6789');
  await expect(field(page, '팩스')).toHaveAccessibleDescription(/적힌 대로 저장돼요/);
  await expectAccessible(page);

  await field(page, '회사').fill('별하물류');
  await expect(page.getByText('이름이나 회사 중 하나는 적어 주세요.')).toBeHidden();
  await button(page, '저장').click();
  await expect
    .poll(() => myCards(office.member))
    .toMatchObject([
      {
        source: 'manual',
        mobile: '+821023456789',
        phone: '+82234567890',
        fax: '12-34',
        memo: '전화: 내선 12',
      },
    ]);
  await expect(page).toHaveURL(/\/cards$/);
  await page.goto('/cards/new');
  await expect(field(page, '회사')).toHaveValue('');
});

test('the share sheet says why a scope is disabled, names who is added, and asks before emptying the list', async ({
  openPhone,
  office,
}) => {
  const page = await openPhone(office.outsider, '/cards/new');
  await page.getByRole('button', { name: '공유 범위' }).click();
  await expect(page.getByRole('radio', { name: '아직 소속된 팀이 없어요', disabled: true })).toHaveCount(2);
  await button(page, '사람 추가').click();
  await page.getByRole('checkbox', { name: '영업1팀' }).click();
  await page.getByRole('searchbox').fill('ㅊㅁㅈ');
  await page.getByRole('checkbox', { name: '최민준' }).click();
  await expectAccessible(page);
  await button(page, '2명 선택').click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(page.getByRole('radio', { name: '직접 선택' })).toBeChecked();
  await expect(page.getByRole('dialog')).toContainText(/보게 될 3명.*정예린.*박도윤.*이수아/);
  await expectAccessible(page);

  await page.getByRole('radio', { name: '나만 보기' }).click();
  await button(page, '목록 비우기').click();
  await expect(page.getByText('이 명함을 보게 될 1명')).toBeVisible();
});

test('an edit sends only what changed, and only its owner can make one', async ({ openPhone, office }) => {
  const card = { name: '오지훈', title: '부장', mobile: '010-2871-2290', fax: '02-345-6789' };
  const { id } = await office.member.api.cards.create({ ...card, source: 'manual', shareScope: 'team' });
  const theirs = await office.lead.api.cards.create({
    name: '한서윤',
    email: 'han@example.com',
    source: 'manual',
    shareScope: 'team',
  });
  const page = await openPhone(office.member, `/cards/${id}/edit`);
  await field(page, '이메일').fill('han@example.com');
  await field(page, '팩스').fill('');
  await expect(page.getByText('같은 사람으로 보이는 명함이 또 있어요: 한서윤')).toBeVisible();
  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, '저장').click();
  expect((await sent).postDataJSON()).toEqual({
    email: 'han@example.com',
    fax: null,
    updatedAt: expect.any(String),
  });

  await page.goto(`/cards/${theirs.id}/edit`);
  await expect(page.getByText('수정할 수 없는 명함이에요')).toBeVisible();
});
