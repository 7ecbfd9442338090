import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { addCard } from '../fake/cards';
import { newPhone } from './support/launch';

function standInCallerCard() {
  const granted = { screening: false, overlay: false, notifications: true, contacts: true };
  const index = [];
  return {
    index,
    replace: async (callers) => void index.push(...callers),
    clear: async () => void index.splice(0),
    permissions: async () => ({ ...granted }),
    ask: async (permission) => (granted[permission] = true),
    prepare: async () => {},
  };
}

test('the setting explains and asks for the permissions, fills the index, and signing out empties it', async () => {
  const callerCard = standInCallerCard();
  const { fake, launch } = newPhone({ callerCard });
  addCard(fake.world, { name: '한서윤', mobile: '+821023456789' });
  launch('/me');

  fireEvent.press(await screen.findByRole('switch', { name: '전화 올 때 명함 표시' }));
  expect(await screen.findByText(/스팸 차단 앱을 대신해요/)).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: '허용' })[0]);
  await waitFor(() => expect(screen.getAllByText('허용됨')).toHaveLength(3));
  await waitFor(() =>
    expect(callerCard.index).toMatchObject([{ name: '한서윤', numbers: ['821023456789', '01023456789'] }]),
  );

  screen.unmount();
  fake.world.me.user.status = 'suspended';
  launch();
  await screen.findByLabelText('휴대폰 번호');
  expect(callerCard.index).toEqual([]);
});

test('a phone that cannot show callers has no such setting', async () => {
  newPhone({ callerCard: null }).launch('/me');
  await screen.findByText('화면 모드');
  expect(screen.queryByText('전화 올 때 명함 표시')).toBeNull();
});
