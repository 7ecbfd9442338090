import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Text } from './Text';

const KINDS = {
  plain: { box: 'bg-well py-0.5', tone: 'fg-soft' },
  raised: { box: 'bg-raised py-0.5', tone: 'fg-soft' },
  outline: { box: 'border border-rule py-px', tone: 'fg-soft' },
  plum: { box: 'bg-plum-wash py-0.5', tone: 'plum' },
  good: { box: 'bg-good-wash py-0.5', tone: 'good' },
  caution: { box: 'bg-caution-wash py-0.5', tone: 'caution' },
  bad: { box: 'bg-bad-wash py-0.5', tone: 'bad' },
} as const;

export type TagKind = keyof typeof KINDS;

export function Tag({
  label,
  icon,
  kind = 'plain',
}: {
  label: string;
  icon?: Glyph;
  kind?: TagKind;
}): ReactNode {
  const { box, tone } = KINDS[kind];
  return (
    <View className={clsx('max-w-full flex-row items-center gap-1 rounded px-1.5', box)}>
      {icon && <Icon icon={icon} size={11} tone={tone} bold />}
      <Text variant="tiny" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
