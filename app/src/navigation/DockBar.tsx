import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/services';
import { CountBadge, labelWithCount } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { CAPTURE, DOCK_PLACES } from './places';
import type { Place } from './places';
import { usePlace } from './usePlace';

export function DockBar(): ReactNode {
  const { canCapture } = useServices();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-t-hairline border-rule bg-canvas"
      style={{ paddingBottom: bottom }}
    >
      <View role="tablist" className="flex-row px-2">
        {DOCK_PLACES.filter((place) => canCapture || place !== CAPTURE).map((place) => (
          <DockItem key={place.href} place={place} />
        ))}
      </View>
    </View>
  );
}

function DockItem({ place }: { place: Place }): ReactNode {
  const router = useRouter();
  const { name, current, count } = usePlace(place);
  const chip = place === CAPTURE;
  const tone = current ? 'fg' : 'fg-faint';
  return (
    <Touch
      role="tab"
      aria-selected={current}
      aria-label={labelWithCount(name, count)}
      feel="tab"
      onPress={() => router.navigate(place.href)}
      className="min-h-[50px] flex-1 items-center justify-center gap-0.5 pb-1 pt-1.5"
    >
      <View className={clsx('h-7 w-11 items-center justify-center rounded', chip && 'bg-solid')}>
        <Icon icon={place.icon} size={chip ? 18 : 22} tone={chip ? 'on-solid' : tone} bold={current} />
        <CountBadge count={count} className="absolute -top-0.5 left-7" />
      </View>
      <Text
        variant="tiny"
        weight={current ? 700 : 500}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </Touch>
  );
}
