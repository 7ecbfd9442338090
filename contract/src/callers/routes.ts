import { z } from 'zod';
import { route } from '../api/route';
import { Id, PageQuery } from '../api/values';
import { Contact } from '../cards/models';

const CallerChange = z.object({
  id: Id,
  card: Contact.pick({ name: true, companyName: true, title: true, mobile: true, phone: true })
    .nullable()
    .describe('Null if the card is gone or locked'),
});
export type CallerChange = z.infer<typeof CallerChange>;

export const callerRoutes = {
  callers: {
    changes: route(
      'member',
      'GET',
      '/callers',
      "What has changed in a phone's index of callers since the cursor",
    )
      .input(PageQuery.pick({ cursor: true }))
      .output(
        z.object({
          items: z.array(CallerChange),
          nextCursor: z.string(),
          restart: z.boolean().describe('Empty the index before taking these items'),
        }),
      ),
  },
};
