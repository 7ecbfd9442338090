import type { Board } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { usePosts } from './boardQueries';
import { PostRow } from './PostRow';

/** A screen of the posts of one board, or of all. */
export function PostList({ board, header }: { board?: Board; header?: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const posts = usePosts(board?.id);
  const write = {
    icon: SquarePen,
    label: t('boards.write'),
    onPress: (): void => router.push(board ? `/posts/new?board=${board.kind}` : '/posts/new'),
  };
  return (
    <Screen
      scroll={false}
      header={
        <TopBar root={!board} title={t(board ? `boards.kinds.${board.kind}` : 'navigation.boards')}>
          <IconButton {...write} />
        </TopBar>
      }
    >
      <PagedList
        query={posts}
        header={header}
        empty={
          <BlankSlate icon={MessagesSquare} title={t('boards.empty')} text={t('boards.emptyHint')}>
            <Button {...write} />
          </BlankSlate>
        }
      >
        {(post) => <PostRow post={post} />}
      </PagedList>
    </Screen>
  );
}
