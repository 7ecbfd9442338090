import { fireEvent, screen } from 'expo-router/testing-library';
import { addCard } from '../fake/cards';
import { newPhone } from './support/launch';

test('a question asked as a sheet closes waits until the sheet has gone', async () => {
  const { fake, launch } = newPhone();
  addCard(fake.world, { name: '한서윤', shareScope: 'team', sharedWith: [crypto.randomUUID()] });
  launch('/cards');

  fireEvent(await screen.findByText('한서윤'), 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: '공유' }));
  fireEvent.press(await screen.findByRole('radio', { name: /^나만 보기/ }));
  fireEvent.press(await screen.findByText('나만 보기로 하기'));
  expect(screen.queryByText('나만 보기로 바꿀까요?')).toBeNull();

  await screen.findByText('나만 보기로 바꿀까요?');
  expect(screen.queryByText('나만 보기로 하기')).toBeNull();
});
