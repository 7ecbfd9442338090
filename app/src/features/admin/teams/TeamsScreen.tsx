import type { Colleague, Team } from '@inyeon/contract';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate } from '../../../ui/BlankSlate';
import { Button } from '../../../ui/Button';
import { List } from '../../../ui/List';
import { OptionRow } from '../../../ui/OptionRow';
import { QueryState } from '../../../ui/QueryState';
import { useSheet } from '../../../ui/useSheet';
import { useStaff } from '../../sharing/useStaff';
import { AdminPage, BarAction } from '../AdminPage';
import { NameSheet } from '../NameSheet';
import { useAdminChange } from '../useAdminChange';
import { TeamActions } from './TeamActions';

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const staff = useStaff();
  const [newTeam, showNewTeam] = useSheet();
  const [menu, showMenu] = useSheet();
  const [chosen, setChosen] = useState<Team>();
  const create = useAdminChange((client, name: string) => client.teams.create({ name }));
  const add = { label: t('admin.teams.add'), onPress: showNewTeam };

  function choose(team: Team): void {
    setChosen(team);
    showMenu();
  }

  return (
    <AdminPage title={t('navigation.teams')} scroll={false} actions={<BarAction icon={Plus} {...add} />}>
      <QueryState query={staff}>
        {({ teams, people }) => (
          <List
            data={teams}
            extraData={people}
            keyExtractor={({ id }) => id}
            onRefresh={staff.refetch}
            renderItem={({ item }) => <TeamRow team={item} people={people} onPress={() => choose(item)} />}
            ListEmptyComponent={
              <BlankSlate icon={UsersRound} title={t('admin.teams.empty')} text={t('admin.teams.emptyText')}>
                <Button {...add} />
              </BlankSlate>
            }
          />
        )}
      </QueryState>
      <NameSheet {...newTeam} title={add.label} label={t('admin.teams.name')} onSave={create.mutateAsync} />
      {chosen && <TeamActions {...menu} team={chosen} />}
    </AdminPage>
  );
}

function TeamRow({
  team,
  people,
  onPress,
}: {
  team: Team;
  people: Colleague[];
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const members = people.filter(({ teamId }) => teamId === team.id);
  const lead = members.find(({ id }) => id === team.leadUserId);
  return (
    <View className="pb-2">
      <OptionRow
        icon={UsersRound}
        label={team.name}
        detail={lead ? t('admin.teams.ledBy', { name: lead.name }) : t('admin.teams.noLead')}
        value={t('common.people', { count: members.length })}
        onPress={onPress}
      />
    </View>
  );
}
