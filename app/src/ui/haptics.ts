import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';

const FEELS = {
  tab: () => impactAsync(ImpactFeedbackStyle.Soft),
  choice: () => impactAsync(ImpactFeedbackStyle.Rigid),
  press: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type Feel = keyof typeof FEELS;

export function haptic(feel: Feel): void {
  // A phone without a motor refuses, which is of no consequence.
  if (Platform.OS !== 'web') FEELS[feel]().catch(() => {});
}
