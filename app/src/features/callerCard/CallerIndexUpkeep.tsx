import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useConnection } from '../../services/api/hooks';
import type { CallerCard } from '../../services/callerCard/callerCard';
import { CallerSync } from '../../services/callerCard/callerSync';
import { useSession } from '../../services/session/useSession';
import { useCallerCardSetting } from './useCallerCardSetting';

const UPDATE_EVERY_MS = 5 * 60_000;

/** Updates the index whenever cards are refreshed, and empties it with the setting or the session. */
export function CallerIndexUpkeep({ callerCard }: { callerCard: CallerCard }): null {
  const session = useSession();
  const { api, client } = useConnection();
  const [on] = useCallerCardSetting();
  const [sync] = useState(() => new CallerSync(callerCard, session.deviceStorage, client.callers.changes));

  useQuery({
    queryKey: api.callers.key(),
    queryFn: () => sync.update().then(() => null),
    enabled: on,
    refetchInterval: UPDATE_EVERY_MS,
  });
  useEffect(() => session.onEnd(() => sync.clear()), [session, sync]);
  useEffect(() => {
    if (!on) void sync.clear();
  }, [on, sync]);
  return null;
}
