import { BOARD_KINDS } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading } from '../../ui/Text';
import { Tile, TileGrid } from '../../ui/Tile';
import { BOARD_ICONS } from './boardIcons';
import { useBoards } from './boardQueries';
import { PostList } from './PostList';

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: boards } = useBoards();
  const header = (
    <View className="gap-5 pb-2">
      <TileGrid across={2}>
        {BOARD_KINDS.map((kind) => (
          <Tile
            key={kind}
            horizontal
            icon={BOARD_ICONS[kind]}
            label={t(`boards.kinds.${kind}`)}
            count={boards?.find((board) => board.kind === kind)?.unreadCount}
            onPress={() => router.push(`/boards/${kind}`)}
          />
        ))}
      </TileGrid>
      <Heading variant="sub" weight={500}>
        {t('boards.recent')}
      </Heading>
    </View>
  );
  return <PostList header={header} />;
}
