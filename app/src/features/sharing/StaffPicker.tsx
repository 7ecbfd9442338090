import type { Staff } from '@inyeon/contract';
import { clsx } from 'clsx';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { BlankSlate, NoMatches } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { CheckMark, RadioMark } from '../../ui/marks';
import { QueryState } from '../../ui/QueryState';
import { SearchBox } from '../../ui/SearchBox';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { groupStaff, staffRows } from './staffRows';
import type { StaffRow } from './staffRows';
import { toggled } from './toggled';
import { usePendingChoice } from './usePendingChoice';
import { useStaff } from './useStaff';

interface StaffPickerProps extends Pick<SheetProps, 'open' | 'onClose' | 'onClosed'> {
  title?: string;
  selected: string[];
  /** One person, confirmed by the tap on them. */
  single?: boolean;
  /** People who are not offered, such as the user. */
  exclude?: string[];
  onConfirm: (ids: string[]) => void;
}

/** Picks people, whole teams or everyone from the active staff. It closes itself on confirming. */
export function StaffPicker({
  title,
  selected,
  single,
  exclude,
  onConfirm,
  ...sheet
}: StaffPickerProps): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = usePendingChoice<ReadonlySet<string>>(sheet.open, new Set(selected));
  const count = chosen.size;

  function confirm(ids: string[]): void {
    sheet.onClose();
    onConfirm(ids);
  }

  const label = count > 0 ? t('sharing.picker.done', { count }) : t('sharing.picker.doneWithNobody');
  return (
    <Sheet
      {...sheet}
      title={title ?? t('sharing.picker.title')}
      scroll={false}
      footer={!single && <Button label={label} onPress={() => confirm([...chosen])} />}
    >
      <WithStaff>
        {(staff) => (
          <StaffList
            staff={staff}
            exclude={exclude}
            chosen={chosen}
            single={single}
            onPick={single ? confirm : (ids) => setChosen(toggled(chosen, ids))}
          />
        )}
      </WithStaff>
    </Sheet>
  );
}

/** Inside the sheet, so that the list is fetched afresh on opening and not before. */
function WithStaff({ children }: { children: (staff: Staff) => ReactNode }): ReactNode {
  return <QueryState query={useStaff()}>{children}</QueryState>;
}

interface Picking extends Pick<StaffPickerProps, 'single'> {
  chosen: ReadonlySet<string>;
  onPick: (ids: string[]) => void;
}

function StaffList({
  staff,
  exclude = [],
  ...picking
}: Picking & { staff: Staff; exclude?: string[] }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const groups = useMemo(() => groupStaff(staff.people, staff.teams), [staff]);
  return (
    <>
      <SearchBox value={typed} onChangeText={setTyped} placeholder={t('sharing.picker.search')} />
      <List
        data={staffRows(groups, query, exclude).filter(({ kind }) => !picking.single || kind !== 'everyone')}
        extraData={picking.chosen}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => <Row row={item} {...picking} />}
        ListEmptyComponent={
          query ? (
            <NoMatches query={query} />
          ) : (
            <BlankSlate icon={UsersRound} title={t('sharing.picker.nobody')} />
          )
        }
      />
    </>
  );
}

function Row({ row, chosen, single, onPick }: Picking & { row: StaffRow }): ReactNode {
  const isPerson = row.kind === 'person';
  const className = clsx(
    'flex-row items-center gap-2.5 px-3',
    isPerson ? 'min-h-12' : 'mt-1 min-h-11 rounded bg-block',
  );
  const words = isPerson ? <PersonWords row={row} /> : <GroupWords row={row} />;
  if (single && !isPerson) return <View className={className}>{words}</View>;

  const checked = row.ids.every((id) => chosen.has(id));
  const Mark = single ? RadioMark : CheckMark;
  return (
    <Touch
      role={single ? 'radio' : 'checkbox'}
      aria-checked={checked}
      feel="choice"
      className={className}
      onPress={() => onPick(row.ids)}
    >
      {words}
      <Mark checked={checked} />
    </Touch>
  );
}

function PersonWords({ row: { person, isLead } }: { row: StaffRow & { kind: 'person' } }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Avatar name={person.name} size={28} />
      <Text numberOfLines={1} className="shrink">
        {person.name}
      </Text>
      {isLead && <Tag label={t('common.roles.lead')} />}
      {/* The end of the number tells namesakes apart. */}
      <Text variant="meta" tone="fg-soft" className="ml-auto">
        {person.phone && `···${person.phone.slice(-4)}`}
      </Text>
    </>
  );
}

function GroupWords({ row }: { row: StaffRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="sub" weight={600} numberOfLines={1} className="flex-1">
        {row.kind === 'team' ? (row.team?.name ?? t('sharing.picker.noTeam')) : t('sharing.picker.everyone')}
      </Text>
      <Text variant="meta" tone="fg-soft">
        {t('common.people', { count: row.ids.length })}
      </Text>
    </>
  );
}
