import { z } from 'zod';
import { route } from '../api/route';
import { ById, Id, PageQuery, RequiredText, pageOf } from '../api/values';
import { ContactInput } from '../cards/inputs';
import { Exchange, MyCard, Profile } from './models';

export const exchangeRoutes = {
  myCard: {
    get: route('member', 'GET', '/my-card', 'My own card').output(MyCard),
    edit: route('member', 'PATCH', '/my-card', 'Change the fields that are sent')
      .input(ContactInput.extend({ publicSearchable: z.boolean().optional() }))
      .output(MyCard),
  },
  exchanges: {
    search: route(
      'member',
      'GET',
      '/profiles',
      'The first 30 users who let themselves be found, by name or company',
    )
      .input(z.object({ q: RequiredText }))
      .output(pageOf(Profile.extend({ requested: z.boolean() }))),
    list: route('member', 'GET', '/exchanges', 'Requests that I received or sent, newest first')
      .input(PageQuery.extend({ box: z.enum(['received', 'sent']).default('received') }))
      .output(pageOf(Exchange)),
    countOpen: route('member', 'GET', '/exchanges/open-count', 'How many exchanges wait for me').output(
      z.object({ count: z.int() }),
    ),
    create: route(
      'member',
      'POST',
      '/exchanges',
      'Ask to exchange cards; gives the open request if either side has one',
    )
      .input(z.object({ toUserId: Id }))
      .output(Exchange),
    decide: route(
      'member',
      'PATCH',
      '/exchanges/{id}',
      "Decline, or accept and give each side the other's card",
    )
      .input(ById.extend({ state: z.enum(['accepted', 'declined']) }))
      .output(Exchange),
    settle: route(
      'member',
      'POST',
      '/exchanges/{id}/settle',
      'Note that I have made my choice about a duplicate',
    )
      .input(ById)
      .output(Exchange),
  },
};
