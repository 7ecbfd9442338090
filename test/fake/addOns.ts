import { serve } from './procedures';

export const addOnRoutes = {
  list: serve.addOns.list.handler(({ context }) => ({ items: context.world.addOns, nextCursor: null })),
};
