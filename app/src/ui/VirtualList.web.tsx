import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import type { VirtualListProps } from './VirtualList';

/** A screen covered by another measures zero, which the list would take for its end or its top. */
function renderScroller({
  onLayout,
  onContentSizeChange,
  onScroll,
  ...rest
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...rest}
      tabIndex={0}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll?.(event)}
      onContentSizeChange={(width, height) => width > 0 && onContentSizeChange?.(width, height)}
    />
  );
}

/** FlatList, because in a browser a covered FlashList mounts every row. */
export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
  return (
    <FlatList
      ref={ref as Ref<FlatList<Item>>}
      initialNumToRender={15}
      windowSize={7}
      renderScrollComponent={renderScroller}
      {...props}
    />
  );
}
