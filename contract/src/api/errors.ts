import { ORPCError } from '@orpc/client';
import { z } from 'zod';
import type { Candidate } from '../cards/models';
import { ERRORS } from './errorCodes';
import type { ErrorCode } from './errorCodes';

/** What a refusal can carry beside its code and message. */
export interface ErrorDetails {
  /** With `invalid_input`. */
  issues?: { path: string; message: string }[];
  /** With `wrong_code`. */
  attemptsLeft?: number;
  /** With `rate_limited` and `recognition_limit`. */
  resumesAt?: string;
  /** With `duplicate`. */
  candidates?: Candidate[];
}

export const ErrorBody = z.looseObject({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
});

export class ApiError extends ORPCError<ErrorCode, ErrorDetails> {
  constructor(
    code: ErrorCode,
    { message, cause, ...data }: ErrorDetails & { message?: string; cause?: unknown } = {},
  ) {
    const [status, usualMessage] = ERRORS[code];
    super(code, { status, message: message ?? usualMessage, data, cause });
  }

  /** A body that is not ours, such as a proxy's error page, means that our server was not reached. */
  static fromBody(body: unknown): ApiError {
    const parsed = ErrorBody.safeParse(body);
    if (!parsed.success) return new ApiError('unavailable');
    const { code, ...rest } = parsed.data;
    return new ApiError(code, rest);
  }

  toBody(): { code: ErrorCode; message: string } & ErrorDetails {
    return { code: this.code, message: this.message, ...this.data };
  }
}

export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}
