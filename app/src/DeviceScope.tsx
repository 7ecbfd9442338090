import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from './i18n/createI18n';
import { createQueryClient } from './services/api/queryClient';
import { PreferencesContext, createPreferences, usePreferences } from './services/preferences';
import { useServices } from './services/services';
import { Session } from './services/session/session';
import { SessionContext } from './services/session/useSession';
import { openStorage } from './services/storage/deviceStorage';
import { dressWindow } from './theme/dressWindow';
import { ThemeScope } from './theme/ThemeScope';
import { useFontsReady } from './theme/useFontsReady';
import { OverlayOutlet } from './ui/overlays/OverlayOutlet';
import { OverlayContext, createOverlayStore } from './ui/overlays/overlayStore';

/** All that lasts as long as the app runs, whoever is signed in. */
export function DeviceScope({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [storage] = useState(() => openStorage('device'));
  const [preferences] = useState(() => createPreferences(storage));
  const [session] = useState(() => new Session(services, storage));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => session.start(), [session]);

  return (
    <PreferencesContext value={preferences}>
      <SessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <Presentation>{children}</Presentation>
        </QueryClientProvider>
      </SessionContext>
    </PreferencesContext>
  );
}

function Presentation({ children }: { children: ReactNode }): ReactNode {
  const [preferences] = usePreferences();
  const { appearance, language } = preferences;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const fontsReady = useFontsReady();
  const [i18n] = useState(() => createI18n(language));
  const [overlays] = useState(createOverlayStore);

  useEffect(() => dressWindow(scheme, preferences), [scheme, preferences]);
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
  useEffect(() => {
    if (fontsReady) hideSplash();
  }, [fontsReady]);

  if (!fontsReady) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <OverlayContext value={overlays}>
        <GestureHandlerRootView>
          <ThemeScope scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
            <OverlayOutlet />
          </ThemeScope>
        </GestureHandlerRootView>
      </OverlayContext>
    </I18nextProvider>
  );
}
