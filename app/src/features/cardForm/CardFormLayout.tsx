import type { Region } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../theme/useLayout';
import { PageScroller } from '../../ui/PageScroller';
import type { PictureProps } from '../../ui/Picture';
import { Screen } from '../../ui/Screen';
import { useKeyboardOpen } from '../../ui/useKeyboardOpen';
import { CardPhoto } from '../cardImage/CardPhoto';

interface CardFormLayoutProps {
  header: ReactNode;
  /** Absent for a card without an image. */
  photo?: { source: PictureProps['source']; region?: Region };
  footer?: ReactNode;
  /** The content starts from its top whenever this changes. */
  page?: string;
  children: ReactNode;
}

/** The card's image stays in sight, above the scrolling fields or, in a wide window, beside them. */
export function CardFormLayout({ header, photo, footer, page, children }: CardFormLayoutProps): ReactNode {
  const wide = useIsWide();
  const photoHeight = useKeyboardOpen() ? 'h-24' : 'h-[136px]';

  return (
    <Screen
      header={header}
      footer={footer}
      scroll={false}
      fullWidth={!!photo}
      className="wide:flex-row wide:gap-6"
    >
      {photo && <CardPhoto {...photo} className={wide ? 'aspect-[1.5] flex-1 self-start' : photoHeight} />}
      <View className="-mx-4 flex-1">
        <PageScroller key={page}>
          <View className="grow gap-2.5 px-4 py-3 wide:pt-0">{children}</View>
        </PageScroller>
      </View>
    </Screen>
  );
}
