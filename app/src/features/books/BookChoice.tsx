import { BOOKS } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookCounts } from '../../services/cards/counts';
import { BookTabs } from '../../ui/BookTabs';
import type { Books } from './useBooks';

export function BookChoice({ books: { address, go } }: { books: Books }): ReactNode {
  const { t } = useTranslation();
  const counts = useBookCounts();
  return (
    <BookTabs
      options={BOOKS.map((book) => ({ value: book, label: t(`books.book.${book}`), count: counts?.[book] }))}
      value={address.book}
      onChange={(book) => go({ book })}
    />
  );
}
