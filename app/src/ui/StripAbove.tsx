import { clsx } from 'clsx';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface StripAboveProps {
  /** False for no strip. */
  strip: ReactElement | false;
  className: string;
  children: ReactNode;
}

/** Puts a strip above every screen. It covers the status bar, so the screens no longer make room for that. */
export function StripAbove({ strip, className, children }: StripAboveProps): ReactNode {
  const insets = useSafeAreaInsets();
  const shown = strip !== false;
  const below = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  return (
    <>
      {shown && (
        <View
          role="status"
          className={clsx('flex-row items-center gap-2 px-4 wide:px-6', className)}
          style={{ paddingTop: insets.top }}
        >
          {strip}
        </View>
      )}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </>
  );
}
