import type { routes } from '@inyeon/contract';
import type { Router } from '@orpc/server';
import { adminFileHandlers, adminRouter } from './admin/router';
import { boardRouter } from './boards/router';
import { callerRouter } from './callers/router';
import { captureFileHandlers, captureRouter } from './captures/router';
import { cardFileHandlers, cardRouter } from './cards/router';
import { companyRouter } from './company/router';
import { entryRouter } from './entry/router';
import { exchangeRouter } from './exchanges/router';
import { formRouter } from './forms/router';
import type { FileHandlers } from './http/fileRoute';
import type { RequestContext } from './http/procedures';
import { serviceRouter } from './http/serviceRouter';
import { mediaFileHandlers } from './media/router';
import { mediaHolders } from './mediaHolders';
import { pointRouter } from './points/router';

export const router: Router<typeof routes, RequestContext> = {
  ...serviceRouter,
  ...entryRouter,
  ...companyRouter,
  ...captureRouter,
  ...cardRouter,
  ...pointRouter,
  ...adminRouter,
  ...boardRouter,
  ...formRouter,
  ...exchangeRouter,
  ...callerRouter,
};

export const fileHandlers: FileHandlers = {
  ...mediaFileHandlers(mediaHolders),
  ...captureFileHandlers,
  ...cardFileHandlers,
  ...adminFileHandlers,
};
