import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageTitle } from '../navigation/PageTitle';
import { useGoBack } from '../navigation/useGoBack';
import { useIsWide } from '../theme/useLayout';
import { IconButton } from './IconButton';
import { Heading } from './Text';

interface TopBarProps {
  /** Also the title of the browser's tab. */
  title: string;
  /** For a screen whose content shows the title itself. */
  hideTitle?: boolean;
  /** No way back: always at a tab's root, or only when `'wide'` for an item of the side navigation. */
  root?: boolean | 'wide';
  /** Where Back leads when there is no history, as after a reload. */
  parent?: Href;
  onBack?: () => void;
  /** A cross in place of the chevron. */
  close?: boolean;
  /** The actions on the right. */
  children?: ReactNode;
}

export function TopBar({ title, hideTitle, root, parent, onBack, close, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const goBack = useGoBack(parent);
  const atRoot = root === 'wide' ? wide : root;
  const way = close ? { icon: X, label: t('common.close') } : { icon: ChevronLeft, label: t('common.back') };
  return (
    <View className="min-h-14 flex-row items-center wide:min-h-[72px]">
      <PageTitle title={title} />
      {!atRoot && (
        <View className="-ml-3 min-w-11 flex-1 wide:flex-none">
          <IconButton {...way} onPress={onBack ?? goBack} />
        </View>
      )}
      {!hideTitle && (
        <Heading level={1} variant={wide ? 'name' : 'title'} numberOfLines={1} className="shrink">
          {title}
        </Heading>
      )}
      <View className="-mr-3 min-w-11 flex-1 flex-row items-center justify-end web:min-w-fit wide:mr-0 wide:gap-2">
        {children}
      </View>
    </View>
  );
}
