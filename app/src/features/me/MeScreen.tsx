import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import { useSession } from '../../services/session/useSession';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TopBar } from '../../ui/TopBar';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AppearanceRow } from './AppearanceRow';
import { CompanySection } from './CompanySection';
import { LanguageRow } from './Language';
import { MeHeader } from './MeHeader';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  useRefreshOnFocus(useSession().refresh);
  return (
    <Screen header={<TopBar root title={t('navigation.me')} />}>
      <MeHeader />
      <CompanySection />
      <Section title={t('me.settings')}>
        <AppearanceRow />
        <LanguageRow />
      </Section>
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
