import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back for a step that is not a route. Returns the function that gives it up. */
export function onAndroidBack(goBack: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}
