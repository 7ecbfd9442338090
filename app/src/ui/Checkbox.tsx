import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { CheckMark } from './marks';
import type { ToggleProps } from './Switch';
import { Text } from './Text';
import { Touch } from './Touch';

/** With `bare`, as in a table, only screen readers get the label. */
export function Checkbox({
  label,
  checked,
  onChange,
  bare,
  className,
  ...rest
}: ToggleProps & { bare?: boolean }): ReactNode {
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      feel="choice"
      onPress={() => onChange(!checked)}
      className={clsx('min-h-11 min-w-11 flex-row items-center gap-3', bare && 'justify-center', className)}
      {...rest}
    >
      <CheckMark checked={checked} />
      {!bare && <Text className="shrink">{label}</Text>}
    </Touch>
  );
}
