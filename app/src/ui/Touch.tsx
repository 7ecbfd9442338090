import { clsx } from 'clsx';
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import type { PressableProps } from 'react-native';
import { haptic } from './haptics';
import type { Feel } from './haptics';

export interface TouchProps extends Omit<PressableProps, 'onPress' | 'children'> {
  onPress?: () => void;
  feel?: Feel;
  children?: ReactNode;
}

// react-native-web answers the space bar on buttons only.
const SPACE_BAR_ROLES = ['checkbox', 'radio', 'switch', 'tab', 'menuitem'];

/** The base of whatever can be pressed: a role, a pressed look, the keyboard, and a haptic if asked. */
export function Touch({
  role = 'button',
  feel,
  onPress,
  disabled,
  className,
  ...rest
}: TouchProps): ReactNode {
  function press(): void {
    if (feel) haptic(feel);
    onPress?.();
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      className={clsx('active:opacity-70', disabled ? 'opacity-50' : 'web:hover:brightness-95', className)}
      {...(Platform.OS === 'web' && SPACE_BAR_ROLES.includes(role) && { onKeyDown })}
      {...rest}
    />
  );
}
