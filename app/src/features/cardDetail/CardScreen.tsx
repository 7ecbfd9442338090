import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import { useCard } from '../../services/cards/useCard';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { CardActions } from './CardActions';
import { CardBody } from './CardBody';
import { CardFooter } from './CardFooter';

export function CardScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const view = useCard(id);
  useRefreshOnFocus(view.refetch);
  const open = view.card?.locked === false && { card: view.card, isUnsaved: view.isUnsaved };

  return (
    <Screen
      className="gap-4"
      onRefresh={view.refetch}
      header={
        <TopBar hideTitle title={t('card.title')}>
          {open && <CardActions {...open} onDeleted={goBack} />}
        </TopBar>
      }
      footer={open && <CardFooter {...open} />}
    >
      <CardBody view={view} />
    </Screen>
  );
}
