import type { LedgerEntry } from '@inyeon/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../i18n/dates';
import { formatCount } from '../../i18n/numbers';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { useMe } from '../../services/session/useMe';
import { BlankSlate } from '../../ui/BlankSlate';
import { DawnPanel } from '../../ui/DawnPanel';
import { PagedList } from '../../ui/PagedList';
import { PersonRow, dotted } from '../../ui/PersonRow';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';

export function PointsScreen(): ReactNode {
  const { t } = useTranslation();
  const rate = useMe().company.pointsPerNewCard;
  const ledger = useInfiniteQuery(useApi().points.ledger.infiniteOptions(byCursor({})));

  const summary = (
    <View className="gap-5">
      <DawnPanel rings className="items-center gap-1 px-6 py-8">
        <Text variant="sub" tone="fg-soft">
          {t('points.balance')}
        </Text>
        <Text role="status" variant="display">
          {t('home.points', { points: ledger.data?.pages[0]?.balance })}
        </Text>
        <Text variant="small" weight={400} tone="fg-soft" className="text-center">
          {rate > 0 ? t('points.rate', { points: formatCount(rate) }) : t('points.noRate')}
        </Text>
      </DawnPanel>
      <Heading variant="sub" weight={500}>
        {t('points.ledger')}
      </Heading>
    </View>
  );

  return (
    <Screen scroll={false} header={<TopBar title={t('points.title')} />}>
      <PagedList
        query={ledger}
        header={summary}
        empty={<BlankSlate icon={Coins} title={t('points.empty')} />}
      >
        {(entry) => <LedgerRow entry={entry} />}
      </PagedList>
    </Screen>
  );
}

function LedgerRow({ entry: { cardName, amount, createdAt } }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const credited = amount > 0;
  return (
    <PersonRow
      name={cardName || t('points.unnamedCard')}
      detail={dotted(t(credited ? 'points.credited' : 'points.reversed'), formatDay(createdAt))}
      trailing={
        <Text
          mono
          tone={credited ? 'good' : 'fg-soft'}
        >{`${credited ? '+' : ''}${formatCount(amount)}`}</Text>
      }
    />
  );
}
