import { useRef } from 'react';
import type { Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { isSheetOpen, useOverlayStore } from './overlays/overlayStore';

/** Room for a field's label above it, or its hint below. */
const MARGIN = 28;

/**
 * Props for a page's `ScrollView`, which bring the focused field back when the keyboard shrinks the page.
 * The system scrolls to a field when it is focused, which is before the keyboard has taken its room.
 */
export function useFieldInSight(): ScrollViewProps & { ref?: Ref<ScrollView> } {
  const overlays = useOverlayStore();
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  if (Platform.OS === 'web') return {};

  return {
    ref: scroller,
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
}
