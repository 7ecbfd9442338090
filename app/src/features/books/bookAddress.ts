import { BOOKS, Id, LIMITS } from '@inyeon/contract';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { BOOK_ORDERS } from '../../services/cards/bookQuery';
import type { BookQuery } from '../../services/cards/bookQuery';

const orAbsent = <Value extends z.ZodType>(value: Value): z.ZodCatch<z.ZodOptional<Value>> =>
  value.optional().catch(undefined);

const Text = z.string().min(1).max(LIMITS.fieldLength);

/** What the card book shows, as it stands in the address. A part that makes no sense is left out. */
export const BookAddress = z.object({
  book: z.enum(BOOKS).catch('my'),
  order: z.enum(BOOK_ORDERS).catch('newest'),
  q: orAbsent(Text),
  company: orAbsent(Text),
  tag: orAbsent(Text),
  owner: orAbsent(Id),
  /** The first and the last day, in the viewer's time zone. */
  from: orAbsent(z.iso.date()),
  to: orAbsent(z.iso.date()),
  canOpen: orAbsent(z.literal('1')),
  card: orAbsent(Id),
});
export type BookAddress = z.infer<typeof BookAddress>;

export const NO_FILTERS = {
  company: undefined,
  tag: undefined,
  owner: undefined,
  from: undefined,
  to: undefined,
  canOpen: undefined,
} satisfies Partial<BookAddress>;

export const hasFilters = (address: BookAddress): boolean =>
  Object.entries(address).some(([part, value]) => part in NO_FILTERS && value !== undefined);

export function toBookQuery(address: BookAddress): BookQuery {
  const { book, order, q, company, tag, owner, from, to, canOpen } = address;
  return {
    book,
    order,
    q: q?.trim() || undefined,
    companyName: company,
    tag,
    ownerId: owner,
    from: from && parseISO(from).toISOString(),
    to: to && addDays(parseISO(to), 1).toISOString(),
    canOpen: canOpen && true,
  };
}
