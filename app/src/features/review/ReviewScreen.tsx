import { isApiError } from '@inyeon/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../navigation/useGoBack';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useCapture } from '../captures/useCapture';
import { useNextCapture } from '../captures/useNextCapture';
import { CaptureReview } from './CaptureReview';
import type { Onward } from './CaptureReview';
import { NothingToReview } from './NothingToReview';

/** With `?next=1`, finishing one capture leads to the next in the queue. */
export function ReviewScreen(): ReactNode {
  const { id, next } = useLocalSearchParams<{ id: string; next?: string }>();
  const goBack = useGoBack('/');
  return next ? <ReviewInRun key={id} id={id} /> : <Review key={id} id={id} onDone={goBack} />;
}

function ReviewInRun({ id }: { id: string }): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const run = useNextCapture(id);
  return (
    <Review
      id={id}
      run={run}
      onDone={() => (run.nextId ? router.replace(`/review/${run.nextId}?next=1`) : goBack())}
    />
  );
}

function Review({ id, ...onward }: { id: string } & Onward): ReactNode {
  const { t } = useTranslation();
  const { capture, error, refetch } = useCapture(id);
  // A save marks the capture saved before the server has answered, and the form has to outlast a refusal.
  const [unsaved, setUnsaved] = useState<typeof capture>();
  if (capture && capture.state !== 'saved' && capture !== unsaved) setUnsaved(capture);

  if (unsaved) return <CaptureReview capture={unsaved} {...onward} />;
  return (
    <Screen header={<TopBar title={t('review.title')} />}>
      {isApiError(error, 'not_found') ? (
        <NothingToReview />
      ) : (
        <QueryState query={{ data: capture, error, refetch }}>{() => <NothingToReview />}</QueryState>
      )}
    </Screen>
  );
}
