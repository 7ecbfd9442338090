import { withoutLegalForm } from '@inyeon/contract';
import { clsx } from 'clsx';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const TINTS = ['bg-dawn-a', 'bg-dawn-b', 'bg-sand'];
const LETTERING = { 28: 'tiny', 38: 'sub', 56: 'title', 88: 'display' } as const;

export const initialOf = (name: string): string =>
  withoutLegalForm(name)
    .match(/[\p{L}\p{N}]/u)?.[0]
    .toUpperCase() ?? '';

interface AvatarProps {
  name: string;
  size?: keyof typeof LETTERING;
  locked?: boolean;
}

export function Avatar({ name, size = 38, locked }: AvatarProps): ReactNode {
  const tint = TINTS[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TINTS.length];
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        locked ? 'border border-dashed border-edge' : tint,
      )}
      style={{ width: size, height: size }}
    >
      {locked ? (
        <Icon icon={Lock} size={Math.round(size * 0.42)} tone="fg-soft" />
      ) : (
        <Text variant={LETTERING[size]} weight={500} allowFontScaling={false}>
          {initialOf(name)}
        </Text>
      )}
    </View>
  );
}
