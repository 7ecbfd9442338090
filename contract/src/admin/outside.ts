import { z } from 'zod';
import { Id, Instant } from '../api/values';
import { Card } from '../cards/models';

export const ApiKey = z.object({
  id: Id,
  label: z.string(),
  ending: z.string().describe("The key's last four characters"),
  revoked: z.boolean(),
  createdAt: Instant,
});
export type ApiKey = z.infer<typeof ApiKey>;

export const CardChange = z.discriminatedUnion('deleted', [
  Card.omit({ locked: true, imageKey: true, photoKey: true, inMyBook: true, sharedWith: true }).extend({
    deleted: z.literal(false),
  }),
  z.object({ id: Id, deleted: z.literal(true) }),
]);
export type CardChange = z.infer<typeof CardChange>;

export const CardChanges = z.object({
  items: z.array(CardChange),
  nextCursor: z.string().nullable().describe('Null at the end of the list'),
  resumeCursor: z.string().describe('Store it, and pass it as `cursor` later to get what has changed since'),
});
export type CardChanges = z.infer<typeof CardChanges>;
