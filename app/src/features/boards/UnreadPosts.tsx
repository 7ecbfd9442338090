import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../services/api/hooks';
import { Section } from '../../ui/Section';
import { useUnreadCount } from './boardQueries';
import { PostRow } from './PostRow';

export function UnreadPosts(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useUnreadCount();
  const { data } = useQuery(useApi().posts.list.queryOptions({ input: { unread: true, limit: 3 } }));
  if (!data?.items.length) return null;
  return (
    <Section
      title={t('boards.unread')}
      count={count}
      action={{ label: t('navigation.boards'), onPress: () => router.navigate('/boards') }}
    >
      <View>
        {data.items.map((post) => (
          <PostRow key={post.id} brief post={post} />
        ))}
      </View>
    </Section>
  );
}
