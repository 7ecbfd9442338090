import type { SeenCard } from '@inyeon/contract';
import { useFocusEffect, useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../services/cards/useBook';
import type { BookView } from '../../services/cards/useBook';
import { useServices } from '../../services/services';
import { useMe } from '../../services/session/useMe';
import { BlankSlate, NoMatches } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { SearchBox } from '../../ui/SearchBox';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/useSheet';
import { CardRow } from '../books/CardRow';
import { usePostDraft } from './postDraft';

function useOwnCards(q?: string): BookView {
  const ownerId = useMe().user.id;
  return useBook(useMemo(() => ({ book: 'company', order: 'newest', ownerId, q }), [ownerId, q]));
}

/** Attaches one of the user's own cards: a saved one, or one captured now. */
export function CardButtons(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { canCapture } = useServices();
  const [, setDraft] = usePostDraft();
  const [picker, showPicker] = useSheet();
  const { cards, isPending } = useOwnCards();
  const beforeCapture = useRef<Set<string> | null>(null);

  const attach = useCallback(
    ({ id, name, companyName }: SeenCard) =>
      setDraft((draft) => ({
        cards: [...draft.cards.filter((card) => card.id !== id), { id, name, companyName }],
      })),
    [setDraft],
  );

  const [newest] = cards;
  useFocusEffect(
    useCallback(() => {
      if (!newest || beforeCapture.current?.has(newest.id) !== false) return;
      beforeCapture.current = null;
      attach(newest);
    }, [newest, attach]),
  );

  function capture(): void {
    beforeCapture.current = new Set(cards.map(({ id }) => id));
    router.push('/capture');
  }
  function pick(card: SeenCard): void {
    attach(card);
    picker.onClose();
  }

  return (
    <>
      <Button small kind="dashed" icon={IdCard} label={t('boards.compose.savedCard')} onPress={showPicker} />
      {canCapture && (
        <Button
          small
          kind="dashed"
          icon={Camera}
          label={t('boards.compose.newCard')}
          disabled={isPending}
          onPress={capture}
        />
      )}
      <Sheet {...picker} scroll={false} title={t('boards.compose.savedCard')}>
        <OwnCards onPick={pick} />
      </Sheet>
    </>
  );
}

function OwnCards({ onPick }: { onPick: (card: SeenCard) => void }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { cards, loadMore } = useOwnCards(query || undefined);
  const none = <BlankSlate title={t('boards.compose.noCards')} text={t('boards.compose.noCardsHint')} />;
  return (
    <>
      <SearchBox value={query} onChangeText={setQuery} placeholder={t('boards.compose.searchCards')} />
      <List
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CardRow card={item} onPress={onPick} />}
        onEndReached={loadMore}
        ListEmptyComponent={query ? <NoMatches query={query} /> : none}
      />
    </>
  );
}
