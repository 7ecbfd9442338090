import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../ui/useSnack';
import { noteDelivery } from '../captures/captureCache';
import { refreshCards } from '../cards/refreshCards';
import { useSession } from '../session/useSession';
import { useUserStorage } from '../storage/hooks';
import type { Outbox } from './outbox';
import type { Delivery } from './tasks';

/** While more is going out, lists are fetched anew only after this long without a reply. */
const LULL_MS = 500;

/** Brings the screens up to date with what the outbox has sent, and tells the user of an edit that lost. */
export function useReplies(outbox: Outbox): void {
  const { t } = useTranslation();
  const router = useRouter();
  const snack = useSnack();
  const session = useSession();
  const queryClient = useQueryClient();
  const { cache } = useUserStorage();

  const tellIfLost = useEffectEvent(({ kind, item, reply }: Delivery) => {
    if (kind !== 'edit' || reply.lostFields.length === 0) return;
    snack.show({
      kind: 'bad',
      title: t('capture.outbox.editLost', { name: item.name }),
      text: t('capture.outbox.editLostHint'),
      action: { label: t('capture.outbox.openCard'), onPress: () => router.push(`/cards/${reply.id}`) },
    });
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refresh = (): unknown => Promise.all([refreshCards(queryClient), session.refresh()]);
    const stop = outbox.onSent((delivery) => {
      noteDelivery(queryClient, cache, delivery);
      tellIfLost(delivery);
      if (delivery.kind === 'capture') return;
      clearTimeout(timer);
      const going = outbox.state
        .getState()
        .items.filter(({ kind, refusal }) => kind !== 'capture' && !refusal);
      if (going.length > 1) timer = setTimeout(refresh, LULL_MS);
      else refresh();
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [outbox, queryClient, cache, session]);
}
