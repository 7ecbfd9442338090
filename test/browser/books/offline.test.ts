import type { Page } from '@playwright/test';
import { button, expect, test } from '../support/fixtures';
import { HAN, OH, inDialog, namesListed, row, saveCard, shown, uploadImage } from './cards';

// The pages still load, as an installed app would.
const cutOff = (page: Page) => page.route('**/api/**', (route) => route.abort());

/** All the text in local storage, and the keys of the stored images. */
const onDevice = (page: Page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('inyeon-card-images'));
    const images = await result(database.transaction('images').objectStore('images').getAllKeys());
    return { text: JSON.stringify(localStorage), images };
  });

async function openAndKeep(page: Page, imageKey: string) {
  await row(page, HAN.name).click();
  const kept = { text: expect.stringContaining(`[\\"${imageKey}`), images: [imageKey] };
  await expect.poll(() => onDevice(page)).toEqual(kept);
}

test('with no network, books, search and detail open after a restart, and an edit waits', async ({
  openPhone,
  office,
}) => {
  const { member } = office;
  const imageKey = await uploadImage(member);
  await saveCard(member, OH);
  const { id } = await saveCard(member, { ...HAN, imageKey });
  const page = await openPhone(member, '/cards');
  await openAndKeep(page, imageKey);

  await cutOff(page);
  await page.goto('/cards');
  await expect(namesListed(page)).toHaveText([HAN.name, OH.name]);
  await page.getByRole('searchbox').fill('ㅎㅅㅇ');
  await expect(namesListed(page)).toHaveText([HAN.name]);
  await row(page, HAN.name).click();
  await expect(page.getByAltText('한서윤 명함 이미지')).toHaveJSProperty('naturalWidth', 320);

  await button(page, HAN.memo).click();
  await page.getByRole('textbox', { name: '메모' }).fill('지하철에서 고침');
  await inDialog(page, '저장').click();
  await expect(shown(page, '전송 대기')).toBeVisible();
  await page.reload();
  await expect(button(page, '지하철에서 고침')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => member.api.cards.get({ id })).toMatchObject({ memo: '지하철에서 고침' });
  await expect(shown(page, '전송 대기')).toBeHidden();
});

test('withdrawn and deleted cards leave the device without being looked at again', async ({
  openPhone,
  office,
}) => {
  const { member, teammate } = office;
  const imageKey = await uploadImage(member);
  const [withdrawn, deleted] = await Promise.all([
    saveCard(member, { ...HAN, imageKey }),
    saveCard(member, OH),
  ]);
  const page = await openPhone(teammate, '/cards?book=team');
  await openAndKeep(page, imageKey);

  await member.api.cards.share({ id: withdrawn.id, shareScope: 'private' });
  await member.api.cards.delete({ id: deleted.id });
  await page.route('**/api/cards?*', (route) =>
    route.request().url().includes('book=') ? route.abort() : route.continue(),
  );
  await page.goto('/me');
  await expect
    .poll(() => onDevice(page))
    .toEqual({ text: expect.not.stringMatching(/21234567|단가|오지훈/), images: [] });

  await cutOff(page);
  await page.goto(`/cards/${withdrawn.id}`);
  await expect(button(page, '한서윤 공유 요청')).toBeVisible();
});

test('signing out clears the cards and their images', async ({ openPhone, office }) => {
  const imageKey = await uploadImage(office.member);
  await saveCard(office.member, { ...HAN, imageKey });
  const page = await openPhone(office.member, '/cards');
  await openAndKeep(page, imageKey);

  await page.goto('/me');
  await button(page, '로그아웃').click();
  await inDialog(page, '로그아웃').click();
  await expect
    .poll(() => onDevice(page))
    .toEqual({ text: expect.not.stringContaining(HAN.name), images: [] });
});
