import { useRef } from 'react';
import type { ReactNode } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { isSheetOpen, useOverlayStore } from './overlays/overlayStore';

/** Room for a field's label above it, or its hint below. */
const MARGIN = 28;

/**
 * Scrolls a page, and brings its focused field back when the keyboard shrinks it.
 * The system scrolls to a field when it is focused, which is before the keyboard has taken its room.
 */
export function PageScroller(props: Pick<ScrollViewProps, 'refreshControl' | 'children'>): ReactNode {
  const overlays = useOverlayStore();
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  const keepFieldInSight: ScrollViewProps = {
    onScroll(event) {
      scrolled.current = event.nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      const page = scroller.current?.getNativeScrollRef();
      if (!page || isSheetOpen(overlays)) return;
      // This measures from the top of the content, however far that is scrolled.
      TextInput.State.currentlyFocusedInput()?.measureLayout(page, (_left, top, _width, height) => {
        const y = Math.min(top - MARGIN, top + height + MARGIN - layout.height);
        if (y > scrolled.current) scroller.current?.scrollTo({ y });
      });
    },
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      {...(Platform.OS !== 'web' && keepFieldInSight)}
      {...props}
    />
  );
}
