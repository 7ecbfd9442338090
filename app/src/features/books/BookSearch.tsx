import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../ui/SearchBox';
import type { Books } from './useBooks';

const PAUSE_MS = 80;

/** Typing stays in the box, where a Hangul syllable is composed, and reaches the address at each pause. */
export function BookSearch({
  books: { address, go },
  className,
}: {
  books: Books;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  const inAddress = address.q ?? '';
  const [typed, setTyped] = useState<string | null>(null);
  if (typed === inAddress) setTyped(null);

  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => go({ q: typed || undefined }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, go]);

  return (
    <SearchBox
      placeholder={t('books.search')}
      value={typed ?? inAddress}
      onChangeText={setTyped}
      className={className}
    />
  );
}
