import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { CheckMark, RadioMark } from './marks';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChoiceRowProps {
  role?: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  /** Before the mark, such as a head count. */
  value?: string;
  icon?: Glyph;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  label,
  detail,
  value,
  icon,
  checked,
  ...touch
}: ChoiceRowProps): ReactNode {
  const Mark = role === 'radio' ? RadioMark : CheckMark;
  return (
    <Touch
      role={role}
      aria-checked={checked}
      feel="choice"
      className={clsx(
        'min-h-12 flex-row items-center gap-3 rounded border px-3 py-2',
        checked ? 'border-plum bg-plum-wash' : 'border-transparent bg-block',
      )}
      {...touch}
    >
      {icon && <Icon icon={icon} tone={checked ? 'plum' : 'fg'} />}
      <View className="flex-1">
        <Text weight={500}>{label}</Text>
        {!!detail && (
          <Text variant="meta" tone="fg-soft">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" tone={checked ? 'fg' : 'fg-soft'}>
          {value}
        </Text>
      )}
      <Mark checked={checked} />
    </Touch>
  );
}
