import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../i18n/numbers';
import { useIsWide } from '../theme/useLayout';
import { Text } from './Text';
import { Touch } from './Touch';

interface BookTabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function BookTabs<Value extends string>({
  options,
  value,
  onChange,
}: BookTabsProps<Value>): ReactNode {
  const wide = useIsWide();
  return (
    <View role="tablist" className="flex-row border-b border-rule">
      {options.map((option) => {
        const current = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={current}
            feel="tab"
            onPress={() => onChange(option.value)}
            className={clsx(
              '-mb-px min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 border-b-2',
              wide ? 'px-5' : 'grow basis-0',
              current ? 'border-fg' : 'border-transparent',
            )}
          >
            <Text weight={current ? 600 : 400} tone={current ? 'fg' : 'fg-faint'}>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text mono variant="meta" tone={current ? 'plum' : 'fg-faint'}>
                {formatCount(option.count)}
              </Text>
            )}
          </Touch>
        );
      })}
    </View>
  );
}
