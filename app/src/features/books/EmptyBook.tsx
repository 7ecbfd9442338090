import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useCardCache } from '../../services/cards/CardCacheProvider';
import { useOnline } from '../../services/connectivity';
import { useServices } from '../../services/services';
import { useMe } from '../../services/session/useMe';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { ErrorSlate } from '../../ui/QueryState';
import { Loading } from '../../ui/Spinner';
import { NO_FILTERS } from './bookAddress';
import type { Books } from './useBooks';

export function EmptyBook({ books: { address, go, view, isNarrowed } }: { books: Books }): ReactNode {
  const { t } = useTranslation();
  const { team } = useMe();
  const online = useOnline();
  const count = useStore(useCardCache().store, ({ counts }) => counts?.[address.book]);

  if (view.isPending) return <Loading />;
  if (view.error && (online || !(isNarrowed || count === 0)))
    return <ErrorSlate error={view.error} onRetry={view.refetch} />;
  if (address.book === 'team' && !team) {
    return (
      <BlankSlate icon={UsersRound} title={t('books.empty.noTeam')} text={t('books.empty.noTeamHint')} />
    );
  }
  return isNarrowed ? (
    <NothingFound address={address} go={go} />
  ) : (
    <ScrollView contentContainerClassName="grow">
      <NoCardsYet />
    </ScrollView>
  );
}

function NothingFound({ address, go }: Pick<Books, 'address' | 'go'>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <BlankSlate
      icon={SearchX}
      title={address.q ? t('common.noMatches', { query: address.q }) : t('books.empty.noMatch')}
      text={online ? undefined : t('books.fromDevice')}
    >
      {address.book !== 'company' && (
        <Button
          kind="outline"
          label={t('books.empty.searchCompany')}
          onPress={() => go({ book: 'company' })}
        />
      )}
      <Button
        kind="text"
        label={t('books.filter.clear')}
        onPress={() => go({ ...NO_FILTERS, q: undefined })}
      />
    </BlankSlate>
  );
}

function NoCardsYet(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { canCapture } = useServices();
  return (
    <BlankSlate
      title={t('books.empty.title')}
      text={t(canCapture ? 'books.empty.capture' : 'books.empty.onPc')}
    >
      {canCapture && (
        <Button icon={Camera} label={t('books.capture')} onPress={() => router.push('/capture')} />
      )}
      <Button kind="outline" label={t('books.importContacts')} onPress={() => router.push('/cards/import')} />
      <Button kind="text" label={t('books.byHand')} onPress={() => router.push('/cards/new')} />
    </BlankSlate>
  );
}
