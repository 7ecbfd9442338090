import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import * as Contacts from 'expo-contacts';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { CallerCard } from './callerCard';
import type { CallerIndex } from './callerSync';

/** The Kotlin in modules/caller-card. */
interface NativeModule extends CallerIndex {
  isScreeningCalls(): boolean;
  canOverlay(): boolean;
  askToScreenCalls(): Promise<void>;
  askToOverlay(): Promise<void>;
}

const ANDROID_10 = 29;
const CHANNEL = 'callers';

async function askOrOpenSettings(feature: typeof Contacts | typeof Notifications): Promise<unknown> {
  return (await feature.getPermissionsAsync()).canAskAgain
    ? feature.requestPermissionsAsync()
    : openSettings();
}

export function deviceCallerCard(): CallerCard | null {
  const native = requireOptionalNativeModule<NativeModule>('CallerCard');
  if (!native || Number(Platform.Version) < ANDROID_10 || !Constants.expoConfig?.extra?.callerCard)
    return null;

  return {
    replace: (callers) => native.replace(callers),
    clear: () => native.clear(),
    permissions: async () => ({
      screening: native.isScreeningCalls(),
      overlay: native.canOverlay(),
      notifications: (await Notifications.getPermissionsAsync()).granted,
      contacts: (await Contacts.getPermissionsAsync()).granted,
    }),
    ask(permission) {
      if (permission === 'screening') return native.askToScreenCalls();
      if (permission === 'overlay') return native.askToOverlay();
      return askOrOpenSettings(permission === 'contacts' ? Contacts : Notifications);
    },
    prepare: (name) =>
      Notifications.setNotificationChannelAsync(CHANNEL, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        sound: null,
      }),
  };
}
