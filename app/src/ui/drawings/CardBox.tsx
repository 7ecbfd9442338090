import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeScope';

export function CardBox(): ReactNode {
  const { fg, canvas, plum } = usePalette();
  return (
    <Svg aria-hidden width={214} height={164} viewBox="0 0 214 164">
      <G stroke={fg} strokeWidth={1.2} strokeLinejoin="round" fill={canvas}>
        <Path d="M168 122 192 130 134 156Z" fill={fg} />
        <Path d="M22 98 56 80 168 94 134 114Z" fill={fg} />
        <Path d="M22 98 134 114V156L22 138ZM134 114 168 94V133L134 156ZM62 118 94 123V137L62 132Z" />
        <G transform="rotate(-12 97 38)">
          <Rect x={54} y={18} width={94} height={54} fill={fg} />
          <Rect x={50} y={14} width={94} height={54} />
          <Path d="M60 32H92" strokeWidth={6} />
          <Path d="M60 44H80M60 52H106M60 59H96" strokeWidth={2} />
          <G stroke={plum} strokeWidth={1.5} fill="none">
            <Circle cx={122} cy={29} r={6.5} />
            <Circle cx={130} cy={29} r={6.5} />
          </G>
        </G>
      </G>
    </Svg>
  );
}
