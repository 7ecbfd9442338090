import { companyNameKey, hasTag, searchTerms, searchTextOf } from '@inyeon/contract';
import type { Book, Card, CardFilter, SeenCard, User } from '@inyeon/contract';
import { titleOf } from './cardNames';

export const BOOK_ORDERS = ['newest', 'name'] as const;
export type BookOrder = (typeof BOOK_ORDERS)[number];

export type BookQuery = CardFilter & { order: BookOrder };

export type Viewer = Pick<User, 'id' | 'name' | 'companyId' | 'teamId'>;

interface Listed {
  card: SeenCard;
  inTeamBook: boolean;
  listedAt: string;
}

// Normalising takes far longer than matching, and every keystroke searches the same cards.
const searchTexts = new WeakMap<SeenCard, string>();

function textOf(card: SeenCard): string {
  const text = searchTexts.get(card) ?? searchTextOf(card).full;
  searchTexts.set(card, text);
  return text;
}

function isInBook({ card, inTeamBook }: Listed, book: Book, viewer: Viewer): boolean {
  if (book === 'company') return true;
  if (book === 'my') return !card.locked && card.inMyBook;
  return viewer.teamId !== null && (inTeamBook || (!card.locked && card.ownerId === viewer.id));
}

function hasDetails(card: Card, { tag, ownerId, from, to }: CardFilter): boolean {
  const createdAt = Date.parse(card.createdAt);
  return (
    (!tag || hasTag(card.tags, tag)) &&
    (!ownerId || card.ownerId === ownerId) &&
    (!from || createdAt >= Date.parse(from)) &&
    (!to || createdAt < Date.parse(to))
  );
}

function passes(card: SeenCard, filter: CardFilter): boolean {
  if (filter.companyName && companyNameKey(card.companyName) !== companyNameKey(filter.companyName))
    return false;
  if (filter.canOpen === card.locked) return false;
  return card.locked ? !(filter.tag || filter.ownerId || filter.from || filter.to) : hasDetails(card, filter);
}

const byName = new Intl.Collator('ko').compare;

const COMPARE: Record<BookOrder, (a: Listed, b: Listed) => number> = {
  newest: (a, b) => Number(a.listedAt < b.listedAt) - Number(a.listedAt > b.listedAt),
  name: (a, b) => byName(titleOf(a.card), titleOf(b.card)),
};

/** Answers a query from the cards on this device, by the server's rules. */
export function selectCards(entries: Listed[], query: BookQuery, viewer: Viewer): SeenCard[] {
  const terms = searchTerms(query.q ?? '');
  return entries
    .filter((entry) => isInBook(entry, query.book, viewer) && passes(entry.card, query))
    .filter(({ card }) => terms.every((term) => textOf(card).includes(term)))
    .sort(COMPARE[query.order])
    .map(({ card }) => card);
}
