import type { ImportSummary } from '@inyeon/contract';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../../i18n/numbers';
import { List } from '../../ui/List';
import { dotted, PersonRow } from '../../ui/PersonRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/useSheet';
import { shownValue } from '../cardForm/cardValues';
import { DuplicateSheet } from '../duplicates/DuplicateSheet';
import type { ShareChoice } from '../sharing/shareChoice';

type Duplicate = ImportSummary['duplicates'][number];
type Failure = ImportSummary['failed'][number];

const TOTALS = [
  ['created', 'good'],
  ['duplicates', 'caution'],
  ['failed', 'bad'],
] as const;

/** What an import added, each duplicate with a way to settle it, and each failure with its reason. */
export function ImportOutcome({
  summary,
  sharing,
}: {
  summary: ImportSummary;
  sharing: ShareChoice;
}): ReactNode {
  const { t } = useTranslation();
  const [sheet, showSheet] = useSheet();
  const [opened, setOpened] = useState<Duplicate>();
  const [settled, setSettled] = useState<Duplicate[]>([]);

  function open(duplicate: Duplicate): void {
    setOpened(duplicate);
    showSheet();
  }

  function row({ item }: { item: Duplicate | Failure }): ReactElement {
    if ('reason' in item) {
      return (
        <PersonRow
          name={item.name || t('importContacts.entry', { number: item.index + 1 })}
          detail={t(`importContacts.reasons.${item.reason}`)}
          trailing={<Tag kind="bad" label={t('importContacts.failed')} />}
        />
      );
    }
    const isSettled = settled.includes(item);
    return (
      <PersonRow
        name={item.name}
        detail={dotted(item.contact.companyName, shownValue('mobile', item.contact.mobile ?? ''))}
        trailing={
          isSettled ? (
            <Tag kind="good" icon={Check} label={t('importContacts.settled')} />
          ) : (
            <Tag kind="caution" label={t('importContacts.duplicates')} />
          )
        }
        onPress={isSettled ? undefined : () => open(item)}
      />
    );
  }

  return (
    <>
      <List
        data={[...summary.failed, ...summary.duplicates]}
        extraData={settled}
        keyExtractor={(_, place) => String(place)}
        renderItem={row}
        ListHeaderComponent={<Totals summary={summary} />}
      />
      {opened && (
        <DuplicateSheet
          {...sheet}
          card={{ ...opened.contact, ...sharing, source: 'contacts' }}
          candidates={opened.candidates}
          onSettled={() => setSettled([...settled, opened])}
        />
      )}
    </>
  );
}

function Totals({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pb-1">
      <View role="status" className="flex-row gap-1">
        {TOTALS.map(([kind, tone]) => (
          <View key={kind} className="flex-1 items-center rounded bg-block py-4">
            <Text variant="meta" tone="fg-soft">
              {t(`importContacts.${kind}`)}
            </Text>
            <Text variant="name" mono tone={summary[kind].length > 0 ? tone : 'fg-faint'}>
              {formatCount(summary[kind].length)}
            </Text>
          </View>
        ))}
      </View>
      {summary.duplicates.length > 0 && (
        <Text variant="sub" tone="fg-soft">
          {t('importContacts.duplicatesHint')}
        </Text>
      )}
    </View>
  );
}
