import type { Post } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../i18n/dates';
import { Avatar } from '../../ui/Avatar';
import { dotted } from '../../ui/PersonRow';
import { Section } from '../../ui/Section';
import { Heading, Text } from '../../ui/Text';
import { CardRow } from '../books/CardRow';
import { DownloadRow } from '../files/DownloadRow';
import { PostPhotos } from './PostPhotos';
import { useRecipientNames } from './useRecipientNames';

export function PostBody({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View className="gap-5 pt-2">
      <Byline post={post} />
      {!!post.body && <Text selectable>{post.body}</Text>}
      {post.attachments.length > 0 && (
        <Section title={t('boards.post.attachments')}>
          <PostPhotos photos={post.attachments.filter((file) => file.isImage)} />
          {post.attachments
            .filter((file) => !file.isImage)
            .map((file) => (
              <DownloadRow key={file.key} file={file} />
            ))}
        </Section>
      )}
      {post.cards.length > 0 && (
        <Section title={t('boards.post.cards')}>
          <View>
            {post.cards.map((card) => (
              <CardRow key={card.id} card={card} onPress={({ id }) => router.push(`/cards/${id}`)} />
            ))}
          </View>
        </Section>
      )}
      <Heading variant="sub" weight={500}>
        {t('boards.comments.title')}
      </Heading>
    </View>
  );
}

function Byline({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const author = post.authorName ?? t('boards.anonymous');
  const recipients = useRecipientNames(post.recipientIds);
  return (
    <View className="gap-3 border-b border-well pb-4">
      <Heading variant="name" weight={600} selectable>
        {post.title}
      </Heading>
      <View className="flex-row items-center gap-3">
        <Avatar name={author} />
        <View className="flex-1">
          <Text variant="sub">{dotted(author, formatDayAndTime(post.createdAt))}</Text>
          {post.recipientIds.length > 0 && (
            <Text variant="meta" tone="fg-soft">{`${t('boards.post.recipients')}: ${recipients}`}</Text>
          )}
        </View>
      </View>
    </View>
  );
}
