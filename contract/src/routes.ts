import { z } from 'zod';
import { adminFileRoutes, adminRoutes } from './admin/routes';
import { route } from './api/route';
import { boardRoutes } from './boards/routes';
import { callerRoutes } from './callers/routes';
import { captureFileRoutes, captureRoutes } from './captures/routes';
import { cardFileRoutes, cardRoutes } from './cards/routes';
import { companyRoutes } from './company/routes';
import { entryRoutes } from './entry/routes';
import { exchangeRoutes } from './exchanges/routes';
import { formRoutes } from './forms/routes';
import { mediaFileRoutes } from './media/routes';

/** The JSON routes. Validation, the typed client, OpenAPI and the fake backend all follow from this table. */
export const routes = {
  service: {
    health: route('anyone', 'GET', '/health', '200 while the server can reach its database').output(
      z.object({ service: z.literal('inyeon') }),
    ),
    openapi: route('anyone', 'GET', '/openapi.json', 'This description').output(z.looseObject({})),
  },
  ...entryRoutes,
  ...companyRoutes,
  ...captureRoutes,
  ...cardRoutes,
  ...adminRoutes,
  ...boardRoutes,
  ...formRoutes,
  ...exchangeRoutes,
  ...callerRoutes,
};

/** The routes that stream a file in or out. */
export const fileRoutes = {
  ...mediaFileRoutes,
  ...captureFileRoutes,
  ...cardFileRoutes,
  ...adminFileRoutes,
};
