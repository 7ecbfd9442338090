import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardBox } from './drawings/CardBox';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Text } from './Text';

interface BlankSlateProps {
  title: string;
  text?: string;
  /** In place of the drawing of a card box. */
  icon?: Glyph;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function BlankSlate({ title, text, icon, children }: BlankSlateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 py-8">
      {icon ? <Icon icon={icon} size={36} tone="fg-faint" /> : <CardBox />}
      <View className="max-w-full gap-1">
        <Text weight={500} className="text-center">
          {title}
        </Text>
        {!!text && (
          <Text variant="sub" tone="fg-soft" className="text-center">
            {text}
          </Text>
        )}
      </View>
      {!!children && <View className="min-w-[220px] max-w-full gap-2">{children}</View>}
    </View>
  );
}

export function NoMatches({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankSlate icon={SearchX} title={t('common.noMatches', { query })} text={t('common.noMatchesHint')} />
  );
}
