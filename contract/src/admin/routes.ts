import { z } from 'zod';
import { route } from '../api/route';
import { ById, Done, Id, PageQuery, ShortText, pageOf } from '../api/values';
import { CardFilter } from '../cards/inputs';
import { Card } from '../cards/models';
import { Company, Team, USER_STATUSES, User } from '../company/models';
import { Me } from '../entry/models';
import { LIMITS } from '../limits';
import { MediaSize } from '../media/models';
import { AddOn, AddOnInput } from './addOns';
import { CompanyChange, GroupCompany, NewAffiliate } from './company';
import { ApiKey, CardChanges } from './outside';
import { RecordEntry } from './records';
import { Statistics, StatisticsQuery } from './statistics';
import { ManagedUser, TeamInput, UserChange, UserQuery } from './users';

const AllCardsFilter = CardFilter.omit({ book: true, canOpen: true });

const users = {
  list: route('admin', 'GET', '/admin/users', 'Staff, applicants and those who have left')
    .input(UserQuery)
    .output(pageOf(ManagedUser)),
  counts: route('admin', 'GET', '/admin/users/counts', 'How many users have each status').output(
    z.record(z.enum(USER_STATUSES), z.int()),
  ),
  get: route('admin', 'GET', '/admin/users/{id}', 'One user').input(ById).output(ManagedUser),
  approve: route('admin', 'POST', '/admin/users/approve', 'Approve those of these users who still wait')
    .input(z.object({ ids: z.array(Id).min(1).max(LIMITS.approvedAtOnce), teamId: Id.nullish() }))
    .output(z.object({ ids: z.array(Id) })),
  change: route('admin', 'PATCH', '/admin/users/{id}', "Change a user's status, role or team")
    .input(UserChange.extend(ById.shape))
    .output(User),
  handOver: route('admin', 'POST', '/admin/users/{id}/handover', "Give all of a user's cards to another")
    .input(ById.extend({ toUserId: Id }))
    .output(z.object({ count: z.int() })),
};

const teams = {
  create: route('admin', 'POST', '/admin/teams', 'Create a team; its lead moves into it')
    .input(TeamInput)
    .output(Team),
  change: route('admin', 'PATCH', '/admin/teams/{id}', 'Rename a team or change its lead')
    .input(TeamInput.partial().extend(ById.shape))
    .output(Team),
  delete: route('admin', 'DELETE', '/admin/teams/{id}', 'Delete a team, leaving its members in none')
    .input(ById)
    .output(Done),
};

const admin = {
  changeCompany: route('admin', 'PATCH', '/admin/company', 'Change the fields that are sent')
    .input(CompanyChange)
    .output(Company),
  statistics: route('admin', 'GET', '/admin/stats', 'Cards per employee per month')
    .input(StatisticsQuery)
    .output(Statistics),
  cards: route('admin', 'GET', '/admin/cards', "All of the company's cards, in full")
    .input(AllCardsFilter.extend(PageQuery.shape))
    .output(pageOf(Card)),
  memos: route('admin', 'GET', '/admin/memos', 'All cards that have a memo')
    .input(AllCardsFilter.extend(PageQuery.shape))
    .output(pageOf(Card)),
  records: route('admin', 'GET', '/admin/records', 'Exports and admin actions, newest first')
    .input(PageQuery)
    .output(pageOf(RecordEntry)),
};

const addOns = {
  list: route('member', 'GET', '/add-ons', "Home's tiles, in order").output(pageOf(AddOn)),
  create: route('admin', 'POST', '/admin/add-ons', 'Add a tile at the end').input(AddOnInput).output(AddOn),
  reorder: route('admin', 'PUT', '/admin/add-ons/order', 'Put these tiles first, in this order')
    .input(z.object({ ids: z.array(Id).max(LIMITS.addOns) }))
    .output(pageOf(AddOn)),
  replace: route('admin', 'PUT', '/admin/add-ons/{id}', 'Replace a tile, keeping its place')
    .input(AddOnInput.safeExtend(ById.shape))
    .output(AddOn),
  delete: route('admin', 'DELETE', '/admin/add-ons/{id}', 'Remove a tile').input(ById).output(Done),
};

const group = {
  list: route('hqAdmin', 'GET', '/admin/group', 'The headquarters, then its affiliates').output(
    pageOf(GroupCompany),
  ),
  createAffiliate: route('hqAdmin', 'POST', '/admin/affiliates', 'Create a company under the headquarters')
    .input(NewAffiliate)
    .output(Company),
  switch: route('hqAdmin', 'PUT', '/me/company', 'Act in an affiliate, or in the headquarters again')
    .input(z.object({ companyId: Id }))
    .output(Me),
};

const apiKeys = {
  list: route('admin', 'GET', '/admin/api-keys', "The company's API keys, newest first")
    .input(PageQuery)
    .output(pageOf(ApiKey)),
  create: route('admin', 'POST', '/admin/api-keys', 'Make a key that reads every card; it is shown only now')
    .input(z.object({ label: ShortText.optional() }).optional())
    .output(ApiKey.extend({ key: z.string() })),
  revoke: route('admin', 'DELETE', '/admin/api-keys/{id}', 'Revoke a key').input(ById).output(ApiKey),
};

const outside = {
  cards: route('apiKey', 'GET', '/v1/cards', 'Cards and deletions, in the order of their last change')
    .input(PageQuery)
    .output(CardChanges),
};

export const adminRoutes = { users, teams, admin, addOns, group, apiKeys, outside };

export const adminFileRoutes = {
  exportAllCards: route('admin', 'GET', '/admin/cards/export.xlsx', 'All cards as a workbook')
    .input(AllCardsFilter)
    .output(z.file()),
  exportMemos: route('admin', 'GET', '/admin/memos/export.xlsx', 'All cards that have a memo, as a workbook')
    .input(AllCardsFilter)
    .output(z.file()),
  anyCardImage: route('admin', 'GET', '/admin/cards/{id}/image', "Any card's image")
    .input(ById.extend({ size: MediaSize.default('full') }))
    .output(z.file()),
};
