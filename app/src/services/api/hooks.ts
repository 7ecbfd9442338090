import { useMemberScope } from '../session/MemberScope';
import type { Api, Connection } from './connection';

/** The server as the signed-in member. It stays theirs: after a change of user, its requests are refused. */
export const useConnection = (): Connection => useMemberScope().connection;

/** `useQuery(api.cards.list.queryOptions({ input }))`, `mutationOptions()`, `key()` and `call()`. */
export const useApi = (): Api => useConnection().api;
