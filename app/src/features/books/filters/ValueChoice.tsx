import type { Book } from '@inyeon/contract';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../../../i18n/numbers';
import { useFilterValues } from '../../../services/cards/useFilterValues';
import { List } from '../../../ui/List';
import { QueryState } from '../../../ui/QueryState';
import { SearchBox } from '../../../ui/SearchBox';
import { Text } from '../../../ui/Text';
import { Touch } from '../../../ui/Touch';

interface ValueChoiceProps {
  book: Book;
  of: 'companyName' | 'tag';
  onChoose: (value: string) => void;
}

export function ValueChoice({ book, of, onChoose }: ValueChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const values = useFilterValues({ book, of, q: typed.trim() || undefined });

  return (
    <>
      <SearchBox placeholder={t(`books.filter.find.${of}`)} value={typed} onChangeText={setTyped} />
      <QueryState query={values}>
        {(items) => (
          <List
            data={items}
            keyExtractor={({ value }) => value}
            ListEmptyComponent={
              <Text variant="sub" tone="fg-soft" className="py-8 text-center">
                {t('books.filter.noValues')}
              </Text>
            }
            renderItem={({ item: { value, count } }) => (
              <Touch
                onPress={() => onChoose(value)}
                className="min-h-12 flex-row items-center gap-3 border-b border-well"
              >
                <Text numberOfLines={1} className="flex-1">
                  {of === 'tag' ? `#${value}` : value}
                </Text>
                <Text mono variant="meta" tone="fg-soft">
                  {formatCount(count)}
                </Text>
              </Touch>
            )}
          />
        )}
      </QueryState>
    </>
  );
}
