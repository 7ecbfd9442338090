import { isApiError } from '@inyeon/contract';
import type { ComponentProps, ReactNode } from 'react';
import { QueryState } from './QueryState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** For a screen that is drawn from one query: a plain frame while it loads or fails, or once its subject is gone. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: ComponentProps<typeof QueryState<Data>> & { title: string }): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !isApiError(error, 'not_found')) return children(data);
  return (
    <Screen header={<TopBar title={title} />}>
      <QueryState query={{ data: undefined, error, refetch }}>{children}</QueryState>
    </Screen>
  );
}
