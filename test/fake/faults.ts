import { ApiError } from '@inyeon/contract';
import type { ErrorCode } from '@inyeon/contract';

/**
 * - `offline`: the request fails at once.
 * - `timeout`: no answer comes until the caller gives up.
 * - `lostReply`: the server does the work, and the connection then breaks.
 * - an error code, or an ApiError with details: that refusal, such as `suspended` (403) or `recognition_limit` (429).
 */
export type Fault = 'offline' | 'timeout' | 'lostReply' | ErrorCode | ApiError;

const HOUR_MS = 3_600_000;

function refusalOf(fault: ErrorCode | ApiError) {
  if (fault !== 'recognition_limit') return typeof fault === 'string' ? new ApiError(fault) : fault;
  return new ApiError(fault, { resumesAt: new Date(Date.now() + HOUR_MS).toISOString() });
}

export async function answerWithFault(fault: Fault, { signal }: Request, serve: () => Promise<Response>) {
  if (fault === 'timeout') {
    signal.throwIfAborted();
    return new Promise<never>((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  }
  if (fault === 'lostReply') await serve();
  if (fault === 'offline' || fault === 'lostReply') throw new TypeError('Network request failed');
  const refusal = refusalOf(fault);
  return Response.json(refusal.toBody(), { status: refusal.status });
}
