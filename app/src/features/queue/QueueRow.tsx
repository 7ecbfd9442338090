import { useRouter } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnread } from '../../services/captures/captures';
import type { Capture } from '../../services/captures/captures';
import { standingOf } from '../../services/captures/standing';
import type { UnreadStanding } from '../../services/captures/standing';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import { Button } from '../../ui/Button';
import { dotted } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { CaptureThumbnail } from '../captures/CaptureImage';
import { useHold } from '../captures/useHold';
import { useRetryCapture } from '../captures/useRetryCapture';
import { DiscardButton } from './DiscardButton';
import { StandingTag } from './StandingTag';

interface QueueRowProps {
  capture: Capture;
  place: number;
  /** Offers Discard in place of the state. */
  discarding: boolean;
}

export const QueueRow = memo(function QueueRow({ capture, place, discarding }: QueueRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const outbox = useOutbox();
  const { id, state, error, fields, cardId } = capture;
  const standing = standingOf(capture, useHold().hold);
  const name = fields.name || fields.companyName || t('capture.queue.photo', { place });
  const discardable = discarding && state !== 'saved';

  return (
    <View role="group" aria-label={name} className="flex-row items-center gap-2 border-b border-well">
      <Touch
        className="flex-1 flex-row items-center gap-3 py-3"
        onPress={() => router.push(state === 'saved' ? `/cards/${cardId}` : `/review/${id}`)}
      >
        <CaptureThumbnail capture={capture} className="h-11 w-[72px]" />
        <View className="flex-1 gap-0.5">
          <Text variant="lead" numberOfLines={1}>
            {name}
          </Text>
          <Detail capture={capture} />
        </View>
        {!discardable && !error && <StandingTag standing={standing} unsure={capture.unsure.length} />}
      </Touch>
      {discardable ? (
        <DiscardButton
          name={name}
          warning={t('capture.queue.discardText')}
          onDiscard={() => outbox.enqueue({ kind: 'discard', input: { id } })}
        />
      ) : (
        error && <RetryButton id={id} />
      )}
    </View>
  );
});

function Detail({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { hold, time } = useHold();
  const { error, fields } = capture;
  const text = isUnread(capture)
    ? t(`capture.details.${standingOf(capture, hold) as UnreadStanding}`, { time })
    : dotted(error && t(`capture.failures.${error}`), fields.name && fields.companyName, fields.title);
  if (!text) return null;
  return (
    <Text variant="small" weight={400} tone={error ? 'bad' : 'fg-soft'} numberOfLines={error ? 2 : 1}>
      {text}
    </Text>
  );
}

function RetryButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { retry, busy } = useRetryCapture(id);
  return (
    <Button small kind="outline" icon={RotateCw} label={t('common.retry')} busy={busy} onPress={retry} />
  );
}
