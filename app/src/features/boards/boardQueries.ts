import type { Board, Page, PostSummary } from '@inyeon/contract';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';

export const useBoards = (): UseQueryResult<Board[]> =>
  useQuery(useApi().boards.list.queryOptions({ select: ({ items }) => items }));

export const useUnreadCount = (): number | undefined =>
  useBoards().data?.reduce((sum, board) => sum + board.unreadCount, 0);

export function useRefreshPosts(): () => Promise<unknown> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      Promise.all(
        [api.boards, api.posts, api.comments].map((area) =>
          queryClient.invalidateQueries({ queryKey: area.key() }),
        ),
      ),
    [api, queryClient],
  );
}

/** The posts of one board, or of all. Without a push channel, coming back to the screen is what refreshes them. */
export function usePosts(boardId?: string): UseInfiniteQueryResult<InfiniteData<Page<PostSummary>>> {
  useRefreshOnFocus(useRefreshPosts());
  return useInfiniteQuery(useApi().posts.list.infiniteOptions(byCursor({ boardId })));
}
