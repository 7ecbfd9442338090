import { clsx } from 'clsx';
import { useId } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../theme/ThemeScope';
import { Rings } from './drawings/Rings';

/** The lavender-to-peach ground behind a card. Write on it in `fg` or `fg-soft` only. */
export function DawnPanel({
  rings,
  className,
  children,
  ...rest
}: ViewProps & { rings?: boolean }): ReactNode {
  const palette = usePalette();
  const id = useId();
  return (
    <View className={clsx('overflow-hidden rounded-panel bg-dawn-a', className)} {...rest}>
      <View aria-hidden className="pointer-events-none absolute inset-0 web:-z-10">
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={id} x1={0.35} y1={1} x2={0.65} y2={0}>
              <Stop offset={0.36} stopColor={palette['dawn-a']} />
              <Stop offset={0.68} stopColor={palette['dawn-b']} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${id})`} />
        </Svg>
        {rings &&
          ['-left-14 top-9', '-right-12 bottom-14'].map((place) => (
            <View key={place} className={clsx('absolute rotate-45', place)}>
              <Rings watermark width={150} />
            </View>
          ))}
      </View>
      {children}
    </View>
  );
}
