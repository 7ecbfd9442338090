import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import { useServices } from '../../services/services';
import { useSession } from '../../services/session/useSession';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TopBar } from '../../ui/TopBar';
import { CallerCardSetting } from '../callerCard/CallerCardSetting';
import { MyCardTiles } from '../myCard/MyCardTiles';
import { QrButton } from '../myCard/QrButton';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AppearanceRow } from './AppearanceRow';
import { CompanySection } from './CompanySection';
import { LanguageRow } from './Language';
import { MeHeader } from './MeHeader';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const { callerCard } = useServices();
  useRefreshOnFocus(useSession().refresh);
  return (
    <Screen
      header={
        <TopBar root title={t('navigation.me')}>
          <QrButton />
        </TopBar>
      }
    >
      <View className="gap-2">
        <MeHeader />
        <MyCardTiles />
      </View>
      <CompanySection />
      <Section title={t('me.settings')}>
        <AppearanceRow />
        <LanguageRow />
        {callerCard && <CallerCardSetting callerCard={callerCard} />}
      </Section>
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
