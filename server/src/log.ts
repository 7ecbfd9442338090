import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

/** An error whose message was written to be logged: it holds no personal data and no secret. */
export class LoggableError extends Error {}

// Other messages can quote query parameters, addresses or keys, so only their kind and place are kept.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof LoggableError ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Log an error as `{ error }`: under pino's own `err` key its message would be written out. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
