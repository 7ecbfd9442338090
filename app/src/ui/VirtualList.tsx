import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';

export interface ListHandle {
  scrollToOffset(place: { offset: number; animated?: boolean }): void;
}

type SharedProp =
  | 'data'
  | 'keyExtractor'
  | 'extraData'
  | 'onEndReached'
  | 'onEndReachedThreshold'
  | 'ItemSeparatorComponent'
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'refreshControl'
  | 'role'
  | 'testID';

export interface VirtualListProps<Item> extends Pick<FlashListProps<Item>, SharedProp> {
  ref?: Ref<ListHandle>;
  renderItem: (row: { item: Item; index: number }) => ReactElement | null;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
}

// Otherwise a row added at the top would arrive out of sight.
const UNANCHORED = { disabled: true };

export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
    />
  );
}
