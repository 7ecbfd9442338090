import type { Messages } from '../ko';

export const contacts: Messages['contacts'] = {
  saved: 'Saved {{name}} to your contacts',
  updated: 'Updated {{name}} in your contacts',
  downloaded: 'Downloaded {{name}}’s contact file',
  withoutImage: 'The card photo could not be loaded, so it was left out.',
  failed: 'Could not save to your contacts',
  failedHint: 'The card itself is safe. Try again in a moment.',
  needsAccess: 'Allow access to contacts to save people there.',
  allowSaving: 'Allow contacts',
  allow: 'Allow',
};
