import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/ThemeScope';
import type { Colour } from '../theme/tokens';

/** Decoration beside words that already say what is going on. */
export function Spinner({ tone = 'plum', size = 18 }: { tone?: Colour; size?: number }): ReactNode {
  return <ActivityIndicator aria-hidden size={size} color={usePalette()[tone]} />;
}

/** Stands in the place of content that is on its way. */
export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="grow items-center justify-center p-8"
    >
      <Spinner size={24} />
    </View>
  );
}
