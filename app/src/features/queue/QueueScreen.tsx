import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextToReview } from '../../services/captures/captures';
import { tally } from '../../services/captures/standing';
import { useServices } from '../../services/services';
import { BlankSlate } from '../../ui/BlankSlate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { LimitNotice } from '../captures/LimitNotice';
import { useLiveCaptures } from '../captures/useCaptures';
import { NeedsAttention } from './NeedsAttention';
import { useRefused } from '../offline/hooks';
import { QueueRow } from './QueueRow';
import { QueueSummary } from './QueueSummary';
import { SaveAll } from './SaveAll';

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { canCapture } = useServices();
  const query = useLiveCaptures();
  const refused = useRefused();
  const [discarding, setDiscarding] = useState(false);
  const captures = query.data ?? [];
  const counts = tally(captures);
  const first = nextToReview(captures);
  const anyUnfinished = counts.saved < captures.length;
  const openCamera = (): void => router.push('/capture');

  const header = (
    <TopBar title={t('capture.queue.title')}>
      {anyUnfinished && (
        <IconButton
          role="switch"
          aria-checked={discarding}
          icon={Trash}
          tone={discarding ? 'bad' : 'fg'}
          label={t('capture.queue.discard')}
          className={discarding ? 'bg-bad-wash' : undefined}
          onPress={() => setDiscarding(!discarding)}
        />
      )}
      {canCapture && <IconButton icon={Camera} label={t('home.capture')} onPress={openCamera} />}
    </TopBar>
  );
  const footer = first && (
    <View className="flex-row flex-wrap gap-2">
      <SaveAll captures={captures} />
      <Button
        label={t('capture.queue.reviewInTurn', { total: counts.review })}
        className="grow"
        onPress={() => router.push(`/review/${first.id}?next=1`)}
      />
    </View>
  );
  const empty = (
    <BlankSlate
      title={t('capture.queue.empty')}
      text={t(`capture.queue.${canCapture ? 'emptyHint' : 'emptyHintPc'}`)}
    >
      {canCapture && <Button icon={Camera} label={t('home.capture')} onPress={openCamera} />}
    </BlankSlate>
  );
  const list = (
    <List
      data={captures}
      extraData={discarding}
      keyExtractor={({ id }) => id}
      onRefresh={query.refetch}
      renderItem={({ item, index }) => <QueueRow capture={item} place={index + 1} discarding={discarding} />}
      ListHeaderComponent={
        <View className="gap-2 pb-1">
          <NeedsAttention />
          {captures.length > 0 && <QueueSummary counts={counts} />}
          <LimitNotice />
        </View>
      }
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <QueryState query={query}>{() => (captures.length + refused.length > 0 ? list : empty)}</QueryState>
    </Screen>
  );
}
