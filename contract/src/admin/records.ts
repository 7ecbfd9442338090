import { z } from 'zod';
import { Id, Instant } from '../api/values';
import { BOOKS } from '../cards/models';
import { ROLES } from '../company/models';

export const RECORD_ACTIONS = [
  'cards_exported',
  'memos_exported',
  'user_approved',
  'user_refused',
  'user_suspended',
  'user_reinstated',
  'role_changed',
  'team_changed',
  'cards_handed_over',
  'team_created',
  'team_deleted',
  'lead_changed',
  'points_rule_changed',
  'api_key_created',
  'api_key_revoked',
  'affiliate_created',
] as const;
export type RecordAction = (typeof RECORD_ACTIONS)[number];

/** Names are kept as they were at the time, so that an entry still reads right after a rename or a deletion. */
export const RecordDetails = z
  .object({
    subject: z.string().describe('The person, team, key or affiliate acted on'),
    target: z.string().nullable().describe('The new team, lead or owner'),
    role: z.enum(ROLES),
    count: z.int().describe('Cards, memos or points'),
    book: z.enum(BOOKS).describe('Absent from an export of all cards'),
  })
  .partial();
export type RecordDetails = z.infer<typeof RecordDetails>;

export const RecordEntry = z.object({
  id: Id,
  actorId: Id,
  actorName: z.string(),
  action: z.enum(RECORD_ACTIONS),
  details: RecordDetails,
  createdAt: Instant,
});
export type RecordEntry = z.infer<typeof RecordEntry>;
