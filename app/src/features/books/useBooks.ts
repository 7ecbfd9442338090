import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import { refreshCards } from '../../services/cards/refreshCards';
import { useBook } from '../../services/cards/useBook';
import type { BookView } from '../../services/cards/useBook';
import { BookAddress, hasFilters, toBookQuery } from './bookAddress';
import { useSelection } from './useSelection';
import type { Selection } from './useSelection';

export type Go = (change: Partial<BookAddress>) => void;

export interface Books {
  address: BookAddress;
  go: Go;
  view: BookView;
  selection: Selection;
  /** A search or a filter is in force. */
  isNarrowed: boolean;
  refresh(): Promise<void>;
}

/** The state of the card book screen, all of which but the selection lives in the address. */
export function useBooks(): Books {
  const navigation = useNavigation<{ setParams: Go }>();
  const queryClient = useQueryClient();
  const address = BookAddress.parse(useLocalSearchParams());
  const query = toBookQuery(address);
  const view = useBook(query);
  const refresh = useCallback(() => refreshCards(queryClient), [queryClient]);
  useRefreshOnFocus(refresh);

  return {
    address,
    go: navigation.setParams,
    view,
    selection: useSelection(view.cards),
    isNarrowed: !!query.q || hasFilters(address),
    refresh,
  };
}
