import type { AddOn } from '@inyeon/contract';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

/** Tries the app, this platform's store and the web page in turn. False if none of them opened. */
export async function openOutside(tile: AddOn): Promise<boolean> {
  // `canOpenURL` knows only the schemes listed at build time, so the way to find a missing app is to try it.
  const ways = [
    { link: tile.deepLink, open: openURL },
    { link: Platform.OS === 'ios' ? tile.iosStoreUrl : tile.androidStoreUrl, open: openURL },
    { link: tile.webUrl, open: openBrowserAsync },
  ];
  for (const { link, open } of ways) {
    const opened =
      link &&
      (await open(link).then(
        () => true,
        () => false,
      ));
    if (opened) return true;
  }
  return false;
}
