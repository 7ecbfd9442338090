import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';

const SHADE = 'bg-canvas/60';
const CORNERS = [
  '-left-0.5 -top-0.5 border-l-[3px] border-t-[3px] rounded-tl-panel',
  '-right-0.5 -top-0.5 border-r-[3px] border-t-[3px] rounded-tr-panel',
  '-bottom-0.5 -left-0.5 border-b-[3px] border-l-[3px] rounded-bl-panel',
  '-bottom-0.5 -right-0.5 border-b-[3px] border-r-[3px] rounded-br-panel',
];

/** Dims the viewfinder around a window in the shape of a card. `children` sit above the window. */
export function CardGuide({ hint, children }: { hint: string; children: ReactNode }): ReactNode {
  return (
    <View className="pointer-events-none flex-1">
      <View className={clsx('flex-1 items-center justify-center', SHADE)}>{children}</View>
      <View className="z-10 flex-row">
        <View className={clsx('flex-1', SHADE)} />
        <View className="z-10 aspect-[1.72] w-[88%] max-w-[480px] border border-white/50">
          {CORNERS.map((corner) => (
            <View key={corner} className={clsx('absolute h-7 w-7 border-good', corner)} />
          ))}
        </View>
        <View className={clsx('flex-1', SHADE)} />
      </View>
      <View className={clsx('flex-1', SHADE)}>
        <Text role="status" variant="sub" className="absolute inset-x-6 top-5 text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}
