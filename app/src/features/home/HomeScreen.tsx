import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageTitle } from '../../navigation/PageTitle';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import { useSession } from '../../services/session/useSession';
import { Screen } from '../../ui/Screen';
import { Tiles } from '../addOns/Tiles';
import { PendingUsersNotice } from '../admin/users/PendingUsersNotice';
import { UnfinishedCaptures } from '../queue/UnfinishedCaptures';
import { UnreadPosts } from '../boards/UnreadPosts';
import { RecentCards } from '../books/RecentCards';
import { OpenRequestsNotice } from '../shareRequests/OpenRequestsNotice';
import { HomeBanner } from './HomeBanner';
import { NewCardButtons } from './NewCardButtons';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const queryClient = useQueryClient();
  const refresh = useCallback(
    () =>
      Promise.all([
        session.refresh(),
        queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
      ]),
    [session, queryClient],
  );
  useRefreshOnFocus(refresh);

  return (
    <Screen onRefresh={refresh}>
      <PageTitle title={t('navigation.home')} />
      <View className="gap-2 pt-3 wide:pt-6">
        <HomeBanner />
        <NewCardButtons />
        <OpenRequestsNotice />
        <PendingUsersNotice />
      </View>
      <UnfinishedCaptures />
      <Tiles />
      <RecentCards />
      <UnreadPosts />
    </Screen>
  );
}
