import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { formatTime } from '../../i18n/dates';
import type { Hold } from '../../services/captures/standing';
import { useOutboxState } from '../../services/outbox/OutboxProvider';
import { useCutOff } from '../offline/hooks';

/** Why photos are not going out, and under the hourly limit the `time` (HH:MM) by which they will. */
export function useHold(): { hold: Hold; time: string } {
  const cutOff = useCutOff();
  const resumesAt = useOutboxState((state) => state.resumesAt);
  if (cutOff || !resumesAt) return { hold: cutOff ? 'offline' : null, time: '' };
  return { hold: 'limit', time: formatTime(roundToNearestMinutes(resumesAt, { roundingMethod: 'ceil' })) };
}
