import { captures, recognitions } from '@inyeon/server/captures/tables';
import { eq } from 'drizzle-orm';
import { samplePath } from '../support/sampleCards';
import { untilFilming } from './support/cardForm';
import { button, chooseFiles, expect, expectAccessible, test } from './support/fixtures';

const jobsOf = async (person) => (await person.api.captures.list({ limit: 200 })).items;
const statesOf = async (person) => (await jobsOf(person)).map(({ state }) => state);

async function startBatch(page, width = 1200) {
  const video = page.locator('video');
  await untilFilming(page);
  // Drawing full-size video without a graphics card would take most of the test's time.
  await video.evaluate(
    ({ srcObject }, width) => srcObject.getVideoTracks()[0].applyConstraints({ width, frameRate: 2 }),
    width,
  );
  await expect(video).toHaveJSProperty('videoWidth', width);
  await page.getByRole('radio', { name: '연속' }).click();
}

/** Presses as fast as the page takes events, so a shutter that is not ready again at once loses shots. */
async function shoot(page, count) {
  await button(page, '셔터').evaluate(async (shutter, count) => {
    for (let shot = 0; shot < count; shot++) {
      shutter.click();
      await new Promise((resolve) => setTimeout(resolve));
    }
  }, count);
}

const pick = (page, opener, files) => chooseFiles(button(page, opener), files);

test('acceptance check 5: a batch stops at 100, with the shutter disabled and 100 jobs queued', async ({
  openPhone,
  office: { member },
}) => {
  const page = await openPhone(member, '/capture');
  await startBatch(page, 64);
  await shoot(page, 101);
  await expect(page.getByText('100 / 100')).toBeVisible();
  await expect(button(page, '셔터')).toBeDisabled();
  await expect(button(page, '갤러리')).toBeDisabled();
  await expect(page.getByText('한 번에 100장까지예요')).toBeVisible();
  await page.getByText('모두 올렸어요').waitFor({ timeout: 90_000 });

  const jobs = await jobsOf(member);
  expect([jobs.length, new Set(jobs.map(({ batchId }) => batchId)).size]).toEqual([100, 1]);

  await button(page, '100번째 사진').click();
  await button(page, '이 사진 지우기').click();
  await expect(button(page, '셔터')).toBeEnabled();
  await expect.poll(() => jobsOf(member)).toHaveLength(99);
  // So that the tests after this one have the recogniser to themselves.
  await Promise.all(jobs.map(({ id }) => member.api.captures.discard({ id })));
});

test('acceptance check 12: three cards captured in airplane mode reach review after reconnecting', async ({
  openPhone,
  office: { member },
}) => {
  const page = await openPhone(member, '/capture');
  await startBatch(page);
  await page.context().setOffline(true);
  await shoot(page, 3);
  await expect(page.getByText('3장 기기에 보관')).toBeVisible();
  await expectAccessible(page);
  await button(page, '완료').click();
  await expect(page.getByText('3건은 연결되면 보내요')).toBeVisible();
  await expect(page.getByText('연결되면 올려요')).toHaveCount(3);
  expect(await jobsOf(member)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('group', { name: '함새롬' })).toHaveCount(3);
  await expect(page.getByText('두 번 찍음')).toHaveCount(2);
  await expect(page.getByText('오프라인')).toBeHidden();
  expect(await statesOf(member)).toEqual(['review', 'review', 'review']);
});

test('photos outlive a lost reply and a killed app, and each is read once', async ({
  openPhone,
  server,
  office: { member },
}) => {
  const killed = await openPhone(member, '/capture');
  await killed.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      this.onload = this.onerror;
      send.call(this, body);
    };
  });
  await startBatch(killed);
  await shoot(killed, 2);
  await expect(button(killed, '2번째 사진')).toBeVisible();
  await expect.poll(() => jobsOf(member)).toHaveLength(1);
  const page = await killed.context().newPage();
  await killed.close();

  await page.goto('/');
  await expect(page.getByText('검토 2')).toBeVisible();
  expect(await statesOf(member)).toEqual(['review', 'review']);
  expect(await server.db.$count(recognitions, eq(recognitions.userId, member.id))).toBe(2);
});

test('at the hourly limit the queue says when it resumes, and then does', async ({
  openPhone,
  server,
  office: { member },
}) => {
  const createdAt = new Date(Date.now() - 55 * 60_000).toISOString();
  await server.db.insert(recognitions).values(Array(1_000).fill({ userId: member.id, createdAt }));
  const page = await openPhone(member, '/capture');
  await page.clock.install();
  await pick(page, '갤러리', [samplePath('trading'), samplePath('dentist')]);
  await expect(page.getByText(/^\d\d:\d\d에 다시 시작$/)).toHaveCount(2);
  await expect(page.getByText('시간당 1,000장을 채웠어요')).toBeVisible();

  await server.db.delete(recognitions).where(eq(recognitions.userId, member.id));
  await page.clock.fastForward('05:00');
  await expect(button(page, '2장 차례로 검토')).toBeVisible();
  expect(await jobsOf(member)).toMatchObject([
    { source: 'gallery', fields: { name: '최나재' } },
    { source: 'gallery', fields: { name: '이명윤' } },
  ]);
});

test('signing out with an unsent photo warns first, and only its owner sends it', async ({
  openPhone,
  server,
  office: { member, teammate },
}) => {
  const page = await openPhone(member, '/capture');
  async function changeTo({ phone }, warning) {
    await page.getByRole('tab', { name: '내 정보' }).click();
    await button(page, '로그아웃').click();
    await expect(page.getByRole('dialog').getByText('보내지 못한')).toHaveCount(warning ? 1 : 0);
    await page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();
    await page.getByLabel('휴대폰 번호').fill(phone);
    await page.unrouteAll();
    await button(page, '인증번호 받기').click();
    const code = page.getByRole('textbox', { name: '인증번호' });
    await code.waitFor();
    await code.fill(server.sms.lastCode(phone));
    await page.getByRole('tab', { name: '홈' }).click();
  }
  await page.route('/api/captures', (route) => route.fulfill({ status: 502 }));
  await pick(page, '갤러리', samplePath('trading'));
  await expect(page.getByText('사진은 기기에 있고, 연결되면 읽어요')).toBeVisible();
  await page.goto('/');

  await changeTo(teammate, true);
  await changeTo(member, false);
  await expect(page.getByText('검토 1')).toBeVisible();
  expect(
    await server.db.select().from(captures).where(eq(captures.companyId, member.companyId)),
  ).toMatchObject([{ userId: member.id }]);
});

test('without the camera only gallery and typing are offered, and a file that is no photo is refused', async ({
  openPhone,
  office: { member },
}) => {
  const page = await openPhone(member, '/capture', { permissions: [] });
  await expect(page.getByText('카메라 권한이 필요해요')).toBeVisible();
  await expect(button(page, '직접 입력')).toBeVisible();
  await expect(button(page, '셔터')).toBeHidden();

  await pick(page, '갤러리에서 고르기', {
    name: 'card.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a photo'),
  });
  await expect(page.getByRole('alert')).toContainText('사진을 열 수 없어요');
  await pick(page, '갤러리에서 고르기', samplePath('trading'));
  await expect(page.getByRole('textbox', { name: '이름' })).toHaveValue('최나재');
});
