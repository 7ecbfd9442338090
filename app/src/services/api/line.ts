import { ApiError, isApiError } from '@inyeon/contract';
import type { Transport } from './transport';

/** The way to the server, as one caller. */
export interface Line {
  serverUrl: string;
  transport: Transport;
  headers: Record<string, string>;
  /** Hears how each request ended: null for success. */
  onOutcome: (error: ApiError | null) => void;
}

const SILENCE_MS = 30_000;

/** Runs a request that fails as `unavailable` if it breaks, or goes too long without calling `alive`. */
export async function attempt<Result>(
  line: Line,
  cancel: AbortSignal | undefined,
  request: (signal: AbortSignal, alive: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, SILENCE_MS);
  cancel?.addEventListener('abort', abort);
  if (cancel?.aborted) abort();
  try {
    const result = await request(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, SILENCE_MS);
    });
    line.onOutcome(null);
    return result;
  } catch (cause) {
    if (cancel?.aborted) throw cause;
    const error = isApiError(cause) ? cause : new ApiError('unavailable', { cause });
    line.onOutcome(error);
    throw error;
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}
