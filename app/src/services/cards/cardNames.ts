import type { Contact } from '@inyeon/contract';

type Named = Pick<Contact, 'name' | 'companyName'>;

/** What a card is called: one without a person goes by its company. */
export const titleOf = (card: Named): string => card.name || card.companyName;

/** The company, unless it is already the card's title. */
export const employerOf = (card: Named): string => (card.name ? card.companyName : '');

export const positionOf = (card: Pick<Contact, 'dept' | 'title'>): string =>
  [card.dept, card.title].filter(Boolean).join(' ');
