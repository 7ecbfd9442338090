import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { QueryScreen } from '../../ui/QueryScreen';
import { useBoards } from './boardQueries';
import { PostList } from './PostList';

export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return (
    <QueryScreen title={t('navigation.boards')} query={useBoards()}>
      {(boards) => {
        const board = boards.find((each) => each.kind === kind);
        return board ? <PostList board={board} /> : <NotFoundScreen />;
      }}
    </QueryScreen>
  );
}
