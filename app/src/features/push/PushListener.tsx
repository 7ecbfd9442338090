import { useEffect, useEffectEvent } from 'react';
import type { PushChannel, PushMessage } from '../../services/push/pushChannel';
import { useMe } from '../../services/session/useMe';
import { useRefreshPosts } from '../boards/boardQueries';
import { useNotifier } from './useNotifier';

/** Announces the member's new posts, and brings Home and the boards up to date. */
export function PushListener({ channel }: { channel: PushChannel }): null {
  const userId = useMe().user.id;
  const notify = useNotifier();
  const refresh = useRefreshPosts();
  const receive = useEffectEvent((message: PushMessage) => {
    void refresh();
    notify(message);
  });

  useEffect(() => channel.onMessage(receive), [channel]);
  useEffect(() => channel.subscribe(userId), [channel, userId]);
  return null;
}
