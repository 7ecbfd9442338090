import { ROLES, formatPhone, isAdmin } from '@inyeon/contract';
import type { ManagedUser, Role, UserChange, UserStatus } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../../services/api/hooks';
import { useMe } from '../../../services/session/useMe';
import { Avatar } from '../../../ui/Avatar';
import { Menu } from '../../../ui/Menu';
import { Notice } from '../../../ui/Notice';
import { OptionRow } from '../../../ui/OptionRow';
import { QueryState } from '../../../ui/QueryState';
import { Section } from '../../../ui/Section';
import { Tag } from '../../../ui/Tag';
import type { TagKind } from '../../../ui/Tag';
import { Heading, Text } from '../../../ui/Text';
import { useConfirm } from '../../../ui/useConfirm';
import { useSheet } from '../../../ui/useSheet';
import { AdminPage } from '../AdminPage';
import { TeamMenu, useTeamName } from '../teams/TeamMenu';
import { useAdminChange } from '../useAdminChange';
import { Handover } from './Handover';
import { StatusActions } from './StatusActions';

const STATUS_LOOKS: Record<UserStatus, TagKind> = {
  pending: 'caution',
  active: 'good',
  suspended: 'bad',
  refused: 'plain',
  left: 'plain',
};

export function UserScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useApi().users.get.queryOptions({ input: { id } }));
  const mayChangeHqAdmins = useMe().user.role === 'hqAdmin';
  return (
    <AdminPage title={t('admin.user.title')} parent="/admin/users">
      <QueryState query={query}>
        {(user) => (
          <>
            <Summary user={user} />
            {user.role === 'hqAdmin' && !mayChangeHqAdmins ? (
              <Notice text={t('admin.user.ofHeadquarters')} />
            ) : (
              <>
                {user.status === 'active' && <Position user={user} />}
                <Handover user={user} />
                {!user.isSeat && <StatusActions user={user} />}
              </>
            )}
          </>
        )}
      </QueryState>
    </AdminPage>
  );
}

function Summary({ user }: { user: ManagedUser }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded bg-block p-3">
      <Avatar name={user.name} size={56} />
      <View className="flex-1">
        <Heading variant="name">{user.name}</Heading>
        {!!user.phone && (
          <Text variant="sub" tone="fg-soft" selectable>
            {formatPhone(user.phone)}
          </Text>
        )}
      </View>
      <Tag kind={STATUS_LOOKS[user.status]} label={t(`admin.status.${user.status}`)} />
    </View>
  );
}

function Position({ user }: { user: ManagedUser }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const confirm = useConfirm();
  const teamName = useTeamName();
  const [teamMenu, showTeams] = useSheet();
  const [roleMenu, showRoles] = useSheet();
  const { mutate } = useAdminChange((client, change: UserChange) =>
    client.users.change({ ...change, id: user.id }),
  );
  const mayNameHqAdmin = me.user.role === 'hqAdmin' && !me.company.parentId;

  async function giveRole(role: Role): Promise<void> {
    const resigns = user.id === me.user.id && !isAdmin({ role });
    const question = {
      title: t('admin.user.resign'),
      text: t('admin.user.resignText'),
      confirmLabel: t('common.confirm'),
      danger: true,
    };
    if (!resigns || (await confirm(question))) mutate({ role });
  }

  return (
    <Section title={t('admin.user.position')}>
      <OptionRow
        icon={UsersRound}
        label={t('admin.user.team')}
        value={teamName(user.teamId) ?? t('admin.teams.none')}
        onPress={showTeams}
      />
      <OptionRow
        icon={ShieldCheck}
        label={t('admin.user.role')}
        value={t(`common.roles.${user.role}`)}
        onPress={user.isSeat ? undefined : showRoles}
      />
      <TeamMenu
        {...teamMenu}
        title={t('admin.user.team')}
        value={user.teamId}
        onChoose={(teamId) => mutate({ teamId })}
      />
      <Menu
        {...roleMenu}
        title={t('admin.user.role')}
        items={ROLES.filter((role) => role !== 'hqAdmin' || mayNameHqAdmin).map((role) => {
          const disabled = role === 'lead' && !user.teamId;
          return {
            label: t(`common.roles.${role}`),
            detail: disabled ? t('errors.lead_needs_team.hint') : t(`admin.user.roles.${role}`),
            selected: role === user.role,
            disabled,
            onPress: () => giveRole(role),
          };
        })}
      />
    </Section>
  );
}
