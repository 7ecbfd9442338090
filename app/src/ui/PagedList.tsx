import type { Page } from '@inyeon/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { List } from './List';
import { ErrorSlate, QueryState } from './QueryState';
import { Loading } from './Spinner';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>, unknown>;
  header?: ReactElement;
  empty: ReactElement;
  children: (item: Item) => ReactElement;
}

/** A list from the server that loads its next page as the end comes into view. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  empty,
  children,
}: PagedListProps<Item>): ReactNode {
  const loadMore = (): void => void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage());
  return (
    <QueryState query={query}>
      {({ pages }) => (
        <List
          data={pages.flatMap((page) => page.items)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => children(item)}
          onEndReached={query.isFetchNextPageError ? undefined : loadMore}
          onRefresh={query.refetch}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={
            <View className="min-h-4">
              {query.isFetchingNextPage && <Loading />}
              {query.isFetchNextPageError && <ErrorSlate error={query.error} onRetry={loadMore} />}
            </View>
          }
        />
      )}
    </QueryState>
  );
}
