import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Capture } from '../../services/captures/captures';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { TopBar } from '../../ui/TopBar';
import { useCaptureImage } from '../captures/CaptureImage';
import { CaptureProgress } from '../captures/CaptureProgress';
import type { useNextCapture } from '../captures/useNextCapture';
import { useCardForm } from '../cardForm/useCardForm';
import { NewCardForm } from './NewCardForm';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useReadingIsDue } from './useReadingIsDue';

export interface Onward {
  /** Its place in the queue, when the queue is being gone through card by card. */
  run?: ReturnType<typeof useNextCapture>;
  onDone: () => void;
}

/** A capture in any state short of saved. One that is unread or failed can be typed from its photo. */
export function CaptureReview({ capture, run, onDone }: { capture: Capture } & Onward): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const outbox = useOutbox();
  const { canCapture } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const form = useCardForm(capture.id, capture.fields);
  const photo = useCaptureImage(capture);
  const isReadingDue = useReadingIsDue(capture);
  const image = capture.onDevice ? { imageUri: photo?.uri } : { imageKey: capture.imageKey };

  async function discard(mustAsk: boolean, leave: () => void): Promise<void> {
    if (mustAsk && !(await confirmDiscard())) return;
    outbox.enqueue({ kind: 'discard', input: { id: capture.id } });
    form.finish();
    leave();
  }

  const drop = (): void => void discard(true, onDone);
  const retake = (): void =>
    void discard(Object.keys(form.changes()).length > 0, () => router.replace('/capture'));
  const header = run ? (
    <TopBar title={run.position > 0 ? t('review.titleInRun', run) : t('review.title')}>
      {run.nextId && <Button kind="text" small label={t('review.skip')} onPress={onDone} />}
    </TopBar>
  ) : (
    <TopBar title={t('review.title')}>
      {canCapture && <Button kind="text" small label={t('review.retake')} onPress={retake} />}
    </TopBar>
  );

  return (
    <NewCardForm
      header={header}
      form={form}
      card={{ source: capture.source, captureId: capture.id, candidates: capture.duplicates, image }}
      photo={photo}
      reading={capture}
      isReadingDue={isReadingDue}
      saveLabel={run?.nextId ? t('review.saveAndNext') : undefined}
      onDiscard={drop}
      onDone={onDone}
    >
      <CaptureProgress capture={capture} />
      {capture.shareRequest && <Notice text={t(`review.request.${capture.shareRequest}`)} />}
      {capture.repeatOfId && (
        <Notice
          icon={Copy}
          text={t('review.repeat')}
          action={{ label: t('review.discard.confirm'), onPress: drop }}
        />
      )}
    </NewCardForm>
  );
}
