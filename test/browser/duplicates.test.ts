import { addOffice } from '../support/people';
import { capture } from '../support/sampleCards';
import { field, myCards, shoot } from './support/cardForm';
import { button, expect, expectAccessible, test } from './support/fixtures';

const SAEROM = {
  name: '함새롬',
  companyName: '(주)광휘건설',
  title: '부장',
  dept: '자재팀',
  mobile: '010-4025-7294',
};

const save = (owner, shareScope, details = {}) =>
  owner.api.cards.create({ ...SAEROM, source: 'manual', shareScope, ...details });
const choice = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const panel = (page) => page.getByRole('heading', { name: '이미 저장된 명함이 있어요' });
const stateOf = async (person, { id }) => (await person.api.captures.get({ id })).state;

test('acceptance check 4: capturing a saved card shows the panel, and Edit existing makes no new card', async ({
  openPhone,
  office,
}) => {
  const { id } = await save(office.member, 'lead', { memo: '3월 전시회', tags: ['건설'] });
  const page = await openPhone(office.member);
  await shoot(page);
  await expect(panel(page)).toBeVisible();
  await expect(page.getByText('휴대폰 번호, 이름과 회사가 같아요.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '직함: 부장 → 전무이사' })).toBeChecked();
  await page.getByRole('checkbox', { name: '부서: 자재팀 → 구매팀' }).uncheck();
  await expectAccessible(page);

  await choice(page, '기존 명함 수정').click();
  await expect
    .poll(() => myCards(office.member))
    .toMatchObject([
      {
        id,
        title: '전무이사',
        dept: '자재팀',
        memo: '3월 전시회',
        tags: ['건설'],
        shareScope: 'lead',
        imageKey: expect.any(String),
      },
    ]);
  expect(await office.member.api.cards.counts()).toMatchObject({ company: 1 });
});

test('Save as shared shares my own card as I choose, and leaves its details', async ({
  openPhone,
  office: { member },
}) => {
  await save(member, 'private');
  const shot = await capture(member);
  const page = await openPhone(member, `/review/${shot.id}`);
  await choice(page, '공유로 저장').click();
  await page.getByRole('radio', { name: '회사 전체' }).click();
  await button(page, '회사 전체와 공유').click();
  await expect.poll(() => myCards(member)).toMatchObject([{ shareScope: 'company', title: '부장' }]);
  expect(await stateOf(member, shot)).toBe('saved');
});

test("a colleague's visible card cannot be edited, and is bookmarked after a word on what differs", async ({
  openPc,
  office: { member, teammate },
}) => {
  const { id } = await save(teammate, 'team');
  const shot = await capture(member);
  const page = await openPc(member, `/review/${shot.id}`);
  await expect(choice(page, '기존 명함 수정.*등록한 사람만')).toBeDisabled();
  await expectAccessible(page);
  await choice(page, '공유로 저장').click();
  await expect(page.getByText(/최민준 님의 명함.*부서, 직함/)).toBeVisible();
  await button(page, '그대로 담기').click();
  await expect.poll(() => myCards(member)).toMatchObject([{ id, ownerId: teammate.id, title: '부장' }]);
  expect(await stateOf(member, shot)).toBe('saved');
});

test('a locked match gives nothing away, and the capture waits in the queue for the answer', async ({
  openPhone,
  office: { member, outsider },
}) => {
  await save(outsider, 'private');
  const shot = await capture(member);
  const page = await openPhone(member, `/review/${shot.id}`);
  await expect(choice(page, '기존 명함 수정')).toBeDisabled();
  await expect(page.getByRole('main')).not.toContainText(/부장|자재팀|휴대폰 번호|정예린/);
  await choice(page, '공유로 저장').click();
  await expect(page.getByText('함새롬 명함의 공유를 요청했어요')).toBeVisible();
  expect(await stateOf(member, shot)).toBe('review');

  const [request] = (await outsider.api.shareRequests.list({})).items;
  await outsider.api.shareRequests.decide({ id: request.id, state: 'approved' });
  await page.goto(`/review/${shot.id}`);
  await expect(page.getByText('공유 요청이 승인됐어요')).toBeVisible();
  await expect(page.getByText('자재팀')).toBeVisible();
});

test('typing a key field brings up its matches, and Save anyway adds a card without points', async ({
  openPhone,
  server,
}) => {
  const { member, outsider } = await addOffice(server, { pointsPerNewCard: 10 });
  const locked = await save(outsider, 'private', { name: '김대표' });
  await save(member, 'team', { dupOfId: locked.id });
  const page = await openPhone(member, '/cards/new');
  await field(page, '이름').fill('함세롬');
  await field(page, '휴대폰').fill('+82 10 4025 7294');
  await field(page, '휴대폰').press('Enter');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await page.getByRole('radio', { name: '김대표' }).click();
  await expectAccessible(page);
  await choice(page, '그래도 새로 저장').click();
  await expect(field(page, '이름')).toHaveValue('함세롬');
  await button(page, '저장').click();
  await expect
    .poll(() => myCards(member))
    .toMatchObject([{ name: '함세롬', dupOfId: locked.id }, { name: '함새롬' }]);
  expect((await member.api.points.ledger({})).balance).toBe(0);
});

test('a colleague who saves the person first turns my Save into the panel', async ({
  openPhone,
  office: { member, teammate },
}) => {
  const page = await openPhone(member, `/review/${(await capture(member)).id}`);
  await field(page, '메모').fill('견적 요청');
  const theirs = await save(teammate, 'team');
  await button(page, '저장').click();
  await choice(page, '그래도 새로 저장').click();
  await expect
    .poll(() => myCards(member))
    .toMatchObject([{ dupOfId: theirs.id, memo: '견적 요청', imageKey: expect.any(String) }]);
});

test('a card saved offline that proves a duplicate waits under Needs attention, with its memo', async ({
  openPhone,
  office: { member },
}) => {
  const { id } = await save(member, 'team', { memo: '3월 전시회' });
  const page = await openPhone(member, '/cards/new');
  await field(page, '이름').fill('함새롬');
  await page.context().setOffline(true);
  await field(page, '휴대폰').fill(SAEROM.mobile);
  await field(page, '메모').fill('승진');
  await button(page, '저장').click();
  await expect(page.getByText('기기에 보관했어요')).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('/queue');
  await page.getByRole('button', { name: '함새롬' }).first().click();
  await expect(page).toHaveURL(/\/unsent\//);
  await choice(page, '기존 명함 수정').click();
  await expect.poll(() => myCards(member)).toMatchObject([{ id, memo: '3월 전시회\n승진' }]);
  await expect(page.getByRole('button', { name: '함새롬' })).toBeHidden();
});
