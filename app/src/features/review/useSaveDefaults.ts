import { z } from 'zod';
import { RECENT_MS } from '../../services/api/queryClient';
import { useServices } from '../../services/services';
import { useStoredState } from '../../services/storage/hooks';
import { ShareChoice, stillPossible } from '../sharing/shareChoice';
import { useAudience } from '../sharing/useAudience';

/** Where a card goes when it is saved. */
export const SaveOptions = z.object({ sharing: ShareChoice, inMyBook: z.boolean(), toContacts: z.boolean() });
export type SaveOptions = z.infer<typeof SaveOptions>;

const LAST_USED = { key: 'saveOptions', schema: SaveOptions.partial(), initial: {} };
const TEAM: ShareChoice = { shareScope: 'team', sharedWith: [] };

/** Someone who was added to one card's scope is not added to every card after it. */
const scopeAlone = (sharing: ShareChoice): ShareChoice =>
  sharing.shareScope === 'custom' ? sharing : { ...sharing, sharedWith: [] };

/** The options that the last card was saved with, and the way to remember others. */
export function useSaveDefaults(): [SaveOptions, (used: Partial<SaveOptions>) => void] {
  const [last, setLast] = useStoredState(LAST_USED);
  const { owner, people } = useAudience(RECENT_MS);
  // Without an address book, every save would download a file.
  const hasAddressBook = useServices().contacts.addressBook !== null;
  const { sharing = TEAM, inMyBook = true, toContacts = hasAddressBook } = last;
  return [
    { sharing: stillPossible(sharing, owner.team, people), inMyBook, toContacts },
    (used) => setLast({ ...used, ...(used.sharing && { sharing: scopeAlone(used.sharing) }) }),
  ];
}
