import { clsx } from 'clsx';
import { createContext, use, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const Strips = createContext({ height: 0, statusBar: 0 });

/** How far the strips push a screen down from the top of the window. */
export const useStripsHeight = (): number => use(Strips).height;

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
  const outer = use(Strips);
  const [height, setHeight] = useState(0);
  const strips = useMemo(
    () => (shown ? { height: outer.height + height, statusBar: outer.statusBar + insets.top } : outer),
    [shown, outer, height, insets.top],
  );
  return (
    <>
      {shown && (
        <View
          role="status"
          className={clsx('flex-row items-center gap-2 px-4 wide:px-6', className)}
          style={{ paddingTop: insets.top }}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        >
          {strip}
        </View>
      )}
      <SafeAreaInsetsContext value={below}>
        <Strips value={strips}>{children}</Strips>
      </SafeAreaInsetsContext>
    </>
  );
}

/** For what covers the strips too, and so has to make room for the status bar again. */
export function OverStrips({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const top = Math.max(insets.top, use(Strips).statusBar);
  const whole = useMemo(() => ({ ...insets, top }), [insets, top]);
  return <SafeAreaInsetsContext value={whole}>{children}</SafeAreaInsetsContext>;
}
