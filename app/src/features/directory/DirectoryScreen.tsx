import { formatPhone } from '@inyeon/contract';
import type { Colleague, Team } from '@inyeon/contract';
import Phone from 'lucide-react-native/icons/phone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../services/session/useMe';
import { NoMatches } from '../../ui/BlankSlate';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { PersonRow, dotted } from '../../ui/PersonRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { Heading, Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { useTeamName } from '../admin/teams/TeamMenu';
import { useOpenLink } from '../cardDetail/useOpenLink';
import { ContactsPrompt } from '../contacts/ContactsPrompt';
import { useSaveToContacts } from '../contacts/useSaveToContacts';
import { groupStaff, staffRows } from '../sharing/staffRows';
import type { StaffRow } from '../sharing/staffRows';
import { useStaff } from '../sharing/useStaff';

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const staff = useStaff();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const groups = useMemo(
    () => (staff.data ? groupStaff(staff.data.people, staff.data.teams) : []),
    [staff.data],
  );
  const rows = useMemo(
    () => staffRows(groups, query).filter((row) => row.kind !== 'everyone'),
    [groups, query],
  );
  const header = (
    <>
      <TopBar root="wide" title={t('navigation.directory')} />
      <View className="gap-2 pb-1">
        <SearchBox value={typed} onChangeText={setTyped} placeholder={t('directory.search')} />
        <ContactsPrompt />
      </View>
    </>
  );
  return (
    <Screen header={header} scroll={false}>
      <QueryState query={staff}>
        {() => <Colleagues rows={rows} query={query} onRefresh={staff.refetch} />}
      </QueryState>
    </Screen>
  );
}

interface ColleaguesProps {
  rows: Exclude<StaffRow, { kind: 'everyone' }>[];
  query: string;
  onRefresh: () => Promise<unknown>;
}

function Colleagues({ rows, query, onRefresh }: ColleaguesProps): ReactNode {
  const { company } = useMe();
  const teamName = useTeamName();
  const { canSave, save } = useSaveToContacts();
  const saveColleague = ({ id, name, phone, teamId }: Colleague): void =>
    void save({ id, name, mobile: phone, companyName: company.name, dept: teamName(teamId) });
  return (
    <List
      data={rows}
      extraData={canSave}
      keyExtractor={({ key }) => key}
      onRefresh={onRefresh}
      ListEmptyComponent={<NoMatches query={query} />}
      renderItem={({ item }) =>
        item.kind === 'team' ? (
          <TeamHeading team={item.team} count={item.ids.length} />
        ) : (
          <ColleagueRow
            person={item.person}
            isLead={item.isLead}
            onSave={canSave ? saveColleague : undefined}
          />
        )
      }
    />
  );
}

function TeamHeading({ team, count }: { team: Team | null; count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pt-4">
      <Heading variant="sub" weight={600} className="shrink">
        {team?.name ?? t('admin.teams.none')}
      </Heading>
      <Text variant="meta" tone="fg-soft">
        {t('common.people', { count })}
      </Text>
    </View>
  );
}

function ColleagueRow({
  person,
  isLead,
  onSave,
}: {
  person: Colleague;
  isLead: boolean;
  onSave?: (person: Colleague) => void;
}): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { name, phone } = person;
  return (
    <PersonRow
      name={name}
      detail={dotted(
        isLead && t('common.roles.lead'),
        phone ? formatPhone(phone) : t(`common.roles.${person.role}`),
      )}
      trailing={
        !!phone && (
          <View className="flex-row">
            <IconButton
              icon={Phone}
              size={18}
              label={t('directory.call', { name })}
              onPress={() => openLink(`tel:${phone}`)}
            />
            {onSave && (
              <IconButton
                icon={UserRoundPlus}
                size={18}
                label={t('directory.save', { name })}
                onPress={() => onSave(person)}
              />
            )}
          </View>
        )
      }
    />
  );
}
