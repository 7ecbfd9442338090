import type { Exchange, NewCard } from '@inyeon/contract';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { BlankSlate } from '../../ui/BlankSlate';
import { PagedList } from '../../ui/PagedList';
import { useSheet } from '../../ui/useSheet';
import { DuplicateSheet } from '../duplicates/DuplicateSheet';
import { useExchangeOutcome } from './exchangeQueries';
import { ExchangeRow } from './ExchangeRow';

export function ExchangeList({ box }: { box: 'received' | 'sent' }): ReactNode {
  const { t } = useTranslation();
  const { api, client } = useConnection();
  const outcome = useExchangeOutcome();
  const exchanges = useInfiniteQuery(api.exchanges.list.infiniteOptions(byCursor({ box })));
  const [sheet, showDuplicates] = useSheet();
  const { mutate: markSettled } = useMutation(api.exchanges.settle.mutationOptions(outcome));

  const { mutate: settle, data: opened } = useMutation({
    async mutationFn({ id, unsettled }: Exchange) {
      const card: NewCard = { ...unsettled, source: 'exchange', shareScope: 'private' };
      const { candidates } = await client.cards.findDuplicates(card);
      // The card that it matched may have been deleted since.
      if (candidates.length === 0) await client.cards.create(card);
      return { id, card, candidates };
    },
    onSuccess: ({ id, candidates }) => (candidates.length > 0 ? showDuplicates() : markSettled({ id })),
    onError: outcome.onError,
  });

  return (
    <>
      <PagedList
        query={exchanges}
        empty={
          <BlankSlate
            icon={ArrowLeftRight}
            title={t('myCard.exchanges.empty')}
            text={t('myCard.exchanges.emptyHint')}
          />
        }
      >
        {(exchange) => <ExchangeRow exchange={exchange} onSettle={() => settle(exchange)} />}
      </PagedList>
      {opened && (
        <DuplicateSheet
          {...sheet}
          card={opened.card}
          candidates={opened.candidates}
          onSettled={() => markSettled({ id: opened.id })}
        />
      )}
    </>
  );
}
