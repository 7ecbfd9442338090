import { z } from 'zod';
import { route } from '../api/route';
import { ById, Done, Id, PageQuery, ShortText, pageOf } from '../api/values';
import { CONTACT_FIELDS } from '../contact/fields';
import { LIMITS } from '../limits';
import { CardEdit, CardFilter, ContactInput, ImportedContact, NewCard, Sharing, Tags } from './inputs';
import {
  BOOKS,
  Candidate,
  Card,
  HistoryEntry,
  ImportSummary,
  LedgerEntry,
  SHARE_SCOPES,
  SeenCard,
  ShareRequest,
} from './models';

/** A choice in the duplicate panel names the capture that it settles. */
const ForCapture = ById.extend({ captureId: Id.optional() });
const Selection = z.object({ ids: z.array(Id).min(1).max(LIMITS.selectedCards) });
const CommaSeparatedIds = z
  .string()
  .default('')
  .transform((ids) => ids.split(',').filter(Boolean))
  .pipe(z.array(Id));
const Changed = z.object({ ids: z.array(Id) });

const cards = {
  list: route('member', 'GET', '/cards', 'A page of a card book')
    .input(CardFilter.extend({ ...PageQuery.shape, order: z.enum(['newest', 'name']).default('newest') }))
    .output(pageOf(SeenCard)),
  counts: route('member', 'GET', '/cards/counts', 'How many cards each book holds').output(
    z.record(z.enum(BOOKS), z.int()),
  ),
  filterValues: route('member', 'GET', '/cards/filter-values', 'The commonest companies or tags in a book')
    .input(CardFilter.pick({ book: true, q: true }).extend({ of: z.enum(['companyName', 'tag']) }))
    .output(pageOf(z.object({ value: z.string(), count: z.int() }))),
  checkAccess: route('member', 'POST', '/cards/access', 'Which of these cards I can no longer open')
    .input(Selection)
    .output(z.object({ locked: z.array(Id), gone: z.array(Id) })),
  findDuplicates: route('member', 'POST', '/cards/duplicates', "The company's cards that match these details")
    .input(ContactInput.extend({ exceptId: Id.optional() }))
    .output(z.object({ candidates: z.array(Candidate) })),
  create: route(
    'member',
    'POST',
    '/cards',
    'Save a card; 409 with the candidates if it has a match and no dupOfId',
  )
    .input(NewCard)
    .output(Card),
  importContacts: route('member', 'POST', '/cards/contacts', 'Save phone contacts as cards')
    .input(
      Sharing.extend({
        contacts: z.array(ImportedContact).max(LIMITS.importContacts),
      }),
    )
    .output(ImportSummary),
  get: route('member', 'GET', '/cards/{id}', 'A card, in full or locked').input(ById).output(SeenCard),
  edit: route('member', 'PATCH', '/cards/{id}', 'Change the fields that are sent')
    .input(CardEdit)
    .output(Card.extend({ lostFields: z.array(z.string()) })),
  delete: route('member', 'DELETE', '/cards/{id}', 'Hide a card now, and erase it after 30 days')
    .input(ById)
    .output(Card),
  history: route('member', 'GET', '/cards/{id}/history', 'Replaced values and edits that lost')
    .input(PageQuery.extend(ById.shape))
    .output(pageOf(HistoryEntry)),
  share: route('member', 'PUT', '/cards/{id}/sharing', 'Set the scope and, if sent, the share list')
    .input(ForCapture.extend(Sharing.shape))
    .output(Card),
  bookmark: route('member', 'PUT', '/cards/{id}/bookmark', 'Put a visible card in My, or take it out')
    .input(ForCapture.extend({ inMyBook: z.boolean() }))
    .output(Card),
  email: route('member', 'POST', '/cards/{id}/email', 'E-mail the chosen fields, with a vCard')
    .input(
      ById.extend({ to: ShortText, fields: z.array(z.enum(CONTACT_FIELDS)), language: z.enum(['ko', 'en']) }),
    )
    .output(Done),
  shareMany: route('member', 'POST', '/cards/share', 'Set the scope of my cards, adding to their share lists')
    .input(Selection.extend(Sharing.shape))
    .output(Changed),
  tagMany: route('member', 'POST', '/cards/tag', 'Add tags to my cards')
    .input(Selection.extend({ tags: Tags }))
    .output(Changed),
  deleteMany: route('member', 'POST', '/cards/delete', 'Delete my cards').input(Selection).output(Changed),
  restoreMany: route('member', 'POST', '/cards/restore', 'Undo the deletion of my cards')
    .input(Selection)
    .output(Changed),
};

const shareRequests = {
  create: route('member', 'POST', '/cards/{id}/share-requests', 'Ask for a locked card')
    .input(ForCapture)
    .output(ShareRequest),
  list: route('member', 'GET', '/share-requests', 'Requests for me to decide, or those that I sent')
    .input(
      PageQuery.extend({
        box: z.enum(['received', 'sent']).default('received'),
        open: z.boolean().optional(),
      }),
    )
    .output(pageOf(ShareRequest)),
  countOpen: route('member', 'GET', '/share-requests/open-count', 'How many requests wait for me').output(
    z.object({ count: z.int() }),
  ),
  decide: route(
    'member',
    'PATCH',
    '/share-requests/{id}',
    "Approve or refuse, as the card's owner or an admin",
  )
    .input(ById.extend({ state: z.enum(['approved', 'refused']) }))
    .output(ShareRequest),
};

const points = {
  ledger: route('member', 'GET', '/points', 'My balance and its ledger')
    .input(PageQuery)
    .output(pageOf(LedgerEntry).extend({ balance: z.int() })),
};

export const cardRoutes = { cards, shareRequests, points };

export const cardFileRoutes = {
  importCards: route('member', 'POST', '/cards/import', 'Save the contacts of a .vcf file as cards')
    .input(
      z.object({
        file: z.file(),
        shareScope: z.enum(SHARE_SCOPES).default('private'),
        sharedWith: CommaSeparatedIds,
      }),
    )
    .output(ImportSummary),
  exportCards: route('member', 'GET', '/cards/export.xlsx', 'A book as a workbook, without its locked cards')
    .input(CardFilter)
    .output(z.file()),
};
