import type { ReactNode } from 'react';
import { usePullToRefresh } from './usePullToRefresh';
import { VirtualList } from './VirtualList';
import type { VirtualListProps } from './VirtualList';

export type { ListHandle } from './VirtualList';

interface ListProps<Item> extends Omit<VirtualListProps<Item>, 'refreshControl'> {
  onRefresh?: () => Promise<unknown>;
}

/** A list of any length, which fills its parent. Phones recycle rows, so a row keeps no state of its own. */
export function List<Item>({ onRefresh, ...rest }: ListProps<Item>): ReactNode {
  return (
    <VirtualList
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh(onRefresh)}
      {...rest}
    />
  );
}
