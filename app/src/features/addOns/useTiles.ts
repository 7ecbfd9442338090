import { AddOn, pageOf } from '@inyeon/contract';
import type { Page } from '@inyeon/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useConnection } from '../../services/api/hooks';
import { useKeptQuery } from '../../services/api/useKeptQuery';

const TileList = pageOf(AddOn);

export function useTiles(): UseQueryResult<Page<AddOn>> {
  const { api, client } = useConnection();
  return useKeptQuery('tiles', TileList, api.addOns.list.queryKey(), (signal) =>
    client.addOns.list(undefined, { signal }),
  );
}
