import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, usePreferences } from '../../services/preferences';
import { Icon } from '../../ui/Icon';
import { Menu } from '../../ui/Menu';
import { OptionRow } from '../../ui/OptionRow';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';

// Each in its own language, for someone who cannot read the current one.
const NAMES = { ko: '한국어', en: 'English' };

function LanguagePicker({
  children,
}: {
  children: (current: string, open: () => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [preferences, setPreferences] = usePreferences();
  const [menu, showMenu] = useSheet();
  const items = LANGUAGES.map((language) => ({
    label: NAMES[language],
    selected: language === preferences.language,
    onPress: () => setPreferences({ language }),
  }));
  return (
    <>
      {children(NAMES[preferences.language], showMenu)}
      <Menu {...menu} title={t('me.language')} items={items} />
    </>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <LanguagePicker>
      {(current, open) => (
        <OptionRow icon={Languages} label={t('me.language')} value={current} onPress={open} />
      )}
    </LanguagePicker>
  );
}

export function LanguageButton(): ReactNode {
  return (
    <LanguagePicker>
      {(current, open) => (
        <Touch onPress={open} className="min-h-11 flex-row items-center gap-1 pl-3">
          <Icon icon={Globe} size={16} tone="fg-soft" />
          <Text variant="small" tone="fg-soft">
            {current}
          </Text>
          <Icon icon={ChevronDown} size={14} tone="fg-soft" />
        </Touch>
      )}
    </LanguagePicker>
  );
}
