import { Card } from '@inyeon/contract';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useConnection } from '../api/hooks';
import { useOutbox, useOutboxState } from '../outbox/OutboxProvider';
import { isCardTask } from '../outbox/tasks';
import { provided } from '../provided';
import { useMe } from '../session/useMe';
import { useSession } from '../session/useSession';
import { useUserStorage } from '../storage/hooks';
import { CardCache } from './cardCache';
import { imageFiles } from './imageFiles';
import { unsentCards } from './unsentCards';
import type { UnsentCards } from './unsentCards';
import { useCacheUpkeep } from './useCacheUpkeep';

const CacheContext = createContext<CardCache | null>(null);
const UnsentContext = createContext<UnsentCards | null>(null);

export const useCardCache = (): CardCache => provided(use(CacheContext));
export const useUnsentCards = (): UnsentCards => provided(use(UnsentContext));

export function CardCacheProvider({ children }: { children: ReactNode }): ReactNode {
  const { user } = useMe();
  const session = useSession();
  const outbox = useOutbox();
  // Without the photos, or each shot would draw every open list of cards again.
  const waiting = useOutboxState(useShallow(({ items }) => items.filter(isCardTask)));
  const { fetchFile } = useConnection();
  const storage = useUserStorage().cache;
  const [cache] = useState(
    () =>
      new CardCache({
        storage,
        images: imageFiles,
        downloadImage: (key) => fetchFile('downloadMedia', { key }),
      }),
  );
  const unsent = useMemo(() => unsentCards(waiting, user), [waiting, user]);

  useCacheUpkeep(cache);
  useEffect(() => session.onEnd(() => cache.erase()), [session, cache]);
  useEffect(
    () =>
      outbox.onSent(({ kind, reply }) => {
        if (kind === 'save' || kind === 'edit') cache.keep([Card.parse(reply)]);
      }),
    [outbox, cache],
  );

  return (
    <CacheContext value={cache}>
      <UnsentContext value={unsent}>{children}</UnsentContext>
    </CacheContext>
  );
}
