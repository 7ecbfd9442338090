import { asMember } from '../http/procedures';
import { DAY } from '../http/throttle';
import type { Quota } from '../http/throttle';
import { decideExchange } from './deciding';
import { editMyCard, findMyCard } from './myCard';
import { searchProfiles } from './profiles';
import { countOpenExchanges, listExchanges, requestExchange, settleExchange } from './requests';

const REQUEST_QUOTA: Quota = { name: 'exchange requests in a day', allowed: 200, seconds: DAY };

export const exchangeRouter = {
  myCard: {
    get: asMember.myCard.get.handler(({ context: { db, session, member } }) =>
      findMyCard(db, session, member.id),
    ),
    edit: asMember.myCard.edit.handler(({ context: { db, session, member }, input }) =>
      editMyCard(db, session, member.id, input),
    ),
  },

  exchanges: {
    search: asMember.exchanges.search.handler(async ({ context: { db, member }, input }) => ({
      items: await searchProfiles(db, member.id, input.q),
      nextCursor: null,
    })),
    list: asMember.exchanges.list.handler(({ context: { db, member }, input }) =>
      listExchanges(db, member.id, input),
    ),
    countOpen: asMember.exchanges.countOpen.handler(async ({ context: { db, member } }) => ({
      count: await countOpenExchanges(db, member.id),
    })),
    create: asMember.exchanges.create.handler(
      async ({ context: { db, session, member, throttle }, input }) => {
        await throttle.spend(REQUEST_QUOTA, member.id);
        // The other side is shown the stored card, which an edit of nothing creates.
        await editMyCard(db, session, member.id, {});
        return requestExchange(db, member.id, input.toUserId);
      },
    ),
    decide: asMember.exchanges.decide.handler(({ context: { db, member }, input }) =>
      decideExchange(db, member, input.id, input.state),
    ),
    settle: asMember.exchanges.settle.handler(({ context: { db, member }, input }) =>
      settleExchange(db, member.id, input.id),
    ),
  },
};
