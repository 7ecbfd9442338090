import type { Card } from '@inyeon/contract';
import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../i18n/dates';
import { useConnection } from '../../../services/api/hooks';
import { byCursor } from '../../../services/api/paging';
import { BlankSlate, NoMatches } from '../../../ui/BlankSlate';
import { BookTabs } from '../../../ui/BookTabs';
import { PagedList } from '../../../ui/PagedList';
import { dotted } from '../../../ui/PersonRow';
import { SearchBox } from '../../../ui/SearchBox';
import { Text } from '../../../ui/Text';
import { Touch } from '../../../ui/Touch';
import { useSheet } from '../../../ui/useSheet';
import { useSnack } from '../../../ui/useSnack';
import { CardRow } from '../../books/CardRow';
import { AdminPage, BarAction } from '../AdminPage';
import { AnyCardSheet } from './AnyCardSheet';

const KINDS = ['cards', 'memos'] as const;
const EXPORTS = { cards: 'exportAllCards', memos: 'exportMemos' } as const;

export function AllCardsScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, download } = useConnection();
  const snack = useSnack();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('cards');
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<Card>();
  const [sheet, showSheet] = useSheet();
  const q = typed.trim();
  const list = useInfiniteQuery(
    api.admin[kind].infiniteOptions({ ...byCursor({ q }), placeholderData: keepPreviousData }),
  );
  const exporting = useMutation({
    mutationFn: () =>
      download(EXPORTS[kind], { q }, { name: `${t(`admin.cards.${kind}`)} ${formatDay(Date.now())}.xlsx` }),
    onError: snack.error,
  });
  const Row = kind === 'cards' ? CardRow : MemoRow;

  function open(card: Card): void {
    setOpened(card);
    showSheet();
  }

  return (
    <AdminPage
      title={t('navigation.allCards')}
      scroll={false}
      actions={
        <BarAction
          icon={FileSpreadsheet}
          label={t(q ? 'admin.cards.exportMatches' : 'admin.cards.export')}
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      }
      header={
        <>
          <BookTabs
            options={KINDS.map((value) => ({ value, label: t(`admin.cards.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <SearchBox value={typed} onChangeText={setTyped} placeholder={t('books.search')} />
        </>
      }
    >
      <PagedList
        key={kind}
        query={list}
        empty={
          q ? (
            <NoMatches query={q} />
          ) : (
            <BlankSlate title={t(`admin.cards.empty.${kind}`)} text={t('admin.cards.emptyText')} />
          )
        }
      >
        {(card) => <Row card={card} onPress={() => open(card)} />}
      </PagedList>
      {opened && <AnyCardSheet {...sheet} card={opened} />}
    </AdminPage>
  );
}

function MemoRow({ card, onPress }: { card: Card; onPress: () => void }): ReactNode {
  return (
    <Touch className="gap-1 border-b border-well py-3" onPress={onPress}>
      <Text variant="lead" numberOfLines={1}>
        {dotted(card.name, card.companyName)}
      </Text>
      <Text variant="sub" numberOfLines={3}>
        {card.memo}
      </Text>
      <Text variant="meta" tone="fg-soft">
        {dotted(card.ownerName, formatDay(card.updatedAt))}
      </Text>
    </Touch>
  );
}
