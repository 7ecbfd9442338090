import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeScope';
import { PALETTES } from '../../theme/tokens';

/** Ridges under a pale sun, which in the dark reads as the moon. */
export function Hills(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 360 92" preserveAspectRatio="xMidYMax slice">
      <Circle cx={268} cy={40} r={19} fill={PALETTES.light.canvas} />
      <G fill={usePalette().plum}>
        <Path opacity={0.2} d="M0 56C30 52 44 28 70 28S124 60 158 58 208 38 238 46 300 62 360 42V92H0Z" />
        <Path opacity={0.28} d="M0 68C36 48 66 52 104 64S170 52 204 54 280 76 360 58V92H0Z" />
        <Path opacity={0.55} d="M0 78C50 64 92 80 140 80S220 68 266 72 330 80 360 75V92H0Z" />
      </G>
    </Svg>
  );
}
