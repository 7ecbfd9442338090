import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../services/api/hooks';
import { NoMatches } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { QueryState } from '../../ui/QueryState';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useExchangeOutcome } from './exchangeQueries';
import { ProfileRow } from './ProfileRow';

interface FoundUsersProps {
  q: string;
  /** The person has already asked for an exchange, which waits among the received ones. */
  onAlreadyAsked: () => void;
}

export function FoundUsers({ q, onAlreadyAsked }: FoundUsersProps): ReactNode {
  const { t } = useTranslation();
  const { exchanges } = useApi();
  const found = useQuery(exchanges.search.queryOptions({ input: { q }, placeholderData: keepPreviousData }));
  const { mutate: ask } = useMutation(
    exchanges.create.mutationOptions({
      ...useExchangeOutcome(),
      onSuccess: ({ fromUserId }, { toUserId }) => fromUserId === toUserId && onAlreadyAsked(),
    }),
  );

  return (
    <QueryState query={found}>
      {({ items }) => (
        <List
          data={items}
          keyExtractor={({ userId }) => userId}
          ListHeaderComponent={
            <Text variant="meta" tone="fg-soft" className="pt-2">
              {t('myCard.exchanges.searchHint')}
            </Text>
          }
          ListEmptyComponent={<NoMatches query={q} />}
          renderItem={({ item }) => (
            <ProfileRow profile={item}>
              {item.requested ? (
                <Tag kind="outline" label={t('myCard.exchanges.states.sent')} />
              ) : (
                <Button
                  small
                  kind="dashed"
                  label={t('myCard.exchanges.request')}
                  onPress={() => ask({ toUserId: item.userId })}
                />
              )}
            </ProfileRow>
          )}
        />
      )}
    </QueryState>
  );
}
