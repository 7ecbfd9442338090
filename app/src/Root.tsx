import type { ReactNode } from 'react';
import { DeviceScope } from './DeviceScope';
import { EntryFlow } from './features/entry/EntryFlow';
import { MemberLayout } from './navigation/MemberLayout';
import { CardCacheProvider } from './services/cards/CardCacheProvider';
import { OutboxProvider } from './services/outbox/OutboxProvider';
import { MemberScope } from './services/session/MemberScope';
import { isMember } from './services/session/useMe';
import { useSessionState } from './services/session/useSession';
import { Upkeep } from './Upkeep';

export function Root(): ReactNode {
  return (
    <DeviceScope>
      <Gate />
    </DeviceScope>
  );
}

/** The entry stands in for whatever address was opened, so a deep link is still there once it is passed. */
function Gate(): ReactNode {
  const { me } = useSessionState();
  if (!isMember(me)) return <EntryFlow />;
  return (
    <MemberScope key={me.user.id} me={me}>
      <OutboxProvider>
        <CardCacheProvider>
          <MemberLayout />
          <Upkeep />
        </CardCacheProvider>
      </OutboxProvider>
    </MemberScope>
  );
}
