import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeScope';

/** Inyeon's mark: two linked rings. As a watermark both are plum. */
export function Rings({ width, watermark }: { width: number; watermark?: boolean }): ReactNode {
  const { fg, plum } = usePalette();
  const first = watermark ? plum : fg;
  return (
    <Svg aria-hidden width={width} height={(width * 2) / 3} viewBox="0 0 60 40">
      <G fill="none" strokeWidth={4.4} opacity={watermark ? 0.1 : 1}>
        <Circle cx={20} cy={20} r={17} stroke={first} />
        <Circle cx={40} cy={20} r={17} stroke={plum} />
        <Path d="M20 3A17 17 0 0 1 37 20" stroke={first} />
      </G>
    </Svg>
  );
}
