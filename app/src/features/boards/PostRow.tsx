import type { PostSummary } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAgo } from '../../i18n/dates';
import { Icon } from '../../ui/Icon';
import { dotted } from '../../ui/PersonRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';

/** With `brief`, as on Home, there is no excerpt and no mark. */
export function PostRow({ post, brief }: { post: PostSummary; brief?: boolean }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const comments = post.commentCount > 0 && t('boards.comments.count', { total: post.commentCount });
  return (
    <Touch
      onPress={() => router.push(`/posts/${post.id}`)}
      className="mb-1 flex-row items-center gap-2 rounded bg-block p-3"
    >
      <View className="flex-1 gap-0.5">
        <Text weight={post.unread ? 600 : 500} numberOfLines={1}>
          {post.title}
        </Text>
        {!brief && !!post.excerpt && (
          <Text variant="sub" tone="fg-soft" numberOfLines={1}>
            {post.excerpt}
          </Text>
        )}
        <Text variant="meta" tone="fg-soft" numberOfLines={1}>
          <Text variant="meta" tone="plum" weight={500}>
            {t(`boards.kinds.${post.boardKind}`)}
          </Text>
          {` · ${dotted(post.authorName, formatAgo(post.createdAt, t), comments)}`}
        </Text>
      </View>
      {!brief && post.unread && <Tag kind="plum" label={t('boards.unreadMark')} />}
      <Icon icon={ChevronRight} size={16} tone="fg-soft" />
    </Touch>
  );
}
