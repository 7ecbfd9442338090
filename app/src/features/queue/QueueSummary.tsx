import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tally } from '../../services/captures/standing';
import { usePalette } from '../../theme/ThemeScope';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { OutOf } from '../captures/OutOf';

const READ = [
  { part: 'saved', tone: 'good' },
  { part: 'review', tone: 'plum' },
  { part: 'failed', tone: 'bad' },
] as const;
const LEGEND = [...READ, { part: 'left', tone: 'rule' }] as const;

export function QueueSummary({ counts }: { counts: Tally }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const total = LEGEND.reduce((sum, { part }) => sum + counts[part], 0);
  return (
    <View className="gap-2.5 rounded bg-block p-3">
      <View className="flex-row items-baseline gap-1.5">
        <OutOf value={counts.saved + counts.review} total={total} />
        <Text variant="sub" tone="fg-soft">
          {t('capture.queue.read')}
        </Text>
      </View>
      <ProgressBar
        label={t('capture.queue.read')}
        value={READ.map(({ part, tone }) => ({ value: counts[part], tone }))}
        total={total}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {LEGEND.map(({ part, tone }) => (
          <View key={part} className="flex-row items-center gap-1">
            <View className="h-2 w-2" style={{ backgroundColor: palette[tone] }} />
            <Text variant="meta" tone="fg-soft">
              {t(`capture.queue.tally.${part}`, { total: counts[part] })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
