import { STATISTICS_MONTHS } from '@inyeon/contract';
import type { Statistics } from '@inyeon/contract';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { lightFormat } from 'date-fns/lightFormat';
import { subMonths } from 'date-fns/subMonths';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../../../i18n/numbers';
import { useApi } from '../../../services/api/hooks';
import { useIsDesk } from '../../../theme/useLayout';
import { BlankSlate } from '../../../ui/BlankSlate';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { QueryState } from '../../../ui/QueryState';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { AdminPage } from '../AdminPage';
import { MonthChart } from './MonthChart';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const [now] = useState(() => new Date());
  const [monthsBack, setMonthsBack] = useState(0);
  const [from, until] = [STATISTICS_MONTHS - 1, 0].map((earlier) =>
    lightFormat(subMonths(now, monthsBack + earlier), 'yyyy-MM'),
  );
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const query = useQuery(useApi().admin.statistics.queryOptions({ input: { until, timeZone } }));
  const period = (
    <View className="flex-row items-center justify-between rounded bg-block">
      <IconButton
        icon={ChevronLeft}
        label={t('admin.statistics.earlier')}
        onPress={() => setMonthsBack(monthsBack + STATISTICS_MONTHS)}
      />
      <Text variant="sub" weight={500}>{`${from} – ${until}`}</Text>
      <IconButton
        icon={ChevronRight}
        label={t('admin.statistics.later')}
        disabled={monthsBack === 0}
        onPress={() => setMonthsBack(monthsBack - STATISTICS_MONTHS)}
      />
    </View>
  );
  return (
    <AdminPage title={t('navigation.stats')} header={period} scroll={false} fullWidth={useIsDesk()}>
      <QueryState query={query}>
        {(statistics) =>
          statistics.totals.some(Boolean) ? (
            <Report statistics={statistics} onRefresh={query.refetch} />
          ) : (
            <BlankSlate
              icon={ChartColumn}
              title={t('admin.statistics.empty')}
              text={t('admin.statistics.emptyText')}
            />
          )
        }
      </QueryState>
    </AdminPage>
  );
}

/** A desk has room for every month; elsewhere the table shows the month chosen in the chart. */
function Report({
  statistics,
  onRefresh,
}: {
  statistics: Statistics;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(STATISTICS_MONTHS - 1);
  const desk = useIsDesk();
  const shown = <Cell,>(perMonth: Cell[]): Cell[] => (desk ? perMonth : perMonth.slice(chosen, chosen + 1));
  const marked = desk ? chosen : 0;
  return (
    <List
      data={statistics.people}
      extraData={chosen}
      keyExtractor={({ id }) => id}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View className="gap-4 pt-2">
          <Section title={t('admin.statistics.perMonth')}>
            <MonthChart {...statistics} chosen={chosen} onChoose={setChosen} />
          </Section>
          <Line
            head
            name={t('navigation.users')}
            cells={[...shown(statistics.months), t('admin.statistics.total')]}
            marked={marked}
          />
        </View>
      }
      renderItem={({ item }) => (
        <Line name={item.name} cells={[...shown(item.counts), item.total].map(formatCount)} marked={marked} />
      )}
      ListFooterComponent={
        <Text variant="meta" tone="fg-soft" className="py-4">
          {t('admin.statistics.note')}
        </Text>
      }
    />
  );
}

function Line({
  name,
  cells,
  marked,
  head,
}: {
  name: string;
  cells: string[];
  marked: number;
  head?: boolean;
}): ReactNode {
  const variant = head ? 'meta' : 'sub';
  return (
    <View
      accessible
      className={clsx(
        'flex-row items-center border-b',
        head ? 'min-h-8 border-rule' : 'min-h-11 border-well',
      )}
    >
      <Text
        variant={variant}
        weight={500}
        tone={head ? 'fg-soft' : 'fg'}
        numberOfLines={1}
        className="flex-1"
      >
        {name}
      </Text>
      {cells.map((cell, place) => (
        <Text
          key={place}
          variant={variant}
          weight={place === marked ? 600 : 400}
          tone={place === marked ? 'plum' : 'fg-soft'}
          className="min-w-16 text-right"
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}
