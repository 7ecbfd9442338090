import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApi } from '../../services/api/hooks';
import { byCursor } from '../../services/api/paging';
import { useRefreshOnFocus } from '../../services/api/useRefreshOnFocus';
import { useOpenRequestCount } from '../../services/cards/counts';
import { BlankSlate } from '../../ui/BlankSlate';
import { BookTabs } from '../../ui/BookTabs';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { RequestRow } from './RequestRow';

const TRAYS = {
  waiting: { box: 'received', open: true },
  answered: { box: 'received', open: false },
  sent: { box: 'sent' },
} as const;
type Tray = keyof typeof TRAYS;

const TRAY_NAMES = Object.keys(TRAYS) as Tray[];

export function ShareRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const tray = z.enum(TRAY_NAMES).catch('waiting').parse(useLocalSearchParams().tray);
  const requests = useInfiniteQuery(useApi().shareRequests.list.infiniteOptions(byCursor(TRAYS[tray])));
  const count = useOpenRequestCount();
  useRefreshOnFocus(requests.refetch);

  const header = (
    <>
      <TopBar root="wide" title={t('shareRequests.title')} />
      <BookTabs
        options={TRAY_NAMES.map((value) => ({
          value,
          label: t(`shareRequests.tray.${value}`),
          ...(value === 'waiting' && { count }),
        }))}
        value={tray}
        onChange={(value) => router.setParams({ tray: value })}
      />
    </>
  );
  const { box } = TRAYS[tray];

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        key={tray}
        query={requests}
        empty={
          <BlankSlate
            icon={Inbox}
            title={t(`shareRequests.empty.${tray}`)}
            text={t(`shareRequests.emptyHint.${box}`)}
          />
        }
      >
        {(request) => <RequestRow request={request} box={box} />}
      </PagedList>
    </Screen>
  );
}
