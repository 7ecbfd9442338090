import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { PushMessage } from '../../services/push/pushChannel';
import { useSnack } from '../../ui/useSnack';

export function useNotifier(): (message: PushMessage) => void {
  const { t } = useTranslation();
  const router = useRouter();
  const { show } = useSnack();
  return ({ postId, title, body }) =>
    show({
      kind: 'info',
      title,
      text: body,
      action: { label: t('boards.open'), onPress: () => router.push(`/posts/${postId}`) },
    });
}
