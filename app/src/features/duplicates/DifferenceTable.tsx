import type { Card, ContactField } from '@inyeon/contract';
import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { CheckMark } from '../../ui/marks';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { shownValue } from '../cardForm/cardValues';
import type { Difference } from './differences';

const ROW = 'min-h-11 flex-row items-center gap-1.5 border-t border-well py-1.5';

function FieldName({ field }: { field?: Difference['field'] }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Text
      variant="meta"
      tone="fg-soft"
      numberOfLines={1}
      className={i18n.language === 'ko' ? 'w-11' : 'w-14'}
    >
      {field && t(`common.fields.${field}`)}
    </Text>
  );
}

interface DifferenceTableProps {
  differences: Difference[];
  incomingLabel: string;
  /** Absent where the card is not the viewer's to change. */
  ticks?: { ticked: Difference[]; toggle: (difference: Difference) => void };
}

/** Old and new values side by side. */
export function DifferenceTable({ differences, incomingLabel, ticks }: DifferenceTableProps): ReactNode {
  const { t } = useTranslation();
  if (differences.length === 0) return null;
  return (
    <View>
      <View className={clsx('flex-row gap-1.5 pb-2', ticks && 'pr-[26px]')}>
        <FieldName />
        <Text variant="meta" tone="fg-soft" className="flex-1">
          {t('duplicates.stored')}
        </Text>
        <Text variant="meta" tone="fg-soft" className="flex-[1.15]">
          {incomingLabel}
        </Text>
      </View>
      {differences.map((difference) => (
        <DifferenceRow
          key={difference.field}
          difference={difference}
          ticked={ticks?.ticked.includes(difference) ?? true}
          onToggle={ticks && (() => ticks.toggle(difference))}
        />
      ))}
    </View>
  );
}

interface DifferenceRowProps {
  difference: Difference;
  ticked: boolean;
  onToggle?: () => void;
}

function DifferenceRow({ difference, ticked, onToggle }: DifferenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { field } = difference;
  const stored = shownValue(field, difference.stored) || t('duplicates.blank');
  const incoming =
    field === 'memo' || field === 'tags'
      ? `+ ${difference.incoming}`
      : shownValue(field, difference.incoming);
  const cells = (
    <>
      <FieldName field={field} />
      <Text variant="small" weight={400} tone="fg-soft" numberOfLines={6} className="flex-1">
        {stored}
      </Text>
      <View className="flex-[1.15] flex-row">
        <Text
          variant="small"
          weight={ticked ? 600 : 400}
          tone={ticked ? 'plum' : 'fg-soft'}
          numberOfLines={6}
          className={clsx('shrink rounded px-1 py-0.5', ticked && 'bg-plum-wash')}
        >
          {incoming}
        </Text>
      </View>
    </>
  );
  if (!onToggle) return <View className={ROW}>{cells}</View>;
  const label = t('duplicates.change', { field: t(`common.fields.${field}`), stored, incoming });
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      feel="choice"
      className={ROW}
      onPress={onToggle}
    >
      {cells}
      <CheckMark checked={ticked} />
    </Touch>
  );
}

/** The fields on which both agree, folded away. */
export function SameFields({ card, fields }: { card: Card; fields: ContactField[] }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (fields.length === 0) return null;
  return (
    <View>
      <Touch aria-expanded={open} className={ROW} onPress={() => setOpen(!open)}>
        <Text variant="meta" tone="fg-soft" className="flex-1">
          {t('duplicates.same', { count: fields.length })}
        </Text>
        <Icon icon={open ? ChevronUp : ChevronDown} size={16} tone="fg-soft" />
      </Touch>
      {open &&
        fields.map((field) => (
          <View key={field} className="flex-row items-baseline gap-1.5 pb-2.5">
            <FieldName field={field} />
            <Text variant="small" weight={400} className="flex-1">
              {shownValue(field, card[field] ?? '')}
            </Text>
          </View>
        ))}
    </View>
  );
}
