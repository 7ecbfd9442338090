import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

/** A mark only draws a state; the control around it carries the role and the press. */
interface MarkProps {
  checked: boolean;
}

export function CheckMark({ checked }: MarkProps): ReactNode {
  return (
    <View
      className={clsx(
        'h-5 w-5 items-center justify-center rounded border',
        checked ? 'border-plum bg-plum' : 'border-edge',
      )}
    >
      {checked && <Icon icon={Check} size={14} tone="canvas" bold />}
    </View>
  );
}

export function RadioMark({ checked }: MarkProps): ReactNode {
  return (
    <View
      className={clsx(
        'h-5 w-5 rounded-full',
        checked ? 'border-[6px] border-plum bg-canvas' : 'border border-edge',
      )}
    />
  );
}

export function SwitchMark({ checked }: MarkProps): ReactNode {
  return (
    <View className={clsx('w-11 rounded-full p-0.5', checked ? 'bg-plum' : 'bg-edge')}>
      <View
        className={clsx(
          'h-[22px] w-[22px] rounded-full bg-white transition-transform duration-150 motion-reduce:duration-0',
          checked ? 'translate-x-[18px]' : 'translate-x-0',
        )}
      />
    </View>
  );
}
