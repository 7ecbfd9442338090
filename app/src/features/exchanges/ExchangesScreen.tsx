import { useDeferredValue, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookTabs } from '../../ui/BookTabs';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { TopBar } from '../../ui/TopBar';
import { ExchangeList } from './ExchangeList';
import { FoundUsers } from './FoundUsers';

const BOXES = ['received', 'sent'] as const;

export function ExchangesScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [box, setBox] = useState<(typeof BOXES)[number]>('received');
  const q = useDeferredValue(typed.trim());

  function showReceived(): void {
    setTyped('');
    setBox('received');
  }

  const header = (
    <>
      <TopBar root="wide" title={t('navigation.exchanges')} />
      <SearchBox value={typed} onChangeText={setTyped} placeholder={t('myCard.exchanges.search')} />
      {!q && (
        <BookTabs
          options={BOXES.map((value) => ({ value, label: t(`myCard.exchanges.${value}`) }))}
          value={box}
          onChange={setBox}
        />
      )}
    </>
  );
  return (
    <Screen scroll={false} header={header}>
      {q ? <FoundUsers q={q} onAlreadyAsked={showReceived} /> : <ExchangeList box={box} />}
    </Screen>
  );
}
