import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { OptionRow } from '../../ui/OptionRow';
import { QueryScreen } from '../../ui/QueryScreen';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useSheet } from '../../ui/useSheet';
import { SendSheet } from '../sending/SendSheet';
import { DrawnCard } from './DrawnCard';
import { QrButton } from './QrButton';
import { useEditMyCard, useMyCard } from './useMyCard';

export function MyCardScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const edit = useEditMyCard();
  const [sendSheet, send] = useSheet();
  const header = (
    <TopBar title={t('myCard.title')}>
      <QrButton />
      <IconButton icon={SquarePen} label={t('myCard.edit')} onPress={() => router.push('/my-card/edit')} />
    </TopBar>
  );

  return (
    <QueryScreen title={t('myCard.title')} query={useMyCard()}>
      {(card) => (
        <Screen header={header} footer={<Button icon={Send} label={t('myCard.send')} onPress={send} />}>
          <DrawnCard contact={card} />
          <OptionRow
            icon={Search}
            label={t('myCard.searchable')}
            detail={t('myCard.searchableHint')}
            checked={card.publicSearchable}
            onPress={() => edit.mutate({ publicSearchable: !card.publicSearchable })}
          />
          <SendSheet {...sendSheet} contact={card} />
        </Screen>
      )}
    </QueryScreen>
  );
}
