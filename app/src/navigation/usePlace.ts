import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Place } from './places';

const noCount = (): undefined => undefined;

export function usePlace({ href, label, useCount = noCount }: Place): {
  name: string;
  current: boolean;
  count?: number;
} {
  const { t } = useTranslation();
  const pathname = usePathname().replace(/^\/posts\//, '/boards/');
  return { name: t(label), current: pathname === href || pathname.startsWith(`${href}/`), count: useCount() };
}
