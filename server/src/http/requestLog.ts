import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. Paths hold only ids; queries, headers and addresses are personal and stay out. */
export function logRequests(log: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const start = performance.now();
    response.once('close', () =>
      log.info(
        { method, path, status: response.statusCode, ms: Math.round(performance.now() - start) },
        'request',
      ),
    );
    next();
  };
}
