import { formatPhone } from '@inyeon/contract';
import type { CardContent, HistoryEntry } from '@inyeon/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../i18n/dates';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { BlankSlate } from '../../ui/BlankSlate';
import { PagedList } from '../../ui/PagedList';
import { dotted } from '../../ui/PersonRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

export function CardHistory({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const history = useInfiniteQuery(useApi().cards.history.infiniteOptions(byCursor({ id })));
  return (
    <PagedList query={history} empty={<BlankSlate icon={History} title={t('card.history.none')} />}>
      {(entry) => <Edit entry={entry} />}
    </PagedList>
  );
}

type Change = HistoryEntry['changes'][number];

function Edit({ entry: { editorName, editedAt, lost, changes } }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const show = (value: Change['from']): string =>
    [value ?? []].flat().map(formatPhone).join(', ') || t('card.history.blank');
  return (
    <View className="gap-2 border-b border-well py-3">
      <View className="flex-row items-center gap-2">
        <Text variant="meta" tone="fg-soft" className="flex-1">
          {dotted(formatDayAndTime(editedAt), editorName)}
        </Text>
        {lost && <Tag kind="caution" label={t('card.history.lost')} />}
      </View>
      {changes.map(({ field, from, to }) => (
        <View key={field} className="flex-row gap-3">
          <Text variant="sub" tone="fg-soft" className="w-20">
            {t(`common.fields.${field as keyof CardContent}`)}
          </Text>
          <View className="flex-1">
            {!lost && (
              <Text variant="sub" tone="fg-faint" selectable className="line-through">
                {show(from)}
              </Text>
            )}
            <Text variant="sub" selectable>
              {show(to)}
            </Text>
          </View>
        </View>
      ))}
      {lost && (
        <Text variant="meta" tone="caution">
          {t('card.history.lostHint')}
        </Text>
      )}
    </View>
  );
}
