import { clsx } from 'clsx';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { TYPE_SCALE } from '../theme/tokens';

const SIZES = {
  display: 'text-display',
  name: 'text-name',
  title: 'text-title',
  lead: 'text-lead',
  body: 'text-body',
  sub: 'text-sub',
  small: 'text-small',
  meta: 'text-meta',
  tiny: 'text-tiny',
};

const WEIGHTS = { 400: 'font-400', 500: 'font-500', 600: 'font-600', 700: 'font-700' };

const TONES = {
  fg: 'text-fg',
  'fg-soft': 'text-fg-soft',
  'fg-faint': 'text-fg-faint',
  'on-solid': 'text-on-solid',
  canvas: 'text-canvas',
  plum: 'text-plum',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
};

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  /** For codes, timers and counters. The monospace has no Hangul. */
  mono?: boolean;
}

/** Size, colour and weight come from the props; `className` is for layout and alignment. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'fg',
  weight,
  mono,
  className,
  ...rest
}: TextProps): ReactNode {
  const font = mono ? 'font-mono' : WEIGHTS[weight ?? TYPE_SCALE[variant].weight];
  // In a browser one long word would widen its row. The class outranks a caller's own minimum, so it yields.
  const shrinkable = !className?.includes('min-w-') && 'web:min-w-0';
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      className={clsx(shrinkable, SIZES[variant], TONES[tone], font, className)}
      {...rest}
    />
  );
});

export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="title" {...rest} />;
}
