import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useSession, useSessionState } from '../../services/session/useSession';
import { createStoredState } from '../../services/storage/storedState';
import { ErrorSlate } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { LinkedLegalText } from '../legal/LegalLinks';
import { CodeStep } from './CodeStep';
import { CompanyStep } from './CompanyStep';
import { HeldScreen } from './HeldScreen';
import { PhoneStep } from './PhoneStep';
import { PROGRESS, ProgressContext, useProgress } from './progress';

export function EntryFlow(): ReactNode {
  const session = useSession();
  const [progress] = useState(() => createStoredState(session.deviceStorage, PROGRESS));
  useEffect(() => session.onEnd(() => progress.setState(PROGRESS.initial)), [session, progress]);
  return (
    <ProgressContext value={progress}>
      <CurrentStep />
      <LinkedLegalText />
    </ProgressContext>
  );
}

function CurrentStep(): ReactNode {
  const { status, me } = useSessionState();
  const [{ sent }] = useProgress();
  if (status === 'unverified') return sent ? <CodeStep key={sent.expiresAt} sent={sent} /> : <PhoneStep />;
  if (status === 'suspended') return <HeldScreen standing="suspended" />;
  if (!me) return <FindingAccount />;
  if (!me.user) return <CompanyStep phone={me.phone} />;
  return <HeldScreen standing={me.user.status === 'pending' ? 'pending' : 'refused'} />;
}

function FindingAccount(): ReactNode {
  const session = useSession();
  const { error, refetch } = useQuery({
    queryKey: ['account'],
    queryFn: () => session.load().then(() => null),
    gcTime: 0,
  });
  return <Screen>{error ? <ErrorSlate error={error} onRetry={refetch} /> : <Loading />}</Screen>;
}
