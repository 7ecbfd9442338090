import { clsx } from 'clsx';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Children } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface TileProps {
  label: string;
  icon?: Glyph;
  /** Fills the disc in place of an icon. */
  picture?: ReactNode;
  /** Marks a tile that leaves the app. */
  external?: boolean;
  /** The label beside the disc, for two across. */
  horizontal?: boolean;
  count?: number;
  onPress: () => void;
}

export function Tile({ label, icon, picture, external, horizontal, count, onPress }: TileProps): ReactNode {
  return (
    <Touch
      onPress={onPress}
      className={clsx(
        'grow items-center rounded bg-block',
        horizontal ? 'flex-row gap-2 px-3 py-4' : 'gap-1.5 px-1 py-3',
      )}
    >
      <View className="h-10 w-10 items-center justify-center overflow-hidden rounded-full bg-plum/15">
        {picture ?? (icon && <Icon icon={icon} tone="plum" />)}
      </View>
      <Text
        variant={horizontal ? 'sub' : 'meta'}
        numberOfLines={2}
        className={horizontal ? 'shrink' : 'text-center'}
      >
        {label}
      </Text>
      <CountBadge
        count={count}
        className={clsx('absolute', horizontal ? 'left-10 top-3' : 'right-1.5 top-1.5')}
      />
      {external && (
        <View className="absolute right-1.5 top-1.5">
          <Icon icon={ArrowUpRight} size={12} tone="fg-soft" />
        </View>
      )}
    </Touch>
  );
}

export function TileGrid({ across = 4, children }: { across?: 2 | 4; children: ReactNode }): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        (tile) => tile && <View className={clsx('p-1', across === 2 ? 'w-1/2' : 'w-1/4')}>{tile}</View>,
      )}
    </View>
  );
}
