import type { SeenCard } from '@inyeon/contract';
import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookView } from '../../services/cards/useBook';
import { useOnline } from '../../services/connectivity';
import { List } from '../../ui/List';
import { ErrorNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { ListHandle } from '../../ui/VirtualList';
import { EmptyBook } from './EmptyBook';
import type { Books } from './useBooks';

interface BookListProps {
  books: Books;
  role?: 'rowgroup';
  renderCard: (card: SeenCard) => ReactElement;
}

export function BookList({ books, role, renderCard }: BookListProps): ReactNode {
  const { cards, answers, loadMore } = books.view;
  const list = useRef<ListHandle>(null);

  // Another query starts at the top; a refresh of the same one keeps its place.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [answers]);

  if (cards.length === 0) return <EmptyBook books={books} />;
  return (
    <List
      ref={list}
      role={role}
      testID="card-book"
      data={cards}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderCard(item)}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      onRefresh={books.refresh}
    />
  );
}

/** Says why a list that shows cards may not show them all. */
export function BookShortfall({ view }: { view: BookView }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (view.cards.length === 0) return null;
  if (!online)
    return (
      <Text variant="meta" tone="fg-soft" className="py-2 text-center">
        {t('books.fromDevice')}
      </Text>
    );
  const retry = (): void => void view.refetch().then(view.loadMore);
  return (
    <ErrorNotice error={view.error} action={{ label: t('common.retry'), onPress: retry }} className="my-2" />
  );
}
