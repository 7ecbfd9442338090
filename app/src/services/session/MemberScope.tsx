import { QueryClientProvider } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import type { Connection } from '../api/connection';
import { createQueryClient } from '../api/queryClient';
import { provided } from '../provided';
import type { UserStorage } from '../storage/deviceStorage';
import { createStoredState } from '../storage/storedState';
import type { Stored } from '../storage/storedState';
import type { Session } from './session';
import { MemberContext } from './useMe';
import type { Member } from './useMe';
import { useSession } from './useSession';

interface Scope {
  connection: Connection;
  queryClient: QueryClient;
  storage: UserStorage;
  storeFor<State extends object>(stored: Stored<State>): StoreApi<State>;
}

function openScope(session: Session, userId: string): Scope {
  const storage = session.openStorage(userId);
  const stores = new Map<string, unknown>();
  return {
    connection: session.connect(userId),
    queryClient: createQueryClient(),
    storage,
    storeFor<State extends object>(stored: Stored<State>) {
      if (!stores.has(stored.key)) stores.set(stored.key, createStoredState(storage.work, stored));
      return stores.get(stored.key) as StoreApi<State>;
    },
  };
}

const ScopeContext = createContext<Scope | null>(null);

export const useMemberScope = (): Scope => provided(use(ScopeContext));

/** All that belongs to one user. Keyed by their id, so that nothing in memory passes to the next. */
export function MemberScope({ me, children }: { me: Member; children: ReactNode }): ReactNode {
  const session = useSession();
  const [scope] = useState(() => openScope(session, me.user.id));
  useEffect(() => () => scope.queryClient.clear(), [scope]);
  return (
    <ScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <MemberContext value={me}>{children}</MemberContext>
      </QueryClientProvider>
    </ScopeContext>
  );
}
