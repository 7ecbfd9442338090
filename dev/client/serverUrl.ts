import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A phone finds the dev server on the machine that serves its script. */
export const serverUrl: string =
  Platform.OS === 'web'
    ? location.origin
    : (Constants.expoConfig?.extra?.serverUrl ??
      `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:3000`);
