import { and, eq } from 'drizzle-orm';
import type { MediaHolder } from '../media/holders';
import { cards } from './tables';
import { existsFor, seenInFull } from './visibility';

export const cardMedia: MediaHolder[] = [
  { from: cards, key: cards.imageKey, shownTo: (member) => and(existsFor(member), seenInFull(member)) },
  {
    from: cards,
    key: cards.photoKey,
    shownTo: (member) => and(existsFor(member), eq(cards.ownerId, member.id)),
  },
];
