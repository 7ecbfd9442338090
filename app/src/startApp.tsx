import '@expo/metro-runtime';
import '../global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext } from './services/services';
import type { Services } from './services/services';

export { deviceServices } from './services/deviceServices';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <Head.Provider>
        <ExpoRoot context={require.context('./app')} />
      </Head.Provider>
    </ServicesContext>
  ));
}
