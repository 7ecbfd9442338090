import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AffiliateBanner } from '../features/affiliates/AffiliateBanner';
import { OfflineBanner } from '../features/offline/OfflineBanner';
import { usePalette } from '../theme/ThemeScope';
import { useIsWide } from '../theme/useLayout';
import { SideNav } from './SideNav';

export function MemberLayout(): ReactNode {
  const wide = useIsWide();
  const { canvas } = usePalette();
  return (
    <View className="flex-1 flex-row bg-canvas">
      {wide && <SideNav />}
      <View role="main" className="flex-1">
        <AffiliateBanner>
          <OfflineBanner>
            <Stack
              screenOptions={({ route }) => ({
                headerShown: false,
                contentStyle: { backgroundColor: canvas },
                animation: route.name === 'capture' ? 'fade_from_bottom' : 'default',
              })}
            />
          </OfflineBanner>
        </AffiliateBanner>
      </View>
    </View>
  );
}
