import type { RecordEntry } from '@inyeon/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../i18n/dates';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import { BlankSlate } from '../../ui/BlankSlate';
import { PagedList } from '../../ui/PagedList';
import { dotted } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';
import { AdminPage } from './AdminPage';

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useInfiniteQuery(useApi().admin.records.infiniteOptions(byCursor({})));
  useRefreshOnFocus(entries.refetch);
  return (
    <AdminPage title={t('navigation.records')} scroll={false}>
      <PagedList
        query={entries}
        empty={
          <BlankSlate
            icon={ScrollText}
            title={t('admin.records.empty')}
            text={t('admin.records.emptyText')}
          />
        }
      >
        {(entry) => <Entry entry={entry} />}
      </PagedList>
    </AdminPage>
  );
}

function describe({ action, details: { subject, target, role, count } }: RecordEntry, t: TFunction): string {
  const outcome = role ? t(`common.roles.${role}`) : target;
  const change = [subject, outcome === null ? t('admin.records.none') : outcome].filter(Boolean).join(' → ');
  if (count === undefined) return change;
  return dotted(
    change,
    action === 'points_rule_changed' ? t('home.points', { points: count }) : t('admin.cardCount', { count }),
  );
}

function Entry({ entry }: { entry: RecordEntry }): ReactNode {
  const { t } = useTranslation();
  const details = describe(entry, t);
  return (
    <View accessible className="gap-0.5 border-b border-well py-3">
      <Text weight={500}>{t(`admin.records.actions.${entry.action}`)}</Text>
      {!!details && <Text variant="sub">{details}</Text>}
      <Text variant="meta" tone="fg-soft">
        {dotted(entry.actorName, formatDayAndTime(entry.createdAt))}
      </Text>
    </View>
  );
}
