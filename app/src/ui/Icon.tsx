import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/ThemeScope';
import type { Colour } from '../theme/tokens';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  /** 22 in bars, 18 in rows. */
  size?: number;
  tone?: Colour;
  bold?: boolean;
}

export const Icon = memo(function Icon({
  icon: Drawing,
  size = 18,
  tone = 'fg',
  bold,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[tone]} strokeWidth={bold ? 2.2 : 1.6} />
    </View>
  );
});
