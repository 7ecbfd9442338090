import { USER_STATUSES, formatBizNo } from '@inyeon/contract';
import type { UserStatus } from '@inyeon/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../../../i18n/numbers';
import { useAppName } from '../../../i18n/useAppName';
import { useApi } from '../../../services/api/hooks';
import { byCursor } from '../../../services/api/paging';
import { useServices } from '../../../services/services';
import { useMe } from '../../../services/session/useMe';
import { BlankSlate, NoMatches } from '../../../ui/BlankSlate';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { PagedList } from '../../../ui/PagedList';
import { QueryState } from '../../../ui/QueryState';
import { SearchBox } from '../../../ui/SearchBox';
import type { Action } from '../../../ui/Section';
import { useShareText } from '../../sending/useShareText';
import { toggled } from '../../sharing/toggled';
import { AdminPage, BarAction } from '../AdminPage';
import { useTeamName } from '../teams/TeamMenu';
import { ApprovalBar } from './ApprovalBar';
import { useUserCounts } from './userCounts';
import { UserRow } from './UserRow';

const ALWAYS_OFFERED: UserStatus[] = ['pending', 'active', 'suspended'];

export function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const invite = useInvitation();
  return (
    <AdminPage
      title={t('navigation.users')}
      scroll={false}
      className="gap-3"
      actions={<BarAction icon={UserRoundPlus} {...invite} />}
    >
      <QueryState query={useUserCounts()}>
        {(counts) => <UserList counts={counts} invite={invite} />}
      </QueryState>
    </AdminPage>
  );
}

function useInvitation(): Action {
  const { t } = useTranslation();
  const { company } = useMe();
  const { serverUrl } = useServices();
  const app = useAppName();
  const share = useShareText();
  const text = t('admin.users.invitation', {
    app,
    company: company.name,
    bizNo: formatBizNo(company.bizNo),
    address: serverUrl,
  });
  return { label: t('admin.users.invite'), onPress: () => share(text) };
}

function UserList({ counts, invite }: { counts: Record<UserStatus, number>; invite: Action }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<UserStatus>(counts.pending > 0 ? 'pending' : 'active');
  const [typed, setTyped] = useState('');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const q = typed.trim();
  const list = useInfiniteQuery(
    useApi().users.list.infiniteOptions({ ...byCursor({ status, q }), placeholderData: keepPreviousData }),
  );
  const { refetch } = list;
  useEffect(() => void refetch({ cancelRefetch: false }), [counts.pending, refetch]);
  const teamName = useTeamName();
  const waitingIds = (list.data?.pages ?? []).flatMap(({ items }) =>
    items.filter((user) => user.status === 'pending').map(({ id }) => id),
  );
  const tick = (ids: string[]): void => setTicked(toggled(ticked, ids));

  return (
    <>
      <SearchBox value={typed} onChangeText={setTyped} placeholder={t('admin.users.search')} />
      <View className="flex-row flex-wrap gap-2">
        {USER_STATUSES.filter(
          (each) => ALWAYS_OFFERED.includes(each) || counts[each] > 0 || each === status,
        ).map((each) => (
          <Chip
            key={each}
            label={`${t(`admin.status.${each}`)} ${formatCount(counts[each])}`}
            selected={each === status}
            onPress={() => setStatus(each)}
          />
        ))}
      </View>
      <PagedList
        query={list}
        empty={
          q ? (
            <NoMatches query={q} />
          ) : (
            <BlankSlate
              icon={UsersRound}
              title={t(status === 'pending' ? 'admin.users.nobodyWaits' : 'admin.users.nobody')}
            >
              {status === 'pending' && <Button {...invite} />}
            </BlankSlate>
          )
        }
      >
        {(user) => (
          <UserRow
            user={user}
            team={teamName(user.teamId)}
            ticked={ticked.has(user.id)}
            onTick={() => tick([user.id])}
          />
        )}
      </PagedList>
      {waitingIds.length > 0 && (
        <ApprovalBar
          ids={waitingIds.filter((id) => ticked.has(id))}
          of={waitingIds.length}
          onTickAll={() => tick(waitingIds)}
        />
      )}
    </>
  );
}
