import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';

interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For the end of an `OptionRow`. */
  small?: boolean;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  small,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-panel p-0.5', small ? 'bg-raised' : 'bg-block')}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            feel="choice"
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => onChange(option.value)}
            className={clsx(
              'grow items-center justify-center rounded',
              small ? 'min-h-7 min-w-11 px-2' : 'min-h-9 min-w-20 px-4',
              chosen && 'bg-solid',
            )}
          >
            <Text
              variant={small ? 'small' : 'sub'}
              weight={chosen ? 600 : 400}
              tone={chosen ? 'on-solid' : 'fg-soft'}
            >
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
