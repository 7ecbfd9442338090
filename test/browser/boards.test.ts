import { text } from 'node:stream/consumers';
import { samplePath } from '../support/sampleCards';
import { shoot } from './support/cardForm';
import { button, chooseFiles, expect, expectAccessible, test } from './support/fixtures';

const MARKUP = `<img src=x onerror="alert(1)"><script>alert(1)</script>'); drop table posts; --`;

async function fillIn(page, title, recipient) {
  await page.getByLabel('제목').fill(title);
  await page.getByRole('button', { name: /^받는 사람/ }).click();
  await page.getByRole('checkbox', { name: recipient }).click();
  await page.getByRole('button', { name: /^\d+명 선택$/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 11: X gets a push and sees the post, and Y can reach none of it', async ({
  office,
  openPhone,
}) => {
  const x = await openPhone(office.teammate);
  await x.waitForRequest(/posts\?since=/);
  const [author, y] = [await openPhone(office.member, '/boards/coop'), await openPhone(office.outsider)];

  await button(author, '글쓰기').first().click();
  await button(author, '게시').click();
  await expect(author.getByText('받는 사람을 한 명 이상 골라 주세요.')).toBeVisible();
  await fillIn(author, '견적 검토', office.teammate.name);
  await author.getByLabel('내용').fill(MARKUP);
  await chooseFiles(button(author, '문서'), {
    name: '견적서.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('단가'),
  });
  await expect(button(author, '견적서.txt 빼기')).toBeVisible();
  await expectAccessible(author);
  await button(author, '게시').click();

  await button(x, '열기').click();
  await expect(x.getByText(MARKUP).last()).toBeVisible();
  await x.getByLabel('댓글 쓰기').fill('<b>확인</b>');
  await x.keyboard.press('Enter');
  await expect(x.getByText('<b>확인</b>')).toBeVisible();
  const [download] = await Promise.all([x.waitForEvent('download'), button(x, '견적서.txt 받기').click()]);
  expect(await text(await download.createReadStream())).toBe('단가');
  await expectAccessible(x);

  const { pathname } = new URL(x.url());
  const post = await (await x.request.get(`/api${pathname}`)).json();
  expect(post).toMatchObject({ boardKind: 'coop', unread: false });
  await expect(y.getByText('견적 검토')).toHaveCount(0);
  for (const path of [pathname, `${pathname}/comments`, `/media/${post.attachmentKeys[0]}`]) {
    expect((await y.request.get(`/api${path}`)).status()).toBe(404);
  }
});

test('a draft survives going offline and a restart, and is published once', async ({ office, openPc }) => {
  const page = await openPc(office.member, '/posts/new');
  await fillIn(page, '주간 보고', '영업1팀');
  await page.context().setOffline(true);
  await button(page, '게시').click();
  await expect(page.getByRole('alert').first()).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByLabel('제목')).toHaveValue('주간 보고');
  await button(page, '게시').click();
  await expect(page.getByText('받는 사람: 박도윤, 최민준')).toBeVisible();

  const lead = await openPc(office.lead);
  await expect(lead.getByText('주간 보고')).toHaveCount(1);
  await button(page, '글 삭제').click();
  await button(page, '삭제').click();
  await expect(page.getByText('아직 글이 없어요')).toBeVisible();
  await expectAccessible(page);
});

test('a saved card and a newly captured one are attached, and shared with the recipient', async ({
  office,
  openPhone,
}) => {
  await office.member.api.cards.create({ name: '한서윤', source: 'manual', shareScope: 'private' });
  const page = await openPhone(office.member, '/posts/new');
  await fillIn(page, '담당자 명함', office.outsider.name);
  await button(page, '저장한 명함').click();
  await page.getByRole('button', { name: /한서윤/ }).click();
  await shoot(page, button(page, '명함 촬영'));
  await expect(page.getByLabel('이름', { exact: true })).toHaveValue('함새롬');
  await button(page, '저장').click();
  await expect(button(page, '함새롬 빼기')).toBeVisible();
  await button(page, '게시').click();

  await expect(page.getByRole('heading', { name: '담당자 명함' })).toBeVisible();
  expect((await office.outsider.api.cards.list({ book: 'my' })).items).toMatchObject([
    { name: '함새롬', locked: false },
    { name: '한서윤', locked: false },
  ]);
});

test('an anonymous post shows its photo and no name, even to an admin', async ({ office, openPc }) => {
  const author = await openPc(office.member, '/posts/new?board=anonymous');
  await fillIn(author, '건의', '전체 직원');
  await expect(button(author, '문서')).toHaveCount(0);
  await chooseFiles(button(author, '사진'), samplePath('florist'));
  await expect(button(author, 'florist.jpg 빼기')).toBeVisible();
  await button(author, '게시').click();
  await expect(author.getByRole('heading', { name: '건의' })).toBeVisible();

  const admin = await openPc(office.admin, '/boards');
  await admin.getByText('건의').click();
  await expect(button(admin, 'image-1.jpg')).toBeVisible();
  await expect(admin.getByText(/^익명 · /)).toBeVisible();
  expect(await admin.content()).not.toContain(office.member.name);
});
