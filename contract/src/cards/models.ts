import { z } from 'zod';
import { Id, Instant } from '../api/values';
import { MediaKey } from '../media/models';

export const SHARE_SCOPES = ['private', 'lead', 'team', 'company', 'custom'] as const;
export type ShareScope = (typeof SHARE_SCOPES)[number];

export const CARD_SOURCES = ['camera', 'gallery', 'contacts', 'manual', 'exchange'] as const;
export type CardSource = (typeof CARD_SOURCES)[number];

export const BOOKS = ['my', 'team', 'company'] as const;
export type Book = (typeof BOOKS)[number];

export const REQUEST_STATES = ['open', 'approved', 'refused'] as const;

const optional = z.string().nullable();

/** A person's details as stored. One of `name` and `companyName` may be empty. */
export const Contact = z.object({
  name: z.string(),
  companyName: z.string(),
  dept: optional,
  title: optional,
  mobile: optional,
  email: optional,
  phone: optional,
  fax: optional,
  address: optional,
  web: optional,
});
export type Contact = z.infer<typeof Contact>;

export const Card = z.object({
  id: Id,
  locked: z.literal(false),
  companyId: Id,
  ownerId: Id,
  ownerName: z.string(),
  ...Contact.shape,
  memo: optional,
  tags: z.array(z.string()),
  imageKey: MediaKey.nullable(),
  photoKey: MediaKey.nullable().describe('The uncropped photo, for the owner alone'),
  source: z.enum(CARD_SOURCES),
  shareScope: z.enum(SHARE_SCOPES),
  sharedWith: z.array(Id),
  inMyBook: z.boolean(),
  dupOfId: Id.nullable(),
  createdAt: Instant,
  updatedAt: Instant,
});
export type Card = z.infer<typeof Card>;

export const LockedCard = z.object({
  id: Id,
  locked: z.literal(true),
  name: z.string(),
  companyName: z.string(),
  requested: z.boolean(),
});
export type LockedCard = z.infer<typeof LockedCard>;

/** A card as one viewer may see it. */
export const SeenCard = z.discriminatedUnion('locked', [Card, LockedCard]);
export type SeenCard = z.infer<typeof SeenCard>;

export const MATCH_REASONS = ['mobile', 'email', 'nameAndCompany'] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

// A locked candidate never admits that its number or e-mail address matched.
const match = { reasons: z.array(z.enum(MATCH_REASONS)) };
export const Candidate = z.discriminatedUnion('locked', [Card.extend(match), LockedCard.extend(match)]);
export type Candidate = z.infer<typeof Candidate>;

export const ShareRequest = z.object({
  id: Id,
  cardId: Id,
  card: z.object({ name: z.string(), companyName: z.string() }),
  requesterId: Id,
  requesterName: z.string(),
  state: z.enum(REQUEST_STATES),
  createdAt: Instant,
});
export type ShareRequest = z.infer<typeof ShareRequest>;

const HistoryValue = z.union([z.string(), z.array(z.string())]).nullable();

export const HistoryEntry = z.object({
  id: Id,
  editorName: z.string(),
  editedAt: Instant,
  lost: z.boolean().describe('A later edit had already changed these fields, so this one was not applied'),
  changes: z.array(z.object({ field: z.string(), from: HistoryValue, to: HistoryValue })),
});
export type HistoryEntry = z.infer<typeof HistoryEntry>;

export const LedgerEntry = z.object({
  id: Id,
  userId: Id,
  cardId: Id,
  cardName: z.string(),
  amount: z.int(),
  createdAt: Instant,
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

const ImportedEntry = z.object({ index: z.int(), name: z.string() });

export const ImportSummary = z.object({
  created: z.array(ImportedEntry.extend({ id: Id })),
  duplicates: z.array(
    ImportedEntry.extend({ contact: Contact.extend({ memo: optional }), candidates: z.array(Candidate) }),
  ),
  failed: z.array(ImportedEntry.extend({ reason: z.enum(['name_required', 'too_long', 'unreadable']) })),
});
export type ImportSummary = z.infer<typeof ImportSummary>;
