import { addOnRouter } from '../addOns/router';
import { affiliateRouter } from '../affiliates/router';
import { asMember } from '../http/procedures';
import { keyRouter } from '../outside/keyRouter';
import { outsideRouter } from '../outside/router';
import { listRecords } from '../records/listRecords';
import { EVERY_CARD, EVERY_MEMO, listAllCards } from './allCards';
import { changeCompany } from './changeCompany';
import { handOver } from './handover';
import { cardStatistics } from './statistics';
import { changeTeam, createTeam, deleteTeam } from './teams';
import { approveUsers, changeUser } from './userChanges';
import { countUsers, describeUser, listUsers } from './userList';

export { allCardFileHandlers as adminFileHandlers } from './allCards';

const users = {
  list: asMember.users.list.handler(({ context: { db, member }, input }) =>
    listUsers(db, member.companyId, input),
  ),
  counts: asMember.users.counts.handler(({ context: { db, member } }) => countUsers(db, member.companyId)),
  get: asMember.users.get.handler(({ context: { db, member }, input }) => describeUser(db, member, input.id)),
  approve: asMember.users.approve.handler(async ({ context: { db, member }, input }) => ({
    ids: await approveUsers(db, member, input.ids, input.teamId),
  })),
  change: asMember.users.change.handler(({ context: { db, member }, input }) =>
    changeUser(db, member, input.id, input),
  ),
  handOver: asMember.users.handOver.handler(({ context: { db, member }, input }) =>
    handOver(db, member, input.id, input.toUserId),
  ),
};

const teams = {
  create: asMember.teams.create.handler(({ context: { db, member }, input }) =>
    createTeam(db, member, input),
  ),
  change: asMember.teams.change.handler(({ context: { db, member }, input }) =>
    changeTeam(db, member, input.id, input),
  ),
  delete: asMember.teams.delete.handler(async ({ context: { db, member }, input }) => {
    await deleteTeam(db, member, input.id);
    return {};
  }),
};

const admin = {
  changeCompany: asMember.admin.changeCompany.handler(({ context: { db, member }, input }) =>
    changeCompany(db, member, input),
  ),
  statistics: asMember.admin.statistics.handler(({ context: { db, member }, input }) =>
    cardStatistics(db, member.companyId, input),
  ),
  cards: asMember.admin.cards.handler(({ context: { db, member }, input }) =>
    listAllCards(db, member, { ...input, ...EVERY_CARD }),
  ),
  memos: asMember.admin.memos.handler(({ context: { db, member }, input }) =>
    listAllCards(db, member, { ...input, ...EVERY_MEMO }),
  ),
  records: asMember.admin.records.handler(({ context: { db, member }, input }) =>
    listRecords(db, member.companyId, input),
  ),
};

export const adminRouter = {
  users,
  teams,
  admin,
  ...addOnRouter,
  ...affiliateRouter,
  ...keyRouter,
  ...outsideRouter,
};
