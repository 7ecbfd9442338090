import type { ReactNode } from 'react';
import { useIsDesk } from '../../theme/useLayout';
import { DeskBooks } from './DeskBooks';
import { PhoneBooks } from './PhoneBooks';
import { useBooks } from './useBooks';

export function BooksScreen(): ReactNode {
  const books = useBooks();
  return useIsDesk() ? <DeskBooks books={books} /> : <PhoneBooks books={books} />;
}
