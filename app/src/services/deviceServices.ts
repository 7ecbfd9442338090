import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { deviceTransport } from './api/deviceTransport';
import { deviceCallerCard } from './callerCard/deviceCallerCard';
import { deviceContacts } from './contacts/deviceContacts';
import type { Services } from './services';
import { deviceTokenStore } from './session/tokenStore';

function configuredServerUrl(): string {
  if (Platform.OS === 'web') return location.origin;
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof url !== 'string')
    throw new Error('Set SERVER_URL to the address of the server, and build again');
  return new URL(url).origin;
}

/** The real services of this phone or browser. The web build is the PC service, which has no capture. */
export function deviceServices(serverUrl = configuredServerUrl()): Services {
  return {
    serverUrl,
    transport: deviceTransport,
    tokenStore: deviceTokenStore,
    push: null,
    callerCard: deviceCallerCard(),
    contacts: deviceContacts,
    canCapture: Platform.OS !== 'web',
    sampleCards: [],
  };
}
