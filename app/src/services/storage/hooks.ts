import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { useMemberScope } from '../session/MemberScope';
import type { UserStorage } from './deviceStorage';
import type { Stored } from './storedState';

export const useUserStorage = (): UserStorage => useMemberScope().storage;

/** State in the member's `work` storage, shared by every caller with the same key. The setter merges. */
export function useStoredState<State extends object>(
  stored: Stored<State>,
): [State, StoreApi<State>['setState']] {
  const store = useMemberScope().storeFor(stored);
  return [useStore(store), store.setState];
}
