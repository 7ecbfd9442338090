import { z } from 'zod';
import { Id, Instant } from '../api/values';

export const ROLES = ['member', 'lead', 'admin', 'hqAdmin'] as const;
export type Role = (typeof ROLES)[number];
export const ADMIN_ROLES: readonly Role[] = ['admin', 'hqAdmin'];

export const isAdmin = (user: { role: Role }): boolean => ADMIN_ROLES.includes(user.role);

/** Someone who has `left` stays on record, without a phone number, as the owner of their cards. */
export const USER_STATUSES = ['pending', 'active', 'suspended', 'refused', 'left'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const Company = z.object({
  id: Id,
  bizNo: z.string(),
  name: z.string(),
  parentId: Id.nullable(),
  logoUrl: z.string().nullable(),
  bgUrl: z.string().nullable(),
  introText: z.string().nullable(),
  pointsPerNewCard: z.int(),
  createdAt: Instant,
});
export type Company = z.infer<typeof Company>;

/** One person's membership of one company. */
export const User = z.object({
  id: Id,
  companyId: Id,
  teamId: Id.nullable(),
  name: z.string(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  status: z.enum(USER_STATUSES),
  points: z.int(),
});
export type User = z.infer<typeof User>;

export const Team = z.object({ id: Id, companyId: Id, name: z.string(), leadUserId: Id.nullable() });
export type Team = z.infer<typeof Team>;

export const Colleague = User.pick({ id: true, teamId: true, name: true, phone: true, role: true });
export type Colleague = z.infer<typeof Colleague>;

export const Staff = z.object({ people: z.array(Colleague), teams: z.array(Team) });
export type Staff = z.infer<typeof Staff>;
