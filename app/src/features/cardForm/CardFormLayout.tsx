import type { Region } from '@inyeon/contract';
import { clsx } from 'clsx';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import type { PictureProps } from '../../ui/Picture';
import { Screen } from '../../ui/Screen';
import { CardPhoto } from '../cardImage/CardPhoto';
import { useKeyboardOpen } from '../../ui/useKeyboardOpen';

const LABEL_HEIGHT = 28;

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
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const keyboardOpen = useKeyboardOpen();

  // The system scrolls to a field when it is focused, which is before the keyboard has taken its room.
  function revealFocusedField(): void {
    if (!keyboardOpen || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: top - LABEL_HEIGHT }),
    );
  }

  return (
    <Screen
      header={header}
      footer={footer}
      scroll={false}
      fullWidth={!!photo}
      className="wide:flex-row wide:gap-6"
    >
      {photo && (
        <CardPhoto
          {...photo}
          className={clsx(
            'wide:aspect-[3/2] wide:h-auto wide:flex-1 wide:self-start',
            keyboardOpen ? 'h-24' : 'h-[136px]',
          )}
        />
      )}
      <View className="-mx-4 flex-1">
        <ScrollView
          key={page}
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
          contentContainerClassName="grow"
        >
          <View ref={content} collapsable={false} className="grow gap-2.5 px-4 py-3 wide:pt-0">
            {children}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
