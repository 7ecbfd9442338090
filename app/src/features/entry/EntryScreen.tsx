import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { onAndroidBack } from '../../navigation/onAndroidBack';
import { PageTitle } from '../../navigation/PageTitle';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { useKeyboardOpen } from '../../ui/useKeyboardOpen';
import { Wordmark } from '../../ui/Wordmark';
import { LegalLinks } from '../legal/LegalLinks';
import { LanguageButton } from '../me/Language';
import { Checklist, STEPS } from './Checklist';
import type { ChecklistProps } from './Checklist';

interface EntryScreenProps extends ChecklistProps {
  heading: string;
  text: string;
  onBack?: () => void;
  /** The buttons at the foot. */
  actions: ReactNode;
  children?: ReactNode;
}

export function EntryScreen({
  heading,
  text,
  onBack,
  actions,
  children,
  ...checklist
}: EntryScreenProps): ReactNode {
  const { t } = useTranslation();
  // The checklist makes way, so that the button stays above the keyboard.
  const typing = useKeyboardOpen();
  useEffect(() => onBack && onAndroidBack(onBack), [onBack]);
  return (
    <Screen className="items-center justify-center">
      <PageTitle title={t('entry.title')} />
      <View role="main" className="-mb-5 w-full max-w-md grow gap-6 px-2 pt-4 wide:min-h-[700px] wide:grow-0">
        <View className="flex-row items-center justify-between">
          {onBack ? (
            <IconButton boxed icon={ChevronLeft} size={20} label={t('common.back')} onPress={onBack} />
          ) : (
            <Wordmark />
          )}
          <LanguageButton />
        </View>
        <View className="gap-2 pt-2">
          {!checklist.standing && (
            <Text mono variant="small" tone="fg-soft">
              <Text mono variant="small" tone="plum">
                0{STEPS.indexOf(checklist.step) + 1}
              </Text>{' '}
              / 0{STEPS.length}
            </Text>
          )}
          <Heading level={1} variant="display">
            {heading}
          </Heading>
          <Text variant="sub" tone="fg-soft">
            {text}
          </Text>
        </View>
        <View className="grow gap-3">{children}</View>
        {!typing && <Checklist {...checklist} />}
        <View className="gap-1">
          {actions}
          <LegalLinks />
        </View>
      </View>
    </Screen>
  );
}
