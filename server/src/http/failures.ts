import { ApiError } from '@inyeon/contract';
import { ORPCError, ValidationError } from '@orpc/server';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';

interface Issue {
  message: string;
  path?: readonly unknown[];
}

const MOST_ISSUES = 10;

export function invalidInput(found: readonly Issue[]): ApiError {
  const issues = found
    .slice(0, MOST_ISSUES)
    .map(({ path = [], message }) => ({ path: path.join('.'), message }));
  const message = issues.map((issue) => `${issue.path || 'body'}: ${issue.message}`).join('; ');
  return new ApiError('invalid_input', { issues, message });
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ORPCError && error.code === 'BAD_REQUEST' && error.cause instanceof ValidationError) {
    return invalidInput(error.cause.issues);
  }
  // Express, its body parser and oRPC all mark a request that they could not read with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('body_too_large');
  if (status === 404) return new ApiError('not_found');
  if (status < 500)
    return new ApiError('invalid_input', { message: 'The address or the JSON body is malformed' });
  return new ApiError('internal', { cause: error });
}

/** Turns anything thrown into the refusal to send, logging what is the server's own fault. */
export function refusalFor(error: unknown, response: Response, log: Logger): ApiError {
  const refusal = toApiError(error);
  if (refusal.status >= 500) log.error({ error: refusal }, 'request failed');
  if (refusal.data.resumesAt) {
    response.set(
      'Retry-After',
      String(Math.max(1, Math.ceil((Date.parse(refusal.data.resumesAt) - Date.now()) / 1000))),
    );
  }
  return refusal;
}

export function sendRefusals(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.destroyed) return;
    const refusal = refusalFor(error, response, log);
    // Cutting the connection is the only way left to say that a download is incomplete.
    if (response.headersSent) return void response.destroy();
    response.removeHeader('Content-Disposition');
    response.status(refusal.status).type('json').json(refusal.toBody());
  };
}
