import { API_PATH } from '@inyeon/contract';
import type { Request, Response } from 'express';

export const SESSION_COOKIE = 'inyeon_session';

const COOKIE_SCOPE = { httpOnly: true, sameSite: 'strict', path: API_PATH } as const;
// The longest life that browsers grant.
const COOKIE_LIFE_MS = 400 * 24 * 60 * 60 * 1000;

export const bearerOf = (request: Request): string | undefined =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export function cookieOf(request: Request): string | undefined {
  const value: unknown = request.cookies[SESSION_COOKIE];
  return typeof value === 'string' ? value : undefined;
}

export function setSessionCookie(response: Response, token: string): void {
  response.cookie(SESSION_COOKIE, token, {
    ...COOKIE_SCOPE,
    secure: response.req.secure,
    maxAge: COOKIE_LIFE_MS,
  });
}

export function renewSessionCookie(response: Response): void {
  const token = cookieOf(response.req);
  if (token) setSessionCookie(response, token);
}

export function clearSessionCookie(response: Response): void {
  response.clearCookie(SESSION_COOKIE, COOKIE_SCOPE);
}
