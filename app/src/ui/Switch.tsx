import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { SwitchMark } from './marks';
import { Text } from './Text';
import { Touch } from './Touch';

export interface ToggleProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** A label and its switch. In a list of settings, use `OptionRow` with `checked`. */
export function Switch({ label, checked, onChange, disabled, className }: ToggleProps): ReactNode {
  return (
    <Touch
      role="switch"
      aria-checked={checked}
      feel="choice"
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={clsx('min-h-11 flex-row items-center justify-between gap-2', className)}
    >
      <Text variant="sub" className="shrink">
        {label}
      </Text>
      <SwitchMark checked={checked} />
    </Touch>
  );
}
