import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

interface ChipProps extends Omit<TouchProps, 'children'> {
  label: string;
  selected?: boolean;
  /** After the label: a chevron on a chip that opens choices, a cross on one that a press removes. */
  icon?: Glyph;
}

export function Chip({ label, selected, icon, className, ...rest }: ChipProps): ReactNode {
  const tone = selected ? 'plum' : 'fg';
  return (
    <Touch
      aria-pressed={selected}
      accessibilityState={{ selected }}
      hitSlop={6}
      className={clsx(
        'min-h-8 max-w-full flex-row items-center gap-1 rounded border px-2.5 wide:min-h-10',
        selected ? 'border-plum bg-plum-wash' : 'border-rule',
        className,
      )}
      {...rest}
    >
      <Text variant="small" weight={selected ? 600 : 400} tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {icon && <Icon icon={icon} size={14} tone={tone} />}
    </Touch>
  );
}
