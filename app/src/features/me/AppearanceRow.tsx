import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APPEARANCES, usePreferences } from '../../services/preferences';
import { OptionRow } from '../../ui/OptionRow';
import { Segments } from '../../ui/Segments';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const [preferences, setPreferences] = usePreferences();
  const label = t('me.appearance');
  const options = APPEARANCES.map((value) => ({ value, label: t(`me.appearances.${value}`) }));
  return (
    <OptionRow
      icon={SunMoon}
      label={label}
      trailing={
        <Segments
          small
          label={label}
          options={options}
          value={preferences.appearance}
          onChange={(appearance) => setPreferences({ appearance })}
        />
      }
    />
  );
}
