import { isAdmin } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Send from 'lucide-react-native/icons/send';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../services/session/useMe';
import { useSession } from '../../services/session/useSession';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { useShareText } from '../sending/useShareText';
import { CompanyBanner } from './CompanyBanner';

export function IntroScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const share = useShareText();
  const { refresh } = useSession();
  const { user, company } = useMe();
  const { name, introText } = company;
  const edit = isAdmin(user) && {
    label: t('directory.intro.edit'),
    onPress: () => router.push('/admin/intro'),
  };
  return (
    <Screen
      header={
        <TopBar title={t('directory.intro.title')}>
          {edit && <IconButton icon={SquarePen} {...edit} />}
        </TopBar>
      }
      footer={
        !!introText && (
          <Button
            icon={Send}
            label={t('directory.intro.send')}
            onPress={() => share(`${name}\n\n${introText}`)}
          />
        )
      }
      onRefresh={refresh}
    >
      <CompanyBanner company={company} />
      {introText ? (
        <Text selectable>{introText}</Text>
      ) : (
        <BlankSlate
          icon={BookOpenText}
          title={t('directory.intro.empty')}
          text={t('directory.intro.emptyText')}
        >
          {edit && <Button {...edit} />}
        </BlankSlate>
      )}
    </Screen>
  );
}
