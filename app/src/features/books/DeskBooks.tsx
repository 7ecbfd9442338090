import type { SeenCard } from '@inyeon/contract';
import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { TopBar } from '../../ui/TopBar';
import { useSheet } from '../../ui/useSheet';
import { CardPane } from '../cardDetail/CardPane';
import { BookChoice } from './BookChoice';
import { BookList, BookShortfall } from './BookList';
import { BookSearch } from './BookSearch';
import { TableHead, TableRow, useColumns } from './CardTable';
import { ExportSheet } from './ExportSheet';
import { FilterChips } from './filters/FilterChips';
import { SelectionActions } from './SelectionActions';
import type { Books } from './useBooks';
import type { Selection } from './useSelection';

/** The card books of a wide window: a table, and the open card in a pane beside it. */
export function DeskBooks({ books }: { books: Books }): ReactNode {
  const { t } = useTranslation();
  const { address, go, view, selection } = books;
  const columns = useColumns(!!address.card);
  const open = useCallback(({ id }: SeenCard) => go({ card: id }), [go]);
  const hasRows = view.cards.length > 0;

  const header = (
    <>
      <DeskBar books={books} />
      <BookChoice books={books} />
      <View className="flex-row flex-wrap gap-2 pb-1 pt-4">
        <BookSearch books={books} className="min-w-56 flex-1" />
        <FilterChips books={books} />
      </View>
    </>
  );

  return (
    <View className="flex-1 flex-row">
      <Screen fullWidth scroll={false} header={header}>
        {/* Drawn at the foot, but before the rows, so that the keyboard need not pass an endless list. */}
        {selection.cards.length > 0 && <SelectionBar selection={selection} />}
        <View
          {...(hasRows && { role: 'table', 'aria-label': t('books.title') })}
          className={clsx(
            'flex-1 web:[&>*]:[scrollbar-gutter:stable]',
            selection.cards.length > 0 && 'mb-16',
          )}
        >
          {hasRows && (
            <TableHead
              columns={columns}
              order={address.order}
              onOrder={(order) => go({ order })}
              selection={selection}
            />
          )}
          <BookList
            role="rowgroup"
            books={books}
            renderCard={(card) => (
              <TableRow
                card={card}
                columns={columns}
                current={card.id === address.card}
                checked={selection.canSelect(card) ? !!selection.ids?.has(card.id) : undefined}
                onOpen={open}
                onToggle={selection.toggle}
              />
            )}
          />
        </View>
        <BookShortfall view={view} />
      </Screen>
      {!!address.card && (
        <CardPane key={address.card} id={address.card} onClose={() => go({ card: undefined })} />
      )}
    </View>
  );
}

function DeskBar({ books }: { books: Books }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [exportSheet, showExport] = useSheet();
  return (
    <>
      <TopBar root title={t('books.title')}>
        <Button
          kind="outline"
          icon={FileUp}
          label={t('books.import')}
          onPress={() => router.push('/cards/import')}
        />
        <Button
          kind="outline"
          icon={FileSpreadsheet}
          label={t('books.export.title')}
          disabled={books.view.cards.length === 0}
          onPress={showExport}
        />
        <Button icon={Plus} label={t('books.byHand')} onPress={() => router.push('/cards/new')} />
      </TopBar>
      <ExportSheet {...exportSheet} books={books} />
    </>
  );
}

function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-x-0 bottom-0 h-16 flex-row items-center gap-4 border-t border-rule px-6">
      <Text role="status" weight={500}>
        {t('books.select.count', { count: selection.cards.length })}
      </Text>
      <TextLink label={t('books.select.end')} className="mr-auto" onPress={selection.end} />
      <SelectionActions selection={selection} />
    </View>
  );
}
