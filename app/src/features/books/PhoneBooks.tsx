import type { SeenCard } from '@inyeon/contract';
import { useFocusEffect, useRouter } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ContactIcon from 'lucide-react-native/icons/contact';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { onAndroidBack } from '../../navigation/onAndroidBack';
import { BOOK_ORDERS } from '../../services/cards/bookQuery';
import { useOpenRequestCount } from '../../services/cards/counts';
import { Checkbox } from '../../ui/Checkbox';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Menu } from '../../ui/Menu';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { Touch } from '../../ui/Touch';
import { useSheet } from '../../ui/useSheet';
import { BookChoice } from './BookChoice';
import { BookList, BookShortfall } from './BookList';
import { BookSearch } from './BookSearch';
import { CardRow } from './CardRow';
import { ExportSheet } from './ExportSheet';
import { FilterChips } from './filters/FilterChips';
import { SelectionActions } from './SelectionActions';
import type { Books } from './useBooks';
import type { Selection } from './useSelection';

export function PhoneBooks({ books }: { books: Books }): ReactNode {
  const { address, go, view, selection, isNarrowed } = books;
  const router = useRouter();
  const open = useCallback(({ id }: { id: string }) => router.push(`/cards/${id}`), [router]);
  const isBlank = view.cards.length === 0 && !view.isPending && !isNarrowed;

  // An address copied on a PC names the card in its pane, which is a screen of its own here.
  useEffect(() => {
    if (!address.card) return;
    go({ card: undefined });
    open({ id: address.card });
  }, [address.card, go, open]);

  const header = (
    <>
      {selection.ids ? <SelectingBar selection={selection} /> : <BooksBar books={books} />}
      <BookChoice books={books} />
      {!isBlank && (
        <View className="pt-3">
          <BookSearch books={books} />
          <View className="flex-row items-center">
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-1.5 py-2 pr-2"
            >
              <FilterChips books={books} />
            </ScrollView>
            <View className="mr-2 h-9 w-px bg-rule" />
            <OrderButton books={books} />
          </View>
        </View>
      )}
    </>
  );

  function renderCard(card: SeenCard): ReactElement {
    const selectable = selection.canSelect(card);
    return selection.ids ? (
      <CardRow
        card={card}
        checked={selectable ? selection.ids.has(card.id) : undefined}
        disabled={!selectable}
        onPress={selection.toggle}
      />
    ) : (
      <CardRow card={card} onPress={open} onLongPress={selectable ? selection.toggle : undefined} />
    );
  }

  return (
    <Screen
      scroll={false}
      header={header}
      footer={selection.ids && <SelectionActions selection={selection} />}
    >
      <BookList books={books} renderCard={renderCard} />
      <BookShortfall view={view} />
    </Screen>
  );
}

function BooksBar({ books }: { books: Books }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openRequests = useOpenRequestCount();
  const [exportSheet, showExport] = useSheet();
  const [addMenu, showAddMenu] = useSheet();
  return (
    <>
      <TopBar root title={t('books.title')}>
        <IconButton
          icon={Inbox}
          label={t('shareRequests.title')}
          count={openRequests}
          onPress={() => router.push('/share-requests')}
        />
        {books.view.cards.length > 0 && (
          <IconButton icon={FileSpreadsheet} label={t('books.export.title')} onPress={showExport} />
        )}
        <IconButton icon={Plus} label={t('books.add')} onPress={showAddMenu} />
      </TopBar>
      <ExportSheet {...exportSheet} books={books} />
      <Menu
        {...addMenu}
        title={t('books.add')}
        items={[
          { icon: PencilLine, label: t('books.byHand'), onPress: () => router.push('/cards/new') },
          {
            icon: ContactIcon,
            label: t('books.importContacts'),
            onPress: () => router.push('/cards/import'),
          },
          {
            icon: FileUp,
            label: t('books.importFile'),
            onPress: () => router.push('/cards/import?from=file'),
          },
        ]}
      />
    </>
  );
}

function SelectingBar({ selection }: { selection: Selection }): ReactNode {
  const { t } = useTranslation();
  const { end } = selection;

  useFocusEffect(useCallback(() => onAndroidBack(end), [end]));

  return (
    <TopBar close title={t('books.select.count', { count: selection.cards.length })} onBack={end}>
      <Checkbox bare label={t('books.select.all')} checked={selection.isAll} onChange={selection.toggleAll} />
    </TopBar>
  );
}

function OrderButton({ books: { address, go, selection } }: { books: Books }): ReactNode {
  const { t } = useTranslation();
  const [menu, showMenu] = useSheet();
  const current = t(`books.order.${address.order}`);
  const orders = BOOK_ORDERS.map((order) => ({
    label: t(`books.order.${order}`),
    selected: order === address.order,
    onPress: () => go({ order }),
  }));
  return (
    <>
      <Touch
        aria-label={`${t('books.arrange')}: ${current}`}
        onPress={showMenu}
        className="min-h-11 flex-row items-center gap-1"
      >
        <Icon icon={ArrowDownUp} size={14} tone="fg-soft" />
        <Text variant="small" weight={400} tone="fg-soft">
          {current}
        </Text>
      </Touch>
      <Menu
        {...menu}
        title={t('books.arrange')}
        items={[...orders, { icon: ListChecks, label: t('books.select.start'), onPress: selection.start }]}
      />
    </>
  );
}
