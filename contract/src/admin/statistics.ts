import { z } from 'zod';
import { Id } from '../api/values';

export const STATISTICS_MONTHS = 12;

const Month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Give a month such as 2027-01');

export const StatisticsQuery = z.object({
  // PostgreSQL would read an offset such as +09 or UTC+9 with the opposite sign.
  timeZone: z
    .string()
    .regex(/^[a-z_]{1,30}(\/[\w+-]{1,30}){0,2}$/i, 'Give a time zone such as Asia/Seoul')
    .default('Asia/Seoul'),
  until: Month.optional().describe('The last of the twelve months; the present one if absent'),
});
export type StatisticsQuery = z.infer<typeof StatisticsQuery>;

const PerMonth = z.array(z.int());

export const Statistics = z.object({
  months: z.array(Month),
  totals: PerMonth,
  people: z.array(z.object({ id: Id, name: z.string(), counts: PerMonth, total: z.int() })),
});
export type Statistics = z.infer<typeof Statistics>;
