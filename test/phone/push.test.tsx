import * as Notifications from 'expo-notifications';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { NOTICE } from '../fake/groupware';
import { newPhone } from './support/launch';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  useLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

function phoneWithPush() {
  const listeners = new Set();
  const push = {
    subscribe: jest.fn(() => () => {}),
    onMessage: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  const message = { postId: NOTICE.id, title: NOTICE.title, body: NOTICE.excerpt };
  return {
    ...newPhone({ push }),
    push,
    deliver: () => act(() => listeners.forEach((listener) => listener(message))),
  };
}

test("a message on the member's channel becomes a notification", async () => {
  const { fake, launch, push, deliver } = phoneWithPush();
  launch();
  await waitFor(() => expect(push.subscribe).toHaveBeenCalledWith(fake.world.me.user.id));
  deliver();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      content: { title: NOTICE.title, body: NOTICE.excerpt, data: { postId: NOTICE.id } },
    }),
  );
});

test('without the permission, the post still shows on Home', async () => {
  Notifications.requestPermissionsAsync.mockRejectedValueOnce(new Error('refused'));
  phoneWithPush().launch();
  expect(await screen.findByText(NOTICE.title)).toBeVisible();
});

test('tapping the notification opens the post', async () => {
  Notifications.useLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { postId: NOTICE.id } } } },
  });
  phoneWithPush().launch();
  expect(await screen.findByText(NOTICE.body)).toBeVisible();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
