import { Tabs, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useIsWide } from '../theme/useLayout';
import { AboveDock } from '../ui/Screen';
import { DockBar } from './DockBar';

export function TabsLayout(): ReactNode {
  const docked = !useIsWide();
  return (
    <AboveDock value={docked}>
      <Tabs
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={() => docked && <DockBar />}
      />
    </AboveDock>
  );
}

/** A browser only stacks the other tabs behind the current one, where the keyboard would still reach them. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  const shown = useIsFocused() || Platform.OS !== 'web';
  return <View className={shown ? 'flex-1' : 'hidden'}>{children}</View>;
}
