import { openUserStorage } from '@inyeon/app/services/storage/deviceStorage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { newPhone } from './support/launch';

const home = () => screen.findByRole('heading', { name: '(주)누리봄물산' });

test('acceptance check 2: after verifying once, the app reopens on Home, even offline', async () => {
  const { fake, launch } = newPhone({ signedIn: false });
  launch();
  fireEvent.changeText(await screen.findByLabelText('휴대폰 번호'), '010-2000-0001');
  fireEvent.press(screen.getByRole('button', { name: '인증번호 받기' }));
  fireEvent.changeText(
    await screen.findByLabelText('인증번호'),
    `[인연] 3분 안에 입력해 주세요. 인증번호 ${fake.world.code}`,
  );
  await home();

  screen.unmount();
  fake.fail('offline');
  launch();
  expect(await home()).toBeVisible();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test.each([
  ['unauthenticated', /로그인이 풀렸어요/],
  ['suspended', /이용이 정지된 계정이에요/],
])(
  '%s returns to Verify with the reason, clears the cache and keeps the user’s work',
  async (code, reason) => {
    const { fake, launch } = newPhone();
    launch();
    await home();
    const { work, cache } = openUserStorage(fake.world.me.user.id);
    work.write('draft', '한서윤');
    cache.write('card', '오지훈');

    screen.unmount();
    fake.fail(code);
    launch();
    await screen.findByLabelText('휴대폰 번호');
    expect(screen.getByText(reason)).toBeVisible();
    await waitFor(() => expect(cache.keys()).toEqual([]));
    expect(work.keys()).toContain('draft');
  },
);

test('Me asks before signing out', async () => {
  const { fake, launch } = newPhone();
  launch();
  fireEvent.press(await screen.findByRole('tab', { name: '내 정보' }));
  fireEvent.press(await screen.findByRole('button', { name: '로그아웃' }));
  await screen.findByText('로그아웃할까요?');
  fireEvent.press(screen.getAllByRole('button', { name: '로그아웃' }).at(-1));
  await screen.findByLabelText('휴대폰 번호');
  expect(fake.requests).toContain('DELETE /auth/session');
});

test('a menu runs the chosen item once it has closed', async () => {
  newPhone().launch('/me');
  fireEvent.press(await screen.findByRole('button', { name: /언어/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'English' }));
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});
