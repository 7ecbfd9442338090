import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { PERIODS, daysOf, readDay } from './dayRange';
import type { DayRange } from './dayRange';

function typedDays(t: TFunction): z.ZodType<DayRange, Required<DayRange>> {
  const day = z
    .string()
    .trim()
    .refine((text) => !text || readDay(text), t('books.filter.notADay'))
    .transform((text) => readDay(text) ?? undefined);
  return z.object({ from: day, to: day }).refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: t('books.filter.endsBeforeStart'),
  });
}

export function DayChoice({ onChoose }: { onChoose: (days: DayRange) => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedDays(t)),
    defaultValues: { from: '', to: '' },
  });
  const apply = (): void => void handleSubmit((days) => onChoose(days))();
  const example = daysOf('month');

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {PERIODS.map((period) => (
          <Button
            key={period}
            kind="outline"
            label={t(`books.filter.period.${period}`)}
            className="min-w-[45%] flex-1"
            onPress={() => onChoose(daysOf(period))}
          />
        ))}
      </View>
      <View className="flex-row gap-2 pt-2">
        {(['from', 'to'] as const).map((end) => (
          <FormField
            key={end}
            control={control}
            name={end}
            label={t(`books.filter.${end}`)}
            placeholder={example[end]}
            inputMode="numeric"
            onSubmitEditing={apply}
            className="flex-1"
          />
        ))}
      </View>
      <Button label={t('books.filter.apply')} onPress={apply} />
    </>
  );
}
