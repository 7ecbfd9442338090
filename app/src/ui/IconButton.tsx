import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { Colour } from '../theme/tokens';
import { CountBadge, labelWithCount } from './CountBadge';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

interface IconButtonProps extends Omit<TouchProps, 'children'> {
  icon: Glyph;
  label: string;
  size?: number;
  tone?: Colour;
  boxed?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  label,
  size = 22,
  tone,
  boxed,
  count,
  className,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touch
      aria-label={labelWithCount(label, count)}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded',
        boxed && 'border border-rule',
        className,
      )}
      {...rest}
    >
      <Icon icon={icon} size={size} tone={tone} />
      <CountBadge count={count} className="absolute right-0.5 top-1" />
    </Touch>
  );
}
