import { z } from 'zod';
import { tidy } from '../contact/plainText';
import { LIMITS } from '../limits';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

const text = (limit: number): z.ZodString =>
  z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').normalize('NFC').trim())
    .max(limit);

export const Id = z.guid().toLowerCase();
export const Instant = z.iso.datetime({
  offset: true,
  error: 'Give a time with its zone, such as 2027-01-07T00:00:00+09:00',
});
/** In a query, the + of an offset arrives as a space unless it was escaped. */
export const InstantInQuery = z
  .string()
  .overwrite((value) => value.replace(/ (?=\d\d:\d\d$)/, '+'))
  .check(Instant);
export const ShortText = text(LIMITS.fieldLength);
export const LongText = text(LIMITS.longTextLength);
export const RequiredText = ShortText.overwrite(tidy).min(1);

export const ById = z.object({ id: Id });
export const Done = z.object({});

export const PageQuery = z.object({
  cursor: ShortText.optional(),
  limit: z.int().min(1).max(LIMITS.pageSize).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
