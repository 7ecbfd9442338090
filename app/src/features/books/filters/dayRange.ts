import { plain } from '@inyeon/contract';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

/** The first and the last day, as 2027-01-07. Either end may be open. */
export interface DayRange {
  from?: string;
  to?: string;
}

const asDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

const FIRST_DAYS = {
  today: (now: Date) => now,
  week: (now: Date) => subDays(now, 6),
  month: (now: Date) => startOfMonth(now),
  year: (now: Date) => startOfYear(now),
};

export type Period = keyof typeof FIRST_DAYS;
export const PERIODS = Object.keys(FIRST_DAYS) as Period[];

export const daysOf = (period: Period, now = new Date()): DayRange => ({
  from: asDay(FIRST_DAYS[period](now)),
  to: asDay(now),
});

export const periodOf = ({ from, to }: DayRange): Period | undefined =>
  PERIODS.find((period) => daysOf(period).from === from && daysOf(period).to === to);

/** Reads a day typed year first, such as 20270107, 2027.1.7 or 2027년 1월 7일. */
export function readDay(text: string): string | null {
  const parts = /^(\d{4})(?:(\d\d)(\d\d)|\D+(\d\d?)\D+(\d\d?)\D*)$/.exec(plain(text));
  if (!parts) return null;
  const [year = 0, month = 0, day = 0] = parts.slice(1).filter(Boolean).map(Number);
  return isExists(year, month - 1, day) ? asDay(new Date(year, month - 1, day)) : null;
}
