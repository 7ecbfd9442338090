import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '../api/hooks';
import { openPhotoStore } from '../photos/openPhotoStore';
import { PhotoIntake } from '../photos/photoIntake';
import { provided } from '../provided';
import { useMe } from '../session/useMe';
import { useSession } from '../session/useSession';
import { useUserStorage } from '../storage/hooks';
import { openOutbox } from './openOutbox';
import type { Outbox, OutboxState } from './outbox';
import type { OutboxItem } from './tasks';
import { useReplies } from './useReplies';

const OutboxContext = createContext<{ outbox: Outbox; intake: PhotoIntake } | null>(null);

export const useOutbox = (): Outbox => provided(use(OutboxContext)).outbox;

export const usePhotoIntake = (): PhotoIntake => provided(use(OutboxContext)).intake;

export function useOutboxState<Part>(select: (state: OutboxState) => Part): Part {
  return useStore(useOutbox().state, select);
}

/** All that the server does not have yet, oldest first, refused items included. */
export const useUnsent = (): readonly OutboxItem[] => useOutboxState(({ items }) => items);

export function OutboxProvider({ children }: { children: ReactNode }): ReactNode {
  const { user } = useMe();
  const session = useSession();
  const connection = useConnection();
  const { work } = useUserStorage();
  const [parts] = useState(() => {
    const photos = openPhotoStore(user.id);
    const outbox = openOutbox(work, photos, connection);
    return { outbox, intake: new PhotoIntake(photos, outbox) };
  });
  const { outbox, intake } = parts;

  useReplies(outbox);
  useEffect(() => {
    const retryIf = (due: boolean): void => void (due && outbox.retryNow());
    const stops = [
      () => outbox.stop(),
      intake.start(),
      onlineManager.subscribe(retryIf),
      focusManager.subscribe(retryIf),
      session.onEnd((ending) => {
        outbox.stop();
        return ending === 'deleted' ? intake.eraseAll() : intake.eraseSent();
      }),
    ];
    outbox.start();
    return () => stops.forEach((stop) => stop());
  }, [outbox, intake, session]);

  return <OutboxContext value={parts}>{children}</OutboxContext>;
}
