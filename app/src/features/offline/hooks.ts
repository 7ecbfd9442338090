import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useOnline } from '../../services/connectivity';
import { useOutboxState } from '../../services/outbox/OutboxProvider';
import { needsAttention } from '../../services/outbox/tasks';
import type { RefusedItem } from '../../services/outbox/tasks';

/** The server does not answer, or answers what we send with a fault. */
export function useCutOff(): boolean {
  const online = useOnline();
  return useOutboxState(({ stalled }) => stalled) || !online;
}

/** How many photos, cards and edits exist only on this device. */
export const useUnsentCount = (): number =>
  useOutboxState(({ items }) => items.filter(({ kind }) => kind !== 'discard').length);

export const useRefused = (): RefusedItem[] =>
  useOutboxState(useShallow(({ items }) => items.filter(needsAttention)));

export function useSignOutWarning(): string | undefined {
  const { t } = useTranslation();
  const count = useUnsentCount();
  return count > 0 ? t('capture.outbox.signOutWarning', { count }) : undefined;
}
