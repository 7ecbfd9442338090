import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAppName } from '../i18n/useAppName';

export function PageTitle({ title }: { title?: string }): ReactNode {
  const appName = useAppName();
  if (Platform.OS !== 'web') return null;
  return (
    <Head>
      <title>{title ? `${title} · ${appName}` : appName}</title>
    </Head>
  );
}
