import type { SaveOptions } from './useSaveDefaults';

export type Destination = 'books' | 'contactsOnly' | 'nowhere';

/** A private card that is left out of My would be in nobody's book, so the server is not given it. */
export function destinationOf({ sharing, inMyBook, toContacts }: SaveOptions): Destination {
  if (inMyBook || sharing.shareScope !== 'private') return 'books';
  return toContacts ? 'contactsOnly' : 'nowhere';
}
