import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { useCard } from '../../services/cards/useCard';
import { useMe } from '../../services/session/useMe';
import { BlankSlate } from '../../ui/BlankSlate';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { EditCardForm } from './EditCardForm';

export function EditCardScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useMe();
  const { card, error, refetch } = useCard(id);
  const goBack = useGoBack();
  const header = <TopBar title={t('review.editTitle')} />;

  if (card && !card.locked && card.ownerId === user.id)
    return <EditCardForm key={id} header={header} card={card} onDone={goBack} />;
  return (
    <Screen header={header}>
      <QueryState query={{ data: card, error, refetch }}>
        {() => <BlankSlate icon={Lock} title={t('review.notOwner.title')} text={t('review.notOwner.body')} />}
      </QueryState>
    </Screen>
  );
}
