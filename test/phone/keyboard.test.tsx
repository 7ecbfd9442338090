import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView } from 'react-native';
import { newPhone } from './support/launch';

const KEYBOARD = { screenX: 0, screenY: 460, width: 360, height: 300 };

const keyboard = (change) =>
  act(async () => {
    for (const when of ['Will', 'Did'])
      DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: KEYBOARD });
  });

const layOut = (view, height) =>
  act(async () =>
    view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } }),
  );

afterEach(() => keyboard('Hide'));

test('under the offline strip, a form still ends above the keyboard', async () => {
  const { fake, launch } = newPhone();
  launch('/cards/new');
  await screen.findByText('저장');
  screen.unmount();
  fake.fail('offline');
  launch('/cards/new');

  await screen.findByText('오프라인');
  await layOut(screen.root.findAll(({ props }) => props.role === 'status' && props.onLayout)[0], 80);
  const form = () => within(screen.UNSAFE_getByType(KeyboardAvoidingView)).UNSAFE_getAllByType('View')[0];
  await layOut(form(), 680);
  await keyboard('Show');
  await waitFor(() => expect(form()).toHaveStyle({ paddingBottom: KEYBOARD.height }));
});

test('a sheet puts away the keyboard that would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  newPhone().launch('/me');
  const language = await screen.findByRole('button', { name: /언어/ });
  await keyboard('Show');
  expect(dismiss).not.toHaveBeenCalled();
  fireEvent.press(language);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
