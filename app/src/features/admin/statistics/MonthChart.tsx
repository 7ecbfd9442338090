import type { Statistics } from '@inyeon/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '../../../ui/PersonRow';
import { Text } from '../../../ui/Text';
import { Touch } from '../../../ui/Touch';

const TALLEST_BAR = 112;

interface MonthChartProps extends Pick<Statistics, 'months' | 'totals'> {
  chosen: number;
  onChoose: (place: number) => void;
}

export function MonthChart({ months, totals, chosen, onChoose }: MonthChartProps): ReactNode {
  const { t } = useTranslation();
  const most = Math.max(1, ...totals);
  const describe = (place: number): string =>
    dotted(months[place], t('admin.cardCount', { count: totals[place] ?? 0 }));
  return (
    <View className="gap-2 rounded-panel border border-rule bg-raised p-3">
      <Text variant="title">{describe(chosen)}</Text>
      <View role="radiogroup" aria-label={t('admin.statistics.perMonth')} className="flex-row">
        {months.map((month, place) => (
          <Touch
            key={month}
            role="radio"
            aria-label={describe(place)}
            aria-checked={place === chosen}
            feel="choice"
            className="flex-1 items-center justify-end gap-1"
            onPress={() => onChoose(place)}
          >
            <View
              className={clsx('w-2/3 max-w-10 rounded', place === chosen ? 'bg-plum' : 'bg-edge')}
              style={{ height: 1 + (TALLEST_BAR * (totals[place] ?? 0)) / most }}
            />
            <Text
              variant="tiny"
              weight={place === chosen ? 700 : 400}
              tone={place === chosen ? 'plum' : 'fg-soft'}
              maxFontSizeMultiplier={1.5}
            >
              {Number(month.slice(-2))}
            </Text>
          </Touch>
        ))}
      </View>
    </View>
  );
}
