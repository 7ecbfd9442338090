import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

type Moment = Date | string | number;

/** 2027-01-07, in the viewer's time zone like the rest. */
export const formatDay = (moment: Moment): string => lightFormat(moment, 'yyyy-MM-dd');

export const formatTime = (moment: Moment): string => lightFormat(moment, 'HH:mm');

export const formatDayAndTime = (moment: Moment): string => `${formatDay(moment)} ${formatTime(moment)}`;

/** "Today", "Yesterday", or the day. */
export function formatRecentDay(moment: Moment, t: TFunction, now: Moment = Date.now()): string {
  return (
    [t('common.time.today'), t('common.time.yesterday')][differenceInCalendarDays(now, moment)] ??
    formatDay(moment)
  );
}

/** "10 min ago" or "3 h ago" within today, then as `formatRecentDay`. */
export function formatAgo(moment: Moment, t: TFunction, now: Moment = Date.now()): string {
  const minutes = differenceInMinutes(now, moment);
  if (minutes < 1) return t('common.time.justNow');
  if (minutes < 60) return t('common.time.minutesAgo', { minutes });
  if (differenceInCalendarDays(now, moment) > 0) return formatRecentDay(moment, t, now);
  return t('common.time.hoursAgo', { hours: Math.floor(minutes / 60) });
}
