import { constants } from 'node:zlib';
import { API_PATH, ApiError, LIMITS } from '@inyeon/contract';
import { OpenAPIHandler } from '@orpc/openapi/node';
import { experimental_ZodSmartCoercionPlugin as CoercionPlugin } from '@orpc/zod/zod4';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, { Router } from 'express';
import type { Express, RequestHandler } from 'express';
import helmet from 'helmet';
import { withoutBlanks } from './http/blanks';
import { refusalFor, sendRefusals } from './http/failures';
import { serveFileRoutes } from './http/fileRoute';
import { logRequests } from './http/requestLog';
import { fileHandlers, router } from './router';
import type { Services } from './services';

function serveJsonRoutes(services: Services): RequestHandler {
  const handler = new OpenAPIHandler(router, {
    plugins: [new CoercionPlugin()],
    clientInterceptors: [
      ({ next, ...call }) =>
        next({
          ...call,
          input: withoutBlanks(call.procedure['~orpc'].inputSchema, call.input, call.context.request.method),
        }),
    ],
    interceptors: [
      ({ context, next }) =>
        next().catch((error: unknown) => Promise.reject(refusalFor(error, context.response, services.log))),
    ],
    customErrorResponseBodyEncoder: (error) => (error as ApiError).toBody(),
  });
  return async (request, response) => {
    // Load balancers ask with HEAD, which oRPC does not route. Node has already marked the reply as bodiless.
    if (request.method === 'HEAD') request.method = 'GET';
    const { matched } = await handler.handle(request, response, {
      prefix: API_PATH,
      context: { ...services, request, response },
    });
    if (!matched) throw new ApiError('not_found');
  };
}

// Nothing that the API sends, an uploaded page included, may run in our origin or rest in a shared cache.
const confineReplies: RequestHandler = (_request, response, next) => {
  response.set({
    'Content-Security-Policy': "default-src 'none'; sandbox allow-downloads",
    'Cache-Control': 'no-store',
  });
  next();
};

// Higher settings shrink JSON little further, at several times the work.
const COMPRESSION = {
  threshold: '4kb',
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(services: Services, trustedProxies: number, pages?: RequestHandler): Express {
  const api = Router()
    .use(confineReplies, cookieParser())
    .use(serveFileRoutes(services, fileHandlers))
    .use(express.json({ limit: LIMITS.jsonBytes, type: () => true }), serveJsonRoutes(services));

  const app = express()
    .set('trust proxy', trustedProxies)
    .use(logRequests(services.log), helmet({ contentSecurityPolicy: false }), compression(COMPRESSION))
    .use(API_PATH, api);
  if (pages) app.use(pages);
  return app.use(sendRefusals(services.log));
}
