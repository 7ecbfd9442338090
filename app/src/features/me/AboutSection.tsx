import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t('me.about')}>
      <OptionRow
        icon={ShieldCheck}
        label={t('me.legal.privacy')}
        onPress={() => router.push('/legal/privacy')}
      />
      <OptionRow icon={FileText} label={t('me.legal.terms')} onPress={() => router.push('/legal/terms')} />
      <OptionRow icon={Info} label={t('me.version')} value={Constants.expoConfig?.version} />
    </Section>
  );
}
