import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/ThemeScope';
import type { Colour } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** One amount, or the amounts of a segmented bar. */
  value: number | readonly { value: number; tone: Colour }[];
  total?: number;
  thin?: boolean;
}

export function ProgressBar({ label, value, total = 1, thin }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const parts = typeof value === 'number' ? [{ value, tone: 'plum' as const }] : value;
  const whole = total || 1;
  const done = parts.reduce((sum, part) => sum + part.value, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * done) / whole)}
      className={clsx('flex-row gap-px', thin ? 'h-0.5' : 'h-1.5')}
    >
      {[...parts, { value: whole - done, tone: 'rule' as const }].map(
        (part, place) =>
          part.value > 0 && (
            <View
              key={place}
              style={{ flex: (100 * part.value) / whole, backgroundColor: palette[part.tone] }}
            />
          ),
      )}
    </View>
  );
}
