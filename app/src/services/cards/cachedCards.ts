import { BOOKS, SeenCard } from '@inyeon/contract';
import { z } from 'zod';
import type { BookQuery } from './bookQuery';

/** A browser allows about five million characters of local storage, which the outbox needs more than we do. */
export const CACHE_LIMITS = { cards: 2_000, characters: 1_500_000, images: 200 } as const;

const CachedCard = z.object({
  card: SeenCard,
  inTeamBook: z.boolean(),
  /** Where the card stands in newest-first order. A locked card has no date, so it borrows its neighbour's. */
  listedAt: z.string(),
  characters: z.number(),
});
export type CachedCard = z.infer<typeof CachedCard>;

/** What the device keeps for one user. Both lists start with what was seen last. */
export const CachedCards = z.object({
  entries: z.array(CachedCard),
  imageKeys: z.array(z.string()),
  counts: z.record(z.enum(BOOKS), z.number()).nullable(),
});
export type CachedCards = z.infer<typeof CachedCards>;

export const NOTHING_CACHED: CachedCards = { entries: [], imageKeys: [], counts: null };

export type SeenIn = Partial<Pick<BookQuery, 'book' | 'order'>>;

export interface LostAccess {
  locked?: string[];
  gone?: string[];
}

const isInMyBook = ({ card }: CachedCard): boolean => !card.locked && card.inMyBook;

/** Drops what was seen longest ago. My book may hold half the room against any amount of browsing elsewhere. */
function withinLimits(entries: CachedCard[]): CachedCard[] {
  const favoured = entries.filter(isInMyBook).slice(0, CACHE_LIMITS.cards / 2);
  const kept = new Set<CachedCard>();
  let characters = 0;
  for (const entry of new Set([...favoured, ...entries])) {
    characters += entry.characters;
    if (kept.size === CACHE_LIMITS.cards || characters > CACHE_LIMITS.characters) break;
    kept.add(entry);
  }
  return entries.filter((entry) => kept.has(entry));
}

/** An image stays only as long as a card that can be opened shows it. */
function withEntries(cached: CachedCards, entries: CachedCard[]): CachedCards {
  const shown = new Set(entries.map(({ card }) => (card.locked ? null : card.imageKey)));
  return { ...cached, entries, imageKeys: cached.imageKeys.filter((key) => shown.has(key)) };
}

export function withCards(cached: CachedCards, cards: SeenCard[], { book, order }: SeenIn = {}): CachedCards {
  const others = new Map(cached.entries.map((entry) => [entry.card.id, entry]));
  let neighbourAt = cards.find((card) => !card.locked)?.createdAt;
  const fresh = cards.map((card): CachedCard => {
    const known = others.get(card.id);
    others.delete(card.id);
    if (!card.locked) neighbourAt = card.createdAt;
    const placed = !card.locked || order === 'newest';
    return {
      card,
      inTeamBook: book === 'team' || Boolean(known?.inTeamBook),
      listedAt: (placed ? neighbourAt : known?.listedAt) ?? '',
      characters: JSON.stringify(card).length,
    };
  });
  return withEntries(cached, withinLimits([...fresh, ...others.values()]));
}

export function withoutAccess(cached: CachedCards, lost: LostAccess): CachedCards {
  const locked = new Set(lost.locked);
  const gone = new Set(lost.gone);
  const entries = cached.entries
    .filter(({ card }) => !gone.has(card.id))
    .map((entry): CachedCard => {
      const { id, name, companyName } = entry.card;
      if (entry.card.locked || !locked.has(id)) return entry;
      return { ...entry, card: { id, name, companyName, locked: true, requested: false } };
    });
  return withEntries(cached, entries);
}

export function withImage(cached: CachedCards, key: string): CachedCards {
  return { ...cached, imageKeys: [...new Set([key, ...cached.imageKeys])].slice(0, CACHE_LIMITS.images) };
}
