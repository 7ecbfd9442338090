import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useIsWide } from '../theme/useLayout';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

const KINDS = {
  solid: { box: 'bg-solid web:focus-visible:outline-offset-2', tone: 'on-solid' },
  outline: { box: 'border border-rule bg-raised', tone: 'fg' },
  dashed: { box: 'border border-dashed border-plum', tone: 'plum' },
  danger: { box: 'border border-bad', tone: 'bad' },
  text: { box: '', tone: 'fg' },
} as const;

const SIZES = {
  phone: { box: 'min-h-12 gap-2 px-4 py-2', text: 'lead', icon: 18, hitSlop: 0 },
  wide: { box: 'min-h-10 gap-2 px-4 py-2', text: 'sub', icon: 16, hitSlop: 2 },
  small: { box: 'min-h-8 gap-1.5 px-3 py-1', text: 'small', icon: 14, hitSlop: 6 },
} as const;

export interface ButtonProps extends Omit<TouchProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  small?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'solid',
  icon,
  small,
  busy,
  onPress,
  className,
  ...rest
}: ButtonProps): ReactNode {
  const usual = useIsWide() ? SIZES.wide : SIZES.phone;
  const size = small ? SIZES.small : usual;
  const { box, tone } = KINDS[kind];
  return (
    <Touch
      aria-busy={busy}
      feel={kind === 'solid' ? 'press' : undefined}
      hitSlop={size.hitSlop}
      onPress={busy ? undefined : onPress}
      className={clsx(
        'scale-100 flex-row items-center justify-center rounded active:scale-[0.98]',
        size.box,
        box,
        className,
      )}
      {...rest}
    >
      {busy ? (
        <Spinner tone={tone} size={size.icon} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={size.icon} />
      )}
      <Text variant={size.text} weight={500} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}
