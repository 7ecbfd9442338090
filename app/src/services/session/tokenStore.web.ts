import type { TokenStore } from './tokenStore';

/** A browser holds the token in an HttpOnly cookie, so the page keeps no copy. */
export const deviceTokenStore: TokenStore = {
  load: () => null,
  save: () => Promise.resolve(),
  clear: () => Promise.resolve(),
};
