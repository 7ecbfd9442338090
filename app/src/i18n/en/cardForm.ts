import type { Messages } from '../ko';

export const cardForm: Messages['cardForm'] = {
  nameRequired: 'Enter a name or a company.',
  tooLong: 'Up to {{limit, number}} characters.',
  unsureHint: 'Some of this was hard to read. Compare it with the photo.',
  invalidHint: {
    phone: 'This is not a phone number. If you leave it, it is saved as written.',
    email: 'This is not an e-mail address. If you leave it, it is saved as written.',
    web: 'This is not a web address. If you leave it, it is saved as written.',
  },
  leftover: '“{{text}}” will move to the memo when you save.',
  memoPlaceholder: 'Where you met, what you talked about',
  tagPlaceholder: 'trade fair, supplier',
  addTag: 'Add the tag {{tag}}',
  tagLimit: 'Up to {{most}} tags of {{length}} characters each.',
  unused: {
    title: 'Also on the card.',
    hint: 'Tap to put it in a field or the memo.',
    where: 'Where does this go?',
  },
  image: { label: 'Card photo', enlarge: 'Enlarge the card photo', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  saved: 'Saved {{name}}’s card',
  updated: 'Updated {{name}}’s card',
  queued: 'It is kept on this device, and will be sent when you are online.',
  notKept: 'This could not be kept on the device',
  notKeptHint: 'What you typed is still here. Free some space and try again.',
  view: 'View',
  draftRestored: 'Your unsaved changes are back.',
};
