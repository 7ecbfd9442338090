import {
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  useLastNotificationResponse,
} from 'expo-notifications';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { PushMessage } from '../../services/push/pushChannel';

const CHANNEL = 'posts';

async function prepare(channelName: string): Promise<void> {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android asks for the permission only once a channel exists.
  if (Platform.OS === 'android')
    await setNotificationChannelAsync(CHANNEL, { name: channelName, importance: AndroidImportance.HIGH });
  if ((await getPermissionsAsync()).status === 'undetermined') await requestPermissionsAsync();
}

// A post that could not be announced still shows on Home.
const carryOn = (): void => undefined;

function notify({ postId, title, body }: PushMessage): void {
  scheduleNotificationAsync({
    identifier: postId,
    content: { title, body, data: { postId } },
    trigger: { channelId: CHANNEL },
  }).catch(carryOn);
}

/** Shows a new post as a system notification, which opens it when tapped. */
export function useNotifier(): (message: PushMessage) => void {
  const channelName = useTranslation().t('boards.notificationChannel');
  const router = useRouter();
  const tappedId = useLastNotificationResponse()?.notification.request.content.data?.postId;

  useEffect(() => void prepare(channelName).catch(carryOn), [channelName]);
  useEffect(() => () => void dismissAllNotificationsAsync().catch(carryOn), []);
  useEffect(() => {
    if (typeof tappedId !== 'string') return;
    clearLastNotificationResponse();
    router.push(`/posts/${tappedId}`);
  }, [tappedId, router]);

  return notify;
}
