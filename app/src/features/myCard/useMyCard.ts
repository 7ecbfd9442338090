import type { ContactFields, MyCard } from '@inyeon/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../services/api/hooks';
import { useSnack } from '../../ui/useSnack';

export const useMyCard = (): UseQueryResult<MyCard> => useQuery(useApi().myCard.get.queryOptions());

export function useEditMyCard(): UseMutationResult<
  MyCard,
  Error,
  ContactFields & { publicSearchable?: boolean }
> {
  const { myCard } = useApi();
  const queryClient = useQueryClient();
  return useMutation(
    myCard.edit.mutationOptions({
      onSuccess: (card) => queryClient.setQueryData(myCard.get.queryKey(), card),
      onError: useSnack().error,
    }),
  );
}
