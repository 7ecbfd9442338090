import type { Card } from '@inyeon/contract';

/** When an edit is made. Never before the version that the user saw, to which a slow clock would lose. */
export const editTime = (seen: Pick<Card, 'updatedAt'>): string =>
  new Date(Math.max(Date.now(), Date.parse(seen.updatedAt) + 1)).toISOString();
