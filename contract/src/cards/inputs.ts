import { z } from 'zod';
import { Id, Instant, InstantInQuery, LongText, ShortText } from '../api/values';
import { CONTACT_FIELDS } from '../contact/fields';
import type { ContactField } from '../contact/fields';
import { tidy } from '../contact/plainText';
import { LIMITS } from '../limits';
import { MediaKey } from '../media/models';
import { distinctTags } from './filterKeys';
import { BOOKS, CARD_SOURCES, SHARE_SCOPES } from './models';

const eachField = <Value extends z.ZodType>(value: Value): Record<ContactField, Value> =>
  Object.fromEntries(CONTACT_FIELDS.map((field) => [field, value])) as Record<ContactField, Value>;

export const ContactInput = z.object(eachField(ShortText.nullish()));

const Tag = ShortText.overwrite((tag) => tidy(tag).replace(/^[#＃\s]+/, ''));

export const Tags = z.array(Tag.max(LIMITS.tagLength)).overwrite(distinctTags).max(LIMITS.tagsPerCard);

/** What a person can type on a card. */
export const CardContent = ContactInput.extend({ memo: LongText.nullish(), tags: Tags.optional() });
export type CardContent = z.infer<typeof CardContent>;

/** Lengths are checked entry by entry during the import, so that one long note does not refuse the rest. */
export const ImportedContact = z.object({
  ...eachField(z.string().nullish()),
  memo: z.string().nullish(),
  tags: z.array(z.string()).optional(),
  id: Id.optional(),
});

export const Sharing = z.object({ shareScope: z.enum(SHARE_SCOPES), sharedWith: z.array(Id).optional() });
export type Sharing = z.infer<typeof Sharing>;

export const NewCard = CardContent.extend({
  ...Sharing.shape,
  id: Id.optional(),
  source: z.enum(CARD_SOURCES),
  inMyBook: z.boolean().optional(),
  captureId: Id.optional(),
  imageKey: MediaKey.optional(),
  dupOfId: Id.optional(),
  updatedAt: Instant.optional().describe(
    'When it was saved on the device, so that edits made after that win',
  ),
});
export type NewCard = z.infer<typeof NewCard>;

export const CardEdit = CardContent.extend({
  ...Sharing.partial().shape,
  id: Id,
  updatedAt: Instant.describe('When the edit was made; the latest edit wins'),
  captureId: Id.optional().describe("Takes this capture's image, and finishes it"),
});
export type CardEdit = z.infer<typeof CardEdit>;

export const CardFilter = z.object({
  book: z.enum(BOOKS).default('my'),
  q: ShortText.optional(),
  companyName: ShortText.optional(),
  tag: Tag.optional(),
  ownerId: Id.optional(),
  from: InstantInQuery.optional().describe('Created at or after'),
  to: InstantInQuery.optional().describe('Created before'),
  canOpen: z.union([z.boolean(), z.stringbool()]).optional(),
});
export type CardFilter = z.infer<typeof CardFilter>;
