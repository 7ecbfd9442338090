import type { Page } from '@inyeon/contract';

/** For `useInfiniteQuery(api.posts.list.infiniteOptions(byCursor(input)))`. */
export function byCursor<Input extends object>(
  input: Input,
): {
  input: (cursor: string | undefined) => Input & { cursor?: string };
  initialPageParam: string | undefined;
  getNextPageParam: (page: Page<unknown>) => string | null;
} {
  return {
    input: (cursor) => ({ ...input, cursor }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}
