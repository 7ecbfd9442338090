import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import type { BookQuery } from '../../services/cards/bookQuery';
import { useBook } from '../../services/cards/useBook';
import { Section } from '../../ui/Section';
import { Loading } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { CardRow } from './CardRow';

const NEWEST_OF_MINE: BookQuery = { book: 'my', order: 'newest' };
const SHOWN = 3;

/** Home's glimpse of My book. */
export function RecentCards(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { cards, isPending, error, refetch } = useBook(NEWEST_OF_MINE);
  useRefreshOnFocus(refetch);

  function whyEmpty(): ReactNode {
    if (isPending) return <Loading />;
    return (
      <Text variant="sub" tone="fg-soft" className="rounded bg-block p-4 text-center">
        {t(error ? 'books.empty.notLoaded' : 'books.empty.title')}
      </Text>
    );
  }

  return (
    <Section
      title={t('books.recent')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/cards') }}
    >
      <View>
        {cards.slice(0, SHOWN).map((card) => (
          <CardRow key={card.id} card={card} onPress={({ id }) => router.push(`/cards/${id}`)} />
        ))}
        {cards.length === 0 && whyEmpty()}
      </View>
    </Section>
  );
}
