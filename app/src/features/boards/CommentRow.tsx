import type { Comment } from '@inyeon/contract';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAgo } from '../../i18n/dates';
import { useApi } from '../../services/api/hooks';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { dotted } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';
import { useConfirm } from '../../ui/useConfirm';
import { useSnack } from '../../ui/useSnack';
import { useRefreshPosts } from './boardQueries';

export function CommentRow({
  comment: { id, authorName, createdAt, body, mine },
}: {
  comment: Comment;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate } = useMutation(
    useApi().comments.delete.mutationOptions({ onSettled: useRefreshPosts(), onError: useSnack().error }),
  );
  const author = authorName ?? t('boards.anonymous');
  const question = {
    title: t('boards.comments.deleteQuestion'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return (
    <View className="flex-row items-start gap-3 border-b border-well py-3">
      <Avatar name={author} size={28} />
      <View className="flex-1 gap-0.5">
        <Text variant="meta" tone="fg-soft">
          {dotted(author, formatAgo(createdAt, t))}
        </Text>
        <Text selectable>{body}</Text>
      </View>
      {mine && (
        <IconButton
          icon={Trash}
          size={16}
          tone="fg-soft"
          label={t('boards.comments.delete')}
          onPress={async () => (await confirm(question)) && mutate({ id })}
        />
      )}
    </View>
  );
}
