import type { CardContent, Reading } from '@inyeon/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/useSheet';
import { TEXT_FIELDS } from './cardValues';
import type { TextField } from './cardValues';
import { isPlaced, placeLine } from './unusedText';

/** What was read but fits no field, each line a tap away from one. A value that it replaces joins them. */
export function UnusedLines({ lines }: { lines: Reading['unusedLines'] }): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormContext<CardContent>();
  const values = useWatch<CardContent>();
  const [sheet, showSheet] = useSheet();
  const [chosen, setChosen] = useState('');
  const [replaced, setReplaced] = useState<string[]>([]);
  const unused = [...new Set([...lines.map(({ text }) => text), ...replaced])].filter(
    (line) => !isPlaced(line, values),
  );
  const likeliestFirst = new Set<TextField>([
    'memo',
    ...TEXT_FIELDS.filter((field) => !values[field]),
    ...TEXT_FIELDS,
  ]);

  function place(field: TextField): void {
    const { value, displaced } = placeLine(chosen, field, values[field] ?? '');
    setValue(field, value, { shouldDirty: true, shouldValidate: true });
    if (displaced) setReplaced([...replaced, displaced]);
    sheet.onClose();
  }

  return (
    <>
      {unused.length > 0 && (
        <View className="gap-2 py-1.5">
          <Text variant="meta" tone="fg-soft">
            <Text variant="meta" weight={500}>
              {t('cardForm.unused.title')}
            </Text>{' '}
            {t('cardForm.unused.hint')}
          </Text>
          <View className="flex-row flex-wrap gap-x-2 gap-y-3">
            {unused.map((line) => (
              <Chip
                key={line}
                label={line}
                icon={Plus}
                onPress={() => {
                  setChosen(line);
                  showSheet();
                }}
              />
            ))}
          </View>
        </View>
      )}
      <Sheet {...sheet} title={t('cardForm.unused.where')}>
        <Text tone="plum" weight={500} className="rounded bg-plum-wash p-3">
          {chosen}
        </Text>
        <View className="gap-1">
          {[...likeliestFirst].map((field) => (
            <OptionRow
              key={field}
              label={t(`common.fields.${field}`)}
              value={values[field] ?? ''}
              trailing={null}
              onPress={() => place(field)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
