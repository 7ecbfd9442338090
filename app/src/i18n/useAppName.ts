import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

/** The name that a group company's build was given, or our own. */
export function useAppName(): string {
  const { t } = useTranslation();
  return Constants.expoConfig?.extra?.appName || t('common.appName');
}
