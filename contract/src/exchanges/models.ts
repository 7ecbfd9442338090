import { z } from 'zod';
import { Id, Instant } from '../api/values';
import { Contact } from '../cards/models';

export const MyCard = Contact.extend({ userId: Id, publicSearchable: z.boolean() });
export type MyCard = z.infer<typeof MyCard>;

/** All that a search or an unanswered request shows of someone. */
export const Profile = MyCard.pick({ userId: true, name: true, companyName: true, title: true });
export type Profile = z.infer<typeof Profile>;

export const EXCHANGE_STATES = ['sent', 'accepted', 'declined'] as const;

export const Exchange = z.object({
  id: Id,
  fromUserId: Id,
  toUserId: Id,
  state: z.enum(EXCHANGE_STATES),
  other: Profile,
  unsettled: Contact.nullable().describe(
    "The other's card, while it matches one of the company's and waits for my choice",
  ),
  cardId: Id.nullable().describe("The card that was made of the other's"),
  createdAt: Instant,
});
export type Exchange = z.infer<typeof Exchange>;
