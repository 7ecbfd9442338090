import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const labelWithCount = (label: string, count?: number): string =>
  count ? `${label} ${count}` : label;

/** Draws nothing for a count of zero. */
export function CountBadge({ count, className }: { count?: number; className?: string }): ReactNode {
  if (!count) return null;
  return (
    <View className={clsx('min-w-4 items-center rounded-full bg-plum px-1', className)}>
      <Text variant="tiny" weight={600} tone="canvas" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
