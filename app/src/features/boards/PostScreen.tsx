import type { Post } from '@inyeon/contract';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { QueryScreen } from '../../ui/QueryScreen';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { useConfirm } from '../../ui/useConfirm';
import { useSnack } from '../../ui/useSnack';
import { useRefreshPosts } from './boardQueries';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';
import { PostBody } from './PostBody';

export function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useApi().posts.get.queryOptions({ input: { id } }));
  return (
    <QueryScreen title={t('boards.post.title')} query={query}>
      {(post) => <OpenPost post={post} />}
    </QueryScreen>
  );
}

function OpenPost({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { id, unread } = post;
  const comments = useInfiniteQuery(api.comments.list.infiniteOptions(byCursor({ postId: id })));
  const { mutate: markRead } = useMutation(
    api.posts.markRead.mutationOptions({ onSuccess: useRefreshPosts() }),
  );
  useEffect(() => {
    if (unread) markRead({ id });
  }, [id, unread, markRead]);

  return (
    <Screen
      scroll={false}
      header={
        <TopBar title={t(`boards.kinds.${post.boardKind}`)}>{post.mine && <DeletePost post={post} />}</TopBar>
      }
      footer={<CommentBox post={post} />}
    >
      <PagedList
        query={comments}
        header={<PostBody post={post} />}
        empty={
          <Text variant="sub" tone="fg-soft" className="py-3">
            {t('boards.comments.none')}
          </Text>
        }
      >
        {(comment) => <CommentRow comment={comment} />}
      </PagedList>
    </Screen>
  );
}

function DeletePost({ post: { id, title } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const { mutate } = useMutation(
    useApi().posts.delete.mutationOptions({ onSuccess: () => goBack(), onError: useSnack().error }),
  );
  const question = {
    title: t('boards.post.deleteQuestion', { title }),
    text: t('boards.post.deleteHint'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return (
    <IconButton
      icon={Trash}
      label={t('boards.post.delete')}
      onPress={async () => (await confirm(question)) && mutate({ id })}
    />
  );
}
