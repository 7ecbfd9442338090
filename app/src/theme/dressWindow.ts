import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Preferences } from '../services/preferences';
import { PALETTES } from './tokens';
import type { Scheme } from './tokens';

/** Makes what the system draws, such as the keyboard and pickers, match the app. */
export function dressWindow(scheme: Scheme, { appearance }: Preferences): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(PALETTES[scheme].canvas);
}
