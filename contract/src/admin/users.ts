import { z } from 'zod';
import { Id, Instant, PageQuery, RequiredText, ShortText } from '../api/values';
import { ROLES, USER_STATUSES, User } from '../company/models';

export const ManagedUser = User.extend({
  createdAt: Instant,
  cardCount: z.int(),
  isSeat: z.boolean().describe('A headquarters admin, whom the affiliate cannot change'),
});
export type ManagedUser = z.infer<typeof ManagedUser>;

export const UserQuery = PageQuery.extend({
  status: z.enum(USER_STATUSES).optional(),
  q: ShortText.optional().describe('Part of a name or a phone number'),
  order: z.enum(['name', 'points']).default('name'),
});
export type UserQuery = z.infer<typeof UserQuery>;

export const UserChange = z.object({
  status: z.enum(['active', 'suspended', 'refused']).optional(),
  role: z.enum(ROLES).optional(),
  teamId: Id.nullish(),
});
export type UserChange = z.infer<typeof UserChange>;

export const TeamInput = z.object({ name: RequiredText, leadUserId: Id.nullish() });
export type TeamInput = z.infer<typeof TeamInput>;
